// A pool must drop a connection that has died in silence. Kept, it would fail
// one request after another for as long as the server stays busy.

import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { scratchDatabase } from '../../dev/database';
import { isOutage, openDatabase } from '../../packages/server/src/db/database';
import { openDatabaseProxy } from './proxy';

it('replaces a connection whose query was never answered', async () => {
  const database = await scratchDatabase();
  const proxy = await openDatabaseProxy(database.url);
  const db = openDatabase(proxy.url, { max: 1, query_timeout: 1000 });
  onTestFinished(async () => {
    await db.destroy();
    proxy.close();
    await database.drop();
  });
  const ask = () => sql`select 1 as answer`.execute(db);
  await ask();

  proxy.silence();
  await expect(ask()).rejects.toSatisfy(isOutage);
  proxy.mend();

  const { rows } = await vi.waitFor(ask, 10_000);
  expect(rows).toEqual([{ answer: 1 }]);
});
