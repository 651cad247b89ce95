// How long a bridge's raises have lasted.

import type { Db } from '../../db/database';
import { median } from './quantile';

export const TYPICAL_SAMPLE = 50;

/** The durations of the latest raises that have one, in seconds. */
export async function readDurations(
  db: Db,
  bridgeId: string,
  count: number
): Promise<number[]> {
  const rows = await db
    .selectFrom('raises')
    .select('duration_sec')
    .where('bridge_id', '=', bridgeId)
    .where('duration_sec', 'is not', null)
    .orderBy('up_at', 'desc')
    .limit(count)
    .$narrowType<{ duration_sec: number }>()
    .execute();
  return rows.map(row => row.duration_sec);
}

export async function typicalDurationSec(
  db: Db,
  bridgeId: string
): Promise<number | null> {
  const typical = median(await readDurations(db, bridgeId, TYPICAL_SAMPLE));
  return typical === null ? null : Math.round(typical);
}
