// The Seattle Department of Transportation's live bridge feed.

import { HOUR, SECOND } from '@spanlight/shared';
import { z } from 'zod';
import { fetchText } from '../fetchText';
import {
  feedIdSchema,
  labelSchema,
  readableRows,
  stateWordSchema,
  type Feed,
  type FeedRow,
} from './feed';

const POLL_EVERY = 5 * SECOND;

const rowSchema = z
  .object({
    BridgeID: feedIdSchema,
    DisplayName: labelSchema,
    // The city speaks for boats: an open bridge is closed to cars.
    Status: stateWordSchema('open', 'closed'),
  })
  .transform(row => ({
    feedId: String(row.BridgeID),
    label: row.DisplayName,
    state: row.Status,
    mark: row.Status,
  }));

export function parseSeattle(body: string): FeedRow[] {
  // The city sends its JSON array wrapped in a JSON string.
  const outer: unknown = JSON.parse(body);
  const rows: unknown = typeof outer === 'string' ? JSON.parse(outer) : outer;
  return readableRows(z.array(z.unknown()).parse(rows), rowSchema);
}

export function seattleFeed(url: string): Feed {
  return {
    name: 'seattle',
    source: 'official_sea',
    pollEvery: POLL_EVERY,
    // Whole winter nights pass with no raise anywhere.
    frozenAfter: 24 * HOUR,
    read: async () =>
      parseSeattle(await fetchText(url, { timeLimit: POLL_EVERY - SECOND })),
  };
}
