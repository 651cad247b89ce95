// Records when a feed covered each bridge, so that silence is never mistaken
// for a time without raises.

import { STALE_AFTER } from '@spanlight/shared';
import { sql } from 'kysely';
import type { Db } from '../../db/database';

/** Stretches each bridge's latest span to `at`, or starts one after a gap. */
export async function extendWatch(
  db: Db,
  bridgeIds: string[],
  at: number
): Promise<void> {
  await sql`
    insert into watch_spans (bridge_id, from_at, to_at)
    select bridge.id, coalesce(latest.from_at, ${new Date(at)}), ${new Date(at)}
    from unnest(${bridgeIds}::text[]) as bridge (id)
    left join lateral (
      select from_at, to_at from watch_spans
      where bridge_id = bridge.id order by from_at desc limit 1
    ) latest on latest.to_at >= ${new Date(at - STALE_AFTER)}
    on conflict (bridge_id, from_at) do update
      set to_at = greatest(watch_spans.to_at, excluded.to_at)
  `.execute(db);
}

/** Takes back the time during which a feed turns out to have been frozen. */
export async function unwatchSince(
  db: Db,
  bridgeIds: string[],
  since: Date
): Promise<void> {
  await db
    .updateTable('watch_spans')
    .set({ to_at: sql`greatest(from_at, ${since})` })
    .where('bridge_id', 'in', bridgeIds)
    .where('to_at', '>', since)
    .execute();
}
