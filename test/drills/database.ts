// The database is out of reach for 30 s: one process's connections are cut, and
// the other's fall silent.

import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@spanlight/shared';
import { sql } from 'kysely';
import { beforeAll, expect, it } from 'vitest';
import { eventually, openPhone } from './cluster';
import { follow } from './commuters';

const OUTAGE = 30 * SECOND;
const BRIDGE = 'sw-2nd-ave';
const FOLLOWERS = 100;

export function databaseDrills(cluster) {
  let brokenAt;
  const onBoth = check => Promise.all(cluster.servers.map(check));
  const star = api =>
    api.put('/favorites', { bridgeId: BRIDGE, starred: true });
  const statusFrom = async api =>
    (await api.get(`/bridges/${BRIDGE}/status`).expect(200)).body;

  beforeAll(async () => {
    await follow(cluster.db, { bridgeId: BRIDGE, count: FOLLOWERS });
    await cluster.seenDown(BRIDGE);
    cluster.servers[0].proxy.cut();
    cluster.servers[1].proxy.silence();
    brokenAt = Date.now();
    cluster.spans.hold(BRIDGE, 'up');
  });

  it('answers a write with 503, and says so in /health', () =>
    onBoth(async ({ api }) => {
      const refusal = await star(api).expect(503);
      expect(refusal.body.error.code).toBe('unavailable');
      expect((await api.get('/health')).body.database).toBe('down');
    }));

  it('goes on serving statuses, and lets them age', async () => {
    while (Date.now() < brokenAt + OUTAGE) {
      await onBoth(async ({ api }) => {
        await api.get('/bridges').expect(200);
        const { fetchedAt } = await statusFrom(api);
        expect(Date.parse(fetchedAt)).toBeLessThanOrEqual(brokenAt);
      });
      await sleep(SECOND / 4);
    }
  });

  it(
    'recovers by itself, with nobody signed out and the missed raise told',
    { timeout: 2 * MINUTE },
    async () => {
      const phones = await Promise.all(
        cluster.servers.map(({ url }) => openPhone(url))
      );

      for (const { proxy } of cluster.servers) proxy.mend();

      await onBoth(({ api }) => eventually(() => star(api).expect(200)));
      await eventually(() => {
        for (const phone of phones)
          expect(phone.changes).toContain(`${BRIDGE} up`);
      });
      const pushes = await cluster.finishedAlert(BRIDGE, FOLLOWERS);
      expect(pushes).toHaveLength(FOLLOWERS);

      // No dead connection may be left in a pool, to fail a later request.
      await onBoth(({ api }) =>
        eventually(() =>
          Promise.all(Array.from({ length: 20 }, () => star(api).expect(200)))
        )
      );
      await eventually(async () => {
        const listeners = await sql`
          select from pg_stat_activity
          where datname = current_database() and query like 'listen "statuses"%'
        `.execute(cluster.db);
        expect(listeners.rows).toHaveLength(2);
      });
    }
  );
}
