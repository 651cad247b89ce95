// Whether an alert is still worth sending, and when to try again.

import { MINUTE, SECOND, type BridgeStatus } from '@spanlight/shared';
import type { AlertEvent } from '../outbox/alertEvents';

/** A raise lasts about this long, so a later alert is worth nothing. */
export const ALERT_LASTS = 5 * MINUTE;

export function reasonToDrop(
  { at, subject }: AlertEvent,
  statusOf: (bridgeId: string) => BridgeStatus,
  now: number
): 'expired' | 'overtaken' | null {
  if (now - at > ALERT_LASTS) return 'expired';
  if (subject.kind === 'test' || subject.kind === 'headsUp') return null;

  const { state, since, version } = statusOf(subject.bridgeId);
  const stillHolds =
    state === subject.kind && Date.parse(since ?? '') === subject.since;
  return version > subject.version && !stillHolds ? 'overtaken' : null;
}

/** Never later than just past the alert's end, where it is dropped and counted. */
export function nextAttemptAt(
  { at }: AlertEvent,
  { attempts, askedWait }: { attempts: number; askedWait: number },
  now: number
): number {
  const wait = Math.max(askedWait, Math.min(2 ** attempts, 30) * SECOND);
  return Math.min(now + wait, at + ALERT_LASTS + 1);
}
