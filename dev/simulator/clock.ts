// A clock that ticks like the real one, and can be moved forward.

import { HOUR, MINUTE, SECOND, type Clock } from '@spanlight/shared';

export interface SimClock extends Clock {
  offset(): number;
  forwardTo(at: number): void;
}

export function createSimClock(offset: number): SimClock {
  return {
    now: () => Date.now() + offset,
    offset: () => offset,
    forwardTo(at) {
      offset = Math.max(offset, at - Date.now());
    },
  };
}

/** Short enough that a feed seems unbroken, and that it never seems stale. */
const FINE_STEP = 90 * SECOND;
const COARSE_STEP = 9 * MINUTE;
const FINE_WITHIN = 4 * MINUTE;
const LONGEST_WATCHED_JUMP = 3 * HOUR;

/**
 * The instants at which the world stops on its way forward, so that a jump
 * passes like time and not like an outage. The middle of a long one is skipped.
 */
export function stopsBetween(from: number, to: number): number[] {
  const stride = to - from > LONGEST_WATCHED_JUMP ? Infinity : COARSE_STEP;
  const approach = to - FINE_WITHIN;
  const stops: number[] = [];
  for (let at = from; at < to; stops.push(Math.min(at, to))) {
    const isMiddle = at >= from + FINE_WITHIN && at < approach;
    at = isMiddle ? Math.min(at + stride, approach) : at + FINE_STEP;
  }
  return stops;
}
