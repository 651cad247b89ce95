// A status as it is stored, and as it is told.

import {
  toIso,
  toIsoOrNull,
  type BridgeStatus,
  type SpanState,
} from '@spanlight/shared';
import type { Selectable } from 'kysely';
import { toDate, type Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { CATALOG } from '../bridges/catalog';
import type { Reading } from './statusRule';

/** What drivers' reports put beside a status without changing it. */
export interface Remarks {
  disputedUntil: number | null;
  waitingReport: { state: SpanState; expiresAt: number } | null;
}

export interface StoredStatus extends Reading, Remarks {
  bridgeId: string;
  version: number;
  /** The latest raise that these observations made. */
  raiseId: number | null;
  longAfter: number | null;
}

function fromRow(row: Selectable<Tables['statuses']>): StoredStatus {
  return {
    bridgeId: row.bridge_id,
    state: row.state,
    source: row.source,
    since: row.since?.getTime() ?? null,
    sinceExact: row.since_exact,
    fetchedAt: row.fetched_at?.getTime() ?? null,
    steadySince: row.steady_since?.getTime() ?? null,
    version: Number(row.version),
    raiseId: row.raise_id,
    longAfter: row.long_after?.getTime() ?? null,
    disputedUntil: row.disputed_until?.getTime() ?? null,
    waitingReport:
      row.waiting_state && row.waiting_until
        ? { state: row.waiting_state, expiresAt: row.waiting_until.getTime() }
        : null,
  };
}

/** Gives each bridge of the catalog a row to lock. */
export async function addMissingStatuses(db: Db): Promise<void> {
  await db
    .insertInto('statuses')
    .values(
      CATALOG.map(({ id, feedSource }) => ({
        bridge_id: id,
        source: feedSource === 'community' ? feedSource : ('official' as const),
      }))
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function readStatuses(
  db: Db,
  bridgeIds: string[],
  { lock }: { lock: boolean }
): Promise<StoredStatus[]> {
  const rows = await db
    .selectFrom('statuses')
    .selectAll()
    .where('bridge_id', 'in', bridgeIds)
    // One order for every locker, so that two of them cannot deadlock.
    .orderBy('bridge_id')
    .$if(lock, query => query.forUpdate())
    .execute();
  return rows.map(fromRow);
}

export async function writeStatus(db: Db, status: StoredStatus): Promise<void> {
  await db
    .updateTable('statuses')
    .set({
      state: status.state,
      source: status.source,
      since: toDate(status.since),
      since_exact: status.sinceExact,
      fetched_at: toDate(status.fetchedAt),
      steady_since: toDate(status.steadySince),
      version: status.version,
      raise_id: status.raiseId,
      long_after: toDate(status.longAfter),
      disputed_until: toDate(status.disputedUntil),
      waiting_state: status.waitingReport?.state ?? null,
      waiting_until: toDate(status.waitingReport?.expiresAt ?? null),
    })
    .where('bridge_id', '=', status.bridgeId)
    .execute();
}

export function toBridgeStatus(status: StoredStatus): BridgeStatus {
  const { state, fetchedAt, longAfter, waitingReport } = status;
  return {
    bridgeId: status.bridgeId,
    state,
    since: toIsoOrNull(status.since),
    sinceExact: status.sinceExact,
    source: status.source,
    fetchedAt: toIsoOrNull(fetchedAt),
    confirmed: state !== 'unknown',
    version: status.version,
    // A yes or no, since the threshold would give away a Pro figure.
    unusuallyLong: state === 'up' && (fetchedAt ?? 0) > (longAfter ?? Infinity),
    disputedUntil: toIsoOrNull(status.disputedUntil),
    waitingReport: waitingReport && {
      state: waitingReport.state,
      expiresAt: toIso(waitingReport.expiresAt),
    },
  };
}
