// How a status reads right now. It is flat and changes at most once a minute,
// so a row redraws only when what it shows has changed.

import {
  aged,
  freshnessOf,
  MINUTE,
  type BridgeState,
  type BridgeStatus,
  type Source,
  type SpanState,
} from '@spanlight/shared';
import type { Tone } from '../theme/palette';

export interface StatusLook {
  state: BridgeState;
  /** Green and red are for fresh data only. */
  tone: Tone;
  stale: boolean;
  source: Source;
  since: string | null;
  sinceExact: boolean;
  minutesInState: number | null;
  ageMin: number | null;
  unusuallyLong: boolean;
  disputed: boolean;
  waitingReport: SpanState | null;
}

function minutesSince(instant: string | null, now: number): number | null {
  return instant === null
    ? null
    : Math.max(0, Math.floor((now - Date.parse(instant)) / MINUTE));
}

export function lookOf(
  held: BridgeStatus,
  now: number,
  isInDoubt: boolean
): StatusLook {
  const status = aged(held, now);
  const byAge = freshnessOf(status, now);
  const freshness =
    byAge === 'fresh' && isInDoubt && status.state === 'down' ? 'stale' : byAge;
  const freshTone = status.state === 'down' ? 'flowing' : 'stopped';
  return {
    state: status.state,
    tone: freshness === 'fresh' ? freshTone : 'unknown',
    stale: freshness === 'stale',
    source: status.source,
    since: status.since,
    sinceExact: status.sinceExact,
    minutesInState:
      freshness === 'unknown' ? null : minutesSince(status.since, now),
    ageMin: minutesSince(status.fetchedAt, now),
    unusuallyLong: status.unusuallyLong,
    disputed: status.disputedUntil !== null,
    waitingReport: status.waitingReport?.state ?? null,
  };
}
