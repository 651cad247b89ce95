// Writes raises as the status rule finds them.

import { SECOND } from '@spanlight/shared';
import { sql } from 'kysely';
import { toDate, type Db } from '../../db/database';
import type { Observation } from './statusRule';

/** Feeds flap. Raises closer together than this are one raise in history. */
export const JOIN_RAISES_WITHIN = 60 * SECOND;

export const TYPICAL_SAMPLE = 50;

export interface RaiseEnd {
  downAt: number | null;
  durationSec: number | null;
}

interface RaiseStart extends Observation {
  bridgeId: string;
  previousId: number | null;
  upSeen: boolean;
}

/** Returns the raise's id, which is the previous one's if the two are joined. */
export async function beginRaise(db: Db, start: RaiseStart): Promise<number> {
  const joined = await db
    .updateTable('raises')
    .set({ down_at: null, duration_sec: null })
    .where('id', '=', start.previousId)
    .where('down_at', '>', new Date(start.at - JOIN_RAISES_WITHIN))
    .returning('id')
    .executeTakeFirst();
  if (joined) return joined.id;

  const { id } = await db
    .insertInto('raises')
    .values({
      bridge_id: start.bridgeId,
      up_at: new Date(start.at),
      up_seen: start.upSeen,
      source: start.source,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function endRaise(
  db: Db,
  id: number | null,
  { at, timed }: { at: number; timed: boolean }
): Promise<void> {
  const downAt = new Date(at);
  await db
    .updateTable('raises')
    .set({
      down_at: downAt,
      duration_sec: sql`case when up_seen and ${timed}
        then round(extract(epoch from ${downAt}::timestamptz - up_at)) end`,
    })
    .where('id', '=', id)
    .execute();
}

export async function readRaiseEnd(
  db: Db,
  id: number | null
): Promise<RaiseEnd> {
  const row = await db
    .selectFrom('raises')
    .select(['down_at', 'duration_sec'])
    .where('id', '=', id)
    .executeTakeFirst();
  return {
    downAt: row?.down_at?.getTime() ?? null,
    durationSec: row?.duration_sec ?? null,
  };
}

export async function restoreRaiseEnd(
  db: Db,
  id: number | null,
  { downAt, durationSec }: RaiseEnd
): Promise<void> {
  await db
    .updateTable('raises')
    .set({ down_at: toDate(downAt), duration_sec: durationSec })
    .where('id', '=', id)
    .execute();
}

export async function removeRaise(db: Db, id: number | null): Promise<void> {
  await db.deleteFrom('raises').where('id', '=', id).execute();
}

/** The median of the last 50 raises that have a duration. */
export async function typicalDurationSec(
  db: Db,
  bridgeId: string
): Promise<number | null> {
  const { median } = await db
    .selectFrom(
      db
        .selectFrom('raises')
        .select('duration_sec')
        .where('bridge_id', '=', bridgeId)
        .where('duration_sec', 'is not', null)
        .orderBy('up_at', 'desc')
        .limit(TYPICAL_SAMPLE)
        .as('recent')
    )
    .select(
      sql<number | null>`percentile_cont(0.5)
        within group (order by duration_sec)`.as('median')
    )
    .executeTakeFirstOrThrow();
  return median === null ? null : Math.round(median);
}
