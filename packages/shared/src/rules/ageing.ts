// How a status fades when nobody renews it. The phone applies this too, so a
// cached green turns grey without the server's help.

import type { BridgeStatus } from '../schemas/status';
import { MINUTE } from '../time/units';

export const STALE_AFTER = 10 * MINUTE;
export const UNKNOWN_AFTER = 60 * MINUTE;

/** A reading from further ahead than this means that our own clock is wrong. */
const CLOCK_SLACK = 2 * MINUTE;

type Freshness = 'fresh' | 'stale' | 'unknown';

export function freshnessOf(status: BridgeStatus, now: number): Freshness {
  if (status.state === 'unknown' || !status.fetchedAt) return 'unknown';
  const age = now - Date.parse(status.fetchedAt);
  if (age > UNKNOWN_AFTER) return 'unknown';
  return age > STALE_AFTER || age < -CLOCK_SLACK ? 'stale' : 'fresh';
}

export function isAhead(deadline: string | null, now: number): boolean {
  return deadline !== null && Date.parse(deadline) > now;
}

/** The status as it may be told now, without whatever has run out. */
export function aged(status: BridgeStatus, now: number): BridgeStatus {
  const freshness = freshnessOf(status, now);
  const { disputedUntil, waitingReport } = status;
  return {
    ...status,
    state: freshness === 'unknown' ? 'unknown' : status.state,
    confirmed: status.confirmed && freshness !== 'unknown',
    unusuallyLong: status.unusuallyLong && freshness === 'fresh',
    disputedUntil: isAhead(disputedUntil, now) ? disputedUntil : null,
    waitingReport:
      waitingReport && isAhead(waitingReport.expiresAt, now)
        ? waitingReport
        : null,
  };
}
