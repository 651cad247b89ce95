// The one rule that turns an observation, from a feed or from two drivers,
// into a bridge's next status.

import {
  MINUTE,
  STALE_AFTER,
  UNKNOWN_AFTER,
  type BridgeState,
  type Source,
  type SpanState,
} from '@spanlight/shared';

const FEED_FRESH_FOR = 5 * MINUTE;

/** Readings further apart than this cannot say when a change happened. */
const UNBROKEN_WITHIN = 2 * MINUTE;

/** A two-hour watch can be opened on an "up" that is an hour old. */
const END_AWAITED_FOR = 180 * MINUTE;

export interface Observation {
  state: SpanState;
  source: Source;
  at: number;
}

export interface Reading {
  state: BridgeState;
  source: Source;
  since: number | null;
  sinceExact: boolean;
  fetchedAt: number | null;
  /** Since when this source has given this state without a break. */
  steadySince: number | null;
}

/**
 * What history should record. `ended` has a trustworthy length; `endedUntimed`
 * was out of sight for a while before; `endMissed` came down unseen.
 */
export type RaiseStep = 'began' | 'ended' | 'endedUntimed' | 'endMissed';

export interface Step {
  reading: Reading;
  raise: RaiseStep | null;
  /** Whether this is a real change, which commuters should hear of. */
  isNews: boolean;
}

/** What a feed has said in the last five minutes, if anything. */
export function freshFeedState(
  { state, source, fetchedAt }: Reading,
  now: number
): SpanState | null {
  const isFresh = fetchedAt !== null && now - fetchedAt <= FEED_FRESH_FOR;
  return source === 'official' && isFresh && state !== 'unknown' ? state : null;
}

function raiseStep(
  current: Reading,
  { state, source }: Observation,
  gap: number
): RaiseStep | null {
  const byDrivers = source === 'community';
  if (state === 'up') {
    // Drivers rarely report "down", so their "up" goes out of date sooner.
    const sameRaiseWithin =
      byDrivers || current.source === 'community' ? STALE_AFTER : UNKNOWN_AFTER;
    return current.state === 'up' && gap <= sameRaiseWithin ? null : 'began';
  }
  if (current.state !== 'up') return null;
  if (gap > (byDrivers ? STALE_AFTER : UNBROKEN_WITHIN)) return 'endMissed';
  return current.sinceExact || current.source === 'community'
    ? 'ended'
    : 'endedUntimed';
}

function isNews(
  current: Reading,
  { state, source }: Observation,
  raise: RaiseStep | null,
  gap: number
): boolean {
  if (state === 'down') return current.state === 'up' && gap <= END_AWAITED_FOR;
  return source === 'community' ? raise === 'began' : current.state === 'down';
}

/** Null when the observation is to be ignored. */
export function nextStatus(
  current: Reading,
  observation: Observation,
  now: number
): Step | null {
  const { state, source, at } = observation;
  const gap = at - (current.fetchedAt ?? -Infinity);
  if (gap < 0) return null;
  if (source === 'community' && freshFeedState(current, now)) return null;

  const isSame = state === current.state;
  const isUnbroken = source === current.source && gap <= UNBROKEN_WITHIN;
  const continues = isSame && gap <= STALE_AFTER;
  const sawChange = !isSame && isUnbroken && source === 'official';
  const raise = raiseStep(current, observation, gap);

  return {
    reading: {
      state,
      source,
      since: continues ? current.since : at,
      sinceExact: continues ? current.sinceExact : sawChange,
      fetchedAt: at,
      steadySince: isSame && isUnbroken ? current.steadySince : at,
    },
    raise,
    isNews: isNews(current, observation, raise, gap),
  };
}

/** When a raise becomes unusually long: past 15 minutes and twice the usual. */
export function unusuallyLongAfter(
  upAt: number,
  typicalDurationSec: number | null
): number {
  return upAt + Math.max(15 * MINUTE, 2 * (typicalDurationSec ?? 0) * 1000);
}
