// Stores an alert in the transaction that gives rise to it, so none is lost.
// The alerts service takes it from there.

import type { Source, SpanState } from '@spanlight/shared';
import type { Db } from '../../db/database';
import { announce } from '../../db/signals';

export interface ChangeSubject {
  kind: SpanState;
  bridgeId: string;
  source: Source;
  since: number;
  sinceExact: boolean;
  version: number;
}

export interface HeadsUpSubject {
  kind: 'headsUp';
  bridgeId: string;
  /** Empty if the vessel has not sent its name. */
  vesselName: string;
  etaMin: number;
}

export type AlertSubject = ChangeSubject | HeadsUpSubject | { kind: 'test' };

export interface AlertEvent {
  /** When we learnt of it. Windows and the alert's five minutes go by this. */
  at: number;
  subject: AlertSubject;
}

async function record(
  tx: Db,
  { at, subject }: AlertEvent,
  columns: { key?: string; only_uid?: string } = {}
): Promise<void> {
  await tx
    .insertInto('alert_events')
    .values({ at: new Date(at), subject, ...columns })
    .onConflict(conflict => conflict.column('key').doNothing())
    .execute();
  await announce(tx, 'alerts');
}

/** One sighting of a bridge's state is one event, however often it is stored. */
export function recordChange(
  tx: Db,
  event: AlertEvent & { subject: ChangeSubject },
  seenAt: number
): Promise<void> {
  const { bridgeId, kind } = event.subject;
  return record(tx, event, { key: `${bridgeId} ${kind} ${seenAt}` });
}

export function recordHeadsUp(
  tx: Db,
  at: number,
  headsUp: Omit<HeadsUpSubject, 'kind'>
): Promise<void> {
  return record(tx, { at, subject: { kind: 'headsUp', ...headsUp } });
}

export function recordTest(tx: Db, at: number, uid: string): Promise<void> {
  return record(tx, { at, subject: { kind: 'test' } }, { only_uid: uid });
}
