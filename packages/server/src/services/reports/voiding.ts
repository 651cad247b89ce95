// Takes a report out of play, and undoes the status that it set.

import type { Undo } from '../status/lockedBridge';
import { settleReports, type Sitting } from './settling';

export async function voidReport(
  sitting: Sitting,
  reportId: string
): Promise<void> {
  const { tx, bridge, now } = sitting;
  const report = await tx
    .updateTable('reports')
    .set(row => ({
      voided: true,
      status: row
        .case('status')
        .when('pending')
        .then('expired' as const)
        .else(row.ref('status'))
        .end(),
    }))
    .where('id', '=', reportId)
    .returning(['state', 'expires_at'])
    .executeTakeFirstOrThrow();

  // Newest first: undoing one can uncover an earlier one that was voided too.
  const tainted = await tx
    .selectFrom('confirmations')
    .innerJoin('reports as first', 'first.id', 'first_report')
    .innerJoin('reports as second', 'second.id', 'second_report')
    .select(['at', 'undo'])
    .where('confirmations.bridge_id', '=', bridge.status.bridgeId)
    .where(row => row.or([row.ref('first.voided'), row.ref('second.voided')]))
    .orderBy('at', 'desc')
    .execute();
  for (const { at, undo } of tainted) {
    await bridge.retract(at.getTime(), undo as Undo);
  }

  const backedCaution =
    report.state !== bridge.status.state && report.expires_at.getTime() > now;
  if (backedCaution) await bridge.remark({ disputedUntil: null });
  await settleReports(sitting);
}
