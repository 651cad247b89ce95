// Adds logs of past raises to history: all of them or none, and no raise twice.

import { DAY, type Source } from '@spanlight/shared';
import { sql } from 'kysely';
import { toDate, type Db } from '../../../db/database';
import { announce } from '../../../db/signals';
import { mergeSpans } from '../spans';
import {
  compareRaises,
  durationSec,
  type BridgeLog,
  type Raise,
  type StoredRaise,
} from './raises';

interface ImportCounts {
  added: number;
  known: number;
  /** Known raises that now have the duration which they lacked. */
  completed: number;
}

async function readStored(
  tx: Db,
  { bridgeId, raises: [first] }: BridgeLog
): Promise<StoredRaise[]> {
  if (!first) return [];
  const rows = await tx
    .selectFrom('raises')
    .select(['id', 'up_at', 'down_at', 'duration_sec'])
    .where('bridge_id', '=', bridgeId)
    .where('up_at', '>', new Date(first.upAt - DAY))
    .orderBy('up_at')
    .execute();
  return rows.map(row => ({
    id: row.id,
    bridgeId,
    upAt: row.up_at.getTime(),
    downAt: row.down_at?.getTime() ?? null,
    isTimed: row.duration_sec !== null,
  }));
}

export async function addRaises(
  tx: Db,
  raises: Raise[],
  source: Source
): Promise<void> {
  await sql`
    insert into raises (bridge_id, up_at, down_at, duration_sec, source)
    select id, to_timestamp(up / 1000), to_timestamp(down / 1000), sec, ${source}
    from unnest(
      ${raises.map(raise => raise.bridgeId)}::text[],
      ${raises.map(raise => raise.upAt)}::float8[],
      ${raises.map(raise => raise.downAt)}::float8[],
      ${raises.map(durationSec)}::int[]
    ) as raise (id, up, down, sec)
  `.execute(tx);
}

async function completeRaise(tx: Db, id: number, raise: Raise): Promise<void> {
  await tx
    .updateTable('raises')
    .set({
      up_at: new Date(raise.upAt),
      up_seen: true,
      down_at: toDate(raise.downAt),
      duration_sec: durationSec(raise),
      source: 'official',
    })
    .where('id', '=', id)
    .execute();
}

/** Merges them with the stored spans: readers rely on none lying in another. */
async function addWatch(tx: Db, log: BridgeLog): Promise<void> {
  const stored = await tx
    .deleteFrom('watch_spans')
    .where('bridge_id', '=', log.bridgeId)
    .returning(['from_at', 'to_at'])
    .execute();
  const spans = mergeSpans([
    ...log.watched,
    ...stored.map(row => ({
      from: row.from_at.getTime(),
      to: row.to_at.getTime(),
    })),
  ]);
  await sql`
    insert into watch_spans (bridge_id, from_at, to_at)
    select ${log.bridgeId}, to_timestamp(since / 1000), to_timestamp(until / 1000)
    from unnest(
      ${spans.map(span => span.from)}::float8[],
      ${spans.map(span => span.to)}::float8[]
    ) as span (since, until)
  `.execute(tx);
}

export function storeLogs(db: Db, logs: BridgeLog[]): Promise<ImportCounts> {
  return db.transaction().execute(async tx => {
    // Two imports at once would each find the other's raises missing.
    await sql`select pg_advisory_xact_lock(hashtext('import'))`.execute(tx);
    const counts: ImportCounts = { added: 0, known: 0, completed: 0 };
    for (const log of logs) {
      const stored = await readStored(tx, log);
      const { unknown, completions } = compareRaises(log.raises, stored);
      await addRaises(tx, unknown, 'official');
      for (const [id, raise] of completions) await completeRaise(tx, id, raise);
      counts.added += unknown.length;
      counts.known += log.raises.length - unknown.length;
      counts.completed += completions.size;
    }

    // Until it knows the new size, PostgreSQL sorts all raises to find the last 50.
    await sql`analyze raises`.execute(tx);

    // Polls write spans too, and wait from here on, so this comes last.
    await sql`lock table watch_spans in exclusive mode`.execute(tx);
    for (const log of logs) await addWatch(tx, log);
    await announce(tx, 'bridges');
    return counts;
  });
}
