// Takes a report out of play, and undoes the status and the raise that it made.

import { HOUR } from '@spanlight/shared';
import { sql } from 'kysely';
import { removeReportedRaise } from '../history/raiseLog';
import type { Undo } from '../status/lockedBridge';
import { settleReports, type Sitting } from './settling';

async function undoConfirmations({ tx, bridge }: Sitting): Promise<void> {
  // Newest first: undoing one can uncover an earlier one that is void too.
  const confirmations = await tx
    .selectFrom('confirmations')
    .innerJoin('reports as first', 'first.id', 'first_report')
    .innerJoin('reports as second', 'second.id', 'second_report')
    .select(['at', 'undo', 'raise_id'])
    .select(sql<boolean>`"first".voided or "second".voided`.as('isVoid'))
    .where('confirmations.bridge_id', '=', bridge.status.bridgeId)
    .orderBy('at', 'desc')
    .execute();
  const stillVouchedFor = new Set(
    confirmations.filter(({ isVoid }) => !isVoid).map(row => row.raise_id)
  );

  for (const { at, undo, raise_id, isVoid } of confirmations) {
    if (!isVoid) continue;
    await bridge.retract(at.getTime(), undo as Undo);
    if (raise_id && !stillVouchedFor.has(raise_id))
      await removeReportedRaise(tx, raise_id);
  }
}

export async function voidReport(
  sitting: Sitting,
  reportId: string
): Promise<void> {
  const { tx, bridge, now } = sitting;
  const report = await tx
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow();

  // The same pair's repeats of it go too, or they would hold its status up.
  await sql`
    update reports set voided = true,
      status = case status when 'pending' then 'expired' else status end
    where id = ${reportId} or (
      (bridge_id, state, uid, confirmed_by) =
        (${report.bridge_id}, ${report.state}, ${report.uid}, ${report.confirmed_by})
      and created_at between ${new Date(+report.created_at - HOUR)}
        and ${new Date(+report.created_at + HOUR)})
  `.execute(tx);
  await undoConfirmations(sitting);

  const backedCaution =
    report.state !== bridge.status.state && report.expires_at.getTime() > now;
  if (backedCaution) await bridge.remark({ disputedUntil: null });
  await settleReports(sitting);
}
