// FL511's list of drawbridges.

import { HOUR, SECOND } from '@spanlight/shared';
import { z } from 'zod';
import { fetchText } from '../fetchText';
import {
  feedIdSchema,
  labelSchema,
  readableRows,
  stateWordSchema,
  type Feed,
} from './feed';

const POLL_EVERY = 7 * SECOND;
const PAGE_ROWS = 100;
const MAX_ROWS = 5 * PAGE_ROWS;

const pageSchema = z.object({
  recordsFiltered: z.coerce.number().catch(0),
  data: z.array(z.unknown()),
});

const rowSchema = z
  .object({
    DT_RowId: feedIdSchema,
    name: labelSchema,
    status: stateWordSchema('bridge up', 'bridge down'),
    lastUpdated: labelSchema,
  })
  .transform(row => ({
    feedId: String(row.DT_RowId),
    label: row.name,
    state: row.status,
    // It moves only with the state, so it shows life but not freshness.
    mark: `${row.status} ${row.lastUpdated}`,
  }));

async function readPage(
  url: string,
  start: number
): Promise<z.infer<typeof pageSchema>> {
  const address = new URL(url);
  address.searchParams.set('lang', 'en-US');
  address.searchParams.set(
    'query',
    JSON.stringify({
      columns: [{ data: null, name: '' }],
      start,
      length: PAGE_ROWS,
      search: { value: '' },
    })
  );
  const body = await fetchText(address, { timeLimit: POLL_EVERY - SECOND });
  return pageSchema.parse(JSON.parse(body));
}

export function floridaFeed(url: string): Feed {
  return {
    name: 'florida',
    source: 'official_fl',
    pollEvery: POLL_EVERY,
    frozenAfter: 4 * HOUR,
    async read() {
      const { recordsFiltered, data: rows } = await readPage(url, 0);
      const total = Math.min(recordsFiltered, MAX_ROWS);
      for (let start = PAGE_ROWS; start < total; start += PAGE_ROWS) {
        rows.push(...(await readPage(url, start)).data);
      }
      return readableRows(rows, rowSchema);
    },
  };
}
