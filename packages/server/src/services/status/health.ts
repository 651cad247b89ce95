// How the database and the feeds are doing, for /health and the metrics.

import { MINUTE, SECOND, type Health } from '@spanlight/shared';
import type { Gateways } from '../../gateways';
import type { Core } from '../core';

const SILENT_AFTER_SEC = (2 * MINUTE) / SECOND;

export async function checkHealth(
  { db, clock }: Core,
  { feeds, off }: Gateways
): Promise<Health> {
  const records = await db
    .selectFrom('feeds')
    .select(['name', 'heard_at', 'frozen'])
    .execute()
    .catch(() => null);

  const entries = feeds.map(({ name }): [string, Health['feeds'][string]] => {
    const record = records?.find(row => row.name === name);
    if (!record?.heard_at) return [name, { state: 'silent', ageSec: null }];
    const age = clock.now() - record.heard_at.getTime();
    const ageSec = Math.round(age / SECOND);
    const state = ageSec > SILENT_AFTER_SEC ? 'silent' : 'live';
    return [name, { state: record.frozen ? 'frozen' : state, ageSec }];
  });

  return {
    status: entries.every(([, { state }]) => state === 'live')
      ? 'ok'
      : 'degraded',
    database: records ? 'up' : 'down',
    feeds: Object.fromEntries(entries),
    off,
  };
}
