// Drivers' reports. Everything happens with the bridge locked, so concurrent
// requests cannot beat a limit or make two raises out of one.

import { toIso, type NewReport, type Report } from '@spanlight/shared';
import type { Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { readUser, toUser } from '../accounts/profile';
import { findBridge } from '../bridges/findBridge';
import type { Core } from '../core';
import { lockBridge } from '../status/lockedBridge';
import { freshFeedState } from '../status/statusRule';
import type { Discipline } from './discipline';
import { checkMayReport } from './eligibility';
import { settleReports, type Sitting } from './settling';
import { REPORT_LASTS } from './verdicts';
import { voidReport } from './voiding';

const RECENT_REPORTS = 20;

export interface Reports {
  submit(uid: string, report: NewReport): Promise<Report>;
  list(uid: string): Promise<Report[]>;
  /** Expires, rejects or confirms whatever time and the feeds have decided. */
  settleDue(): Promise<void>;
  void(tx: Db, report: { id: string; bridgeId: string }): Promise<void>;
  /** Undoes the strikes that a frozen feed caused since its last change. */
  pardon(tx: Db, bridgeIds: string[], since: Date): Promise<void>;
}

function toReport(row: Selectable<Tables['reports']>): Report {
  return {
    id: row.id,
    bridgeId: row.bridge_id,
    uid: row.uid,
    state: row.state,
    createdAt: toIso(row.created_at),
    expiresAt: toIso(row.expires_at),
    status: row.status,
    confirmedBy: row.confirmed_by,
    voided: row.voided,
  };
}

export function createReports(
  { db, clock }: Core,
  discipline: Discipline
): Reports {
  async function sit(tx: Db, bridgeId: string): Promise<Sitting> {
    const bridge = await lockBridge(tx, bridgeId, clock.now());
    // Read after the lock, so that reports are dated in the order they count.
    return { tx, bridge, discipline, now: clock.now() };
  }

  async function submit(
    tx: Db,
    uid: string,
    report: NewReport
  ): Promise<Report> {
    const sitting = await sit(tx, findBridge(report.bridgeId).id);
    const { bridge, now } = sitting;
    const user = toUser(await readUser(tx, uid, { lock: false }), now);
    const last = await tx
      .selectFrom('reports')
      .select('created_at')
      .where('uid', '=', uid)
      .where('bridge_id', '=', report.bridgeId)
      .orderBy('created_at', 'desc')
      .limit(1)
      .executeTakeFirst();
    const lastReportAt = last?.created_at.getTime();
    checkMayReport({ user, nearBridge: report.nearBridge, lastReportAt }, now);

    const { id } = await tx
      .insertInto('reports')
      .values({
        uid,
        bridge_id: report.bridgeId,
        state: report.state,
        feed_state: freshFeedState(bridge.status, now),
        created_at: new Date(now),
        expires_at: new Date(now + REPORT_LASTS),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await settleReports(sitting);

    return toReport(
      await tx
        .selectFrom('reports')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow()
    );
  }

  return {
    submit: (uid, report) =>
      db.transaction().execute(tx => submit(tx, uid, report)),

    async list(uid) {
      const rows = await db
        .selectFrom('reports')
        .selectAll()
        .where('uid', '=', uid)
        .orderBy('created_at', 'desc')
        .limit(RECENT_REPORTS)
        .execute();
      return rows.map(toReport);
    },

    async settleDue() {
      const waiting = await db
        .selectFrom('reports')
        .select('bridge_id')
        .distinct()
        .where('status', '=', 'pending')
        .execute();
      for (const { bridge_id } of waiting) {
        await db
          .transaction()
          .execute(async tx => settleReports(await sit(tx, bridge_id)));
      }
    },

    void: async (tx, { id, bridgeId }) =>
      voidReport(await sit(tx, bridgeId), id),

    async pardon(tx, bridgeIds, since) {
      const struck = await tx
        .selectFrom('reports')
        .select('id')
        .where('bridge_id', 'in', bridgeIds)
        .where('created_at', '>=', since)
        .where('strike', 'in', ['active', 'served'])
        .execute();
      for (const { id } of struck) await discipline.voidStrike(tx, id);
    },
  };
}
