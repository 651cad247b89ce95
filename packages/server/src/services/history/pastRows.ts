// Reads raises and watch spans. Every query walks an index over only the time
// that it asks about, so none slows down as the years add up.

import { toIso, toIsoOrNull, type RaiseEvent } from '@spanlight/shared';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { JOIN_RAISES_WITHIN } from '../history/raiseLog';
import type { Past } from './past';
import { mergeSpans, type Span } from './spans';

interface BridgePeriod extends Span {
  bridgeId: string;
}

/** The past of each of the periods, in one query. */
export async function readPasts(
  db: Db,
  periods: BridgePeriod[]
): Promise<(BridgePeriod & Past)[]> {
  // No more can fit. Without the bound, PostgreSQL judges the query by the
  // table's size, and spends longer compiling it than running it.
  const longest = Math.max(...periods.map(({ from, to }) => to - from));
  const mostRaises = Math.ceil(longest / JOIN_RAISES_WITHIN);
  const { rows } = await sql<BridgePeriod & Past>`
    select period.*,
      to_json(array(
        select round(date_part('epoch', up_at) * 1000)::bigint from raises
        where bridge_id = "bridgeId" and up_at >= since and up_at < until
        order by up_at limit ${mostRaises}
      )) as "upTimes",
      to_json(array(
        select json_build_object(
          'from', round(date_part('epoch', from_at) * 1000),
          'to', round(date_part('epoch', to_at) * 1000))
        from watch_spans
        where bridge_id = "bridgeId" and from_at < until and from_at >= (
          select coalesce(max(from_at), since) from watch_spans
          where bridge_id = "bridgeId" and from_at <= since)
      )) as watched
    from unnest(
        ${periods.map(period => period.bridgeId)}::text[],
        ${periods.map(period => period.from)}::float8[],
        ${periods.map(period => period.to)}::float8[]
      ) as period ("bridgeId", "from", "to"),
      to_timestamp("from" / 1000) as since,
      to_timestamp("to" / 1000) as until
  `.execute(db);
  return rows.map(row => ({ ...row, watched: mergeSpans(row.watched) }));
}

/** From an instant up to and including `now`. */
export async function readPast(
  db: Db,
  bridgeId: string,
  from: number,
  now: number
): Promise<Past> {
  const [past] = await readPasts(db, [{ bridgeId, from, to: now + 1 }]);
  if (!past) throw new Error('A period came back without its row');
  return past;
}

/** Newest first. */
export async function readRaises(
  db: Db,
  bridgeId: string,
  from: number
): Promise<RaiseEvent[]> {
  const rows = await db
    .selectFrom('raises')
    .selectAll()
    .where('bridge_id', '=', bridgeId)
    .where('up_at', '>=', new Date(from))
    .orderBy('up_at', 'desc')
    .execute();
  return rows.map(row => ({
    id: String(row.id),
    bridgeId,
    upAt: toIso(row.up_at),
    downAt: toIsoOrNull(row.down_at),
    durationSec: row.duration_sec,
    source: row.source,
  }));
}
