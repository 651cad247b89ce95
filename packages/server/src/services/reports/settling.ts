// Carries out the verdicts on one bridge's reports, with that bridge locked.

import { isDeepStrictEqual } from 'node:util';
import { MINUTE, type ReportStatus } from '@spanlight/shared';
import type { Db } from '../../db/database';
import type { LockedBridge } from '../status/lockedBridge';
import type { Discipline } from './discipline';
import { flag, flagIfSamePair } from './flagging';
import { judge, REPORT_LASTS, type Claim, type Pair } from './verdicts';

const CAUTION_LASTS = 10 * MINUTE;

export interface Sitting {
  tx: Db;
  bridge: LockedBridge;
  discipline: Discipline;
  now: number;
}

async function readClaims({ tx, bridge, now }: Sitting): Promise<Claim[]> {
  const recent = tx
    .selectFrom('reports')
    .where('bridge_id', '=', bridge.status.bridgeId)
    .where('voided', '=', false)
    .where(row =>
      row('status', '=', 'pending').or(
        'created_at',
        '>=',
        new Date(now - REPORT_LASTS)
      )
    );
  // Holds off the deletion of these reporters' accounts until we are done.
  await tx
    .selectFrom('users')
    .select('uid')
    .where('uid', 'in', recent.select('uid'))
    .forKeyShare()
    .execute();

  const rows = await recent
    .select(['id', 'uid', 'state', 'status', 'created_at'])
    .orderBy('created_at')
    .execute();
  return rows.map(row => ({ ...row, createdAt: row.created_at.getTime() }));
}

async function decide(
  tx: Db,
  { id }: Claim,
  status: ReportStatus,
  confirmedBy?: string | null
): Promise<void> {
  await tx
    .updateTable('reports')
    .set({ status, confirmed_by: confirmedBy })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .execute();
}

async function confirm(
  { tx, bridge, now }: Sitting,
  pair: Pair
): Promise<void> {
  const { first, second } = pair;
  await decide(tx, first, 'confirmed', second.uid);
  await decide(tx, second, 'confirmed', first.uid);
  await flagIfSamePair(tx, pair, now);

  const undo = await bridge.prepareUndo();
  const { state, createdAt: at } = second;
  if (!(await bridge.observe({ state, source: 'community', at }))) return;
  await tx
    .insertInto('confirmations')
    .values({
      first_report: first.id,
      second_report: second.id,
      bridge_id: bridge.status.bridgeId,
      at: new Date(at),
      raise_id: state === 'up' ? bridge.status.raiseId : null,
      undo,
    })
    .execute();
}

export async function settleReports(sitting: Sitting): Promise<void> {
  const { tx, bridge, discipline, now } = sitting;
  const verdicts = judge(await readClaims(sitting), bridge.status, now);

  for (const claim of verdicts.expired) await decide(tx, claim, 'expired');
  for (const claim of verdicts.rejected) {
    if (claim.uid) await discipline.strike(tx, claim.uid, claim.id);
    await decide(tx, claim, 'rejected');
    await flag(tx, claim.id, 'rejected', now);
  }
  for (const pair of verdicts.confirmed) await confirm(sitting, pair);

  const dispute = verdicts.disputed.at(-1)?.second;
  const { waiting } = verdicts;
  const { disputedUntil, waitingReport } = bridge.status;
  const remarks = {
    disputedUntil: dispute ? dispute.createdAt + CAUTION_LASTS : disputedUntil,
    waitingReport: waiting && {
      state: waiting.state,
      expiresAt: waiting.createdAt + REPORT_LASTS,
    },
  };
  if (isDeepStrictEqual(remarks, { disputedUntil, waitingReport })) return;
  await bridge.remark(remarks);
  if (dispute) await flag(tx, dispute.id, 'against_feed', now);
}
