// Writes raises as the status rule finds them.

import { SECOND, type Source } from '@spanlight/shared';
import { sql } from 'kysely';
import { toDate, type Db } from '../../db/database';

/** Feeds flap. Raises closer together than this are one raise in history. */
export const JOIN_RAISES_WITHIN = 60 * SECOND;

export interface RaiseEnd {
  downAt: number | null;
  durationSec: number | null;
}

interface RaiseStart {
  at: number;
  source: Source;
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
      // For good, so that joining it to the next raise can't time it after all.
      up_seen: sql`up_seen and ${timed}`,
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

/** A raise that a feed began stays, whatever becomes of drivers' reports. */
export async function removeReportedRaise(db: Db, id: number): Promise<void> {
  await db
    .deleteFrom('raises')
    .where('id', '=', id)
    .where('source', '=', 'community')
    .execute();
}
