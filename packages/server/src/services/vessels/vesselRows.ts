// Stores the tracks, and when each waterway's receivers were last heard.

import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { HEADS_UP_LAPSES_AFTER, type Track } from './track';

interface StoredTrack {
  waterwayId: string;
  revision: string;
  track: Track;
}

/** Oldest revision first. */
export function readTracks(db: Db, after = '0'): Promise<StoredTrack[]> {
  return db
    .selectFrom('vessels')
    .select(['waterway_id as waterwayId', 'revision', 'track'])
    .where('revision', '>', after)
    .orderBy('revision')
    .$narrowType<{ track: Track }>()
    .execute();
}

export async function saveTracks(
  db: Db,
  waterwayId: string,
  heardAt: number,
  tracks: Track[]
): Promise<void> {
  const heard = { heard_at: new Date(heardAt) };
  await db
    .insertInto('receivers')
    .values({ waterway_id: waterwayId, ...heard })
    .onConflict(conflict => conflict.column('waterway_id').doUpdateSet(heard))
    .execute();
  await sql`
    insert into vessels (waterway_id, mmsi, track, heard_at)
    select ${waterwayId}, track ->> 'mmsi', track, ${heard.heard_at}
    from jsonb_array_elements(${JSON.stringify(tracks)}) as track
    on conflict (waterway_id, mmsi) do update set track = excluded.track,
      heard_at = excluded.heard_at, revision = excluded.revision
  `.execute(db);
}

export async function readHeardAt(db: Db): Promise<Map<string, number>> {
  const rows = await db.selectFrom('receivers').selectAll().execute();
  return new Map(rows.map(row => [row.waterway_id, row.heard_at.getTime()]));
}

export async function pruneTracks(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('vessels')
    .where('heard_at', '<', new Date(now - HEADS_UP_LAPSES_AFTER))
    .execute();
}
