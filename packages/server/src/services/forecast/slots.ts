// The specification's samples: the 30 minutes from this 15-minute slot, on
// each of the last 8 same weekdays.

import { MINUTE, WEEK, zoneOffset, type TimeZone } from '@spanlight/shared';
import { wallTime, watchedUpTimes, WEEKS, type Past } from '../history/past';
import { coveredShare, type Span } from '../history/spans';

export const SLOT = 15 * MINUTE;
export const HALF_HOUR = 30 * MINUTE;

/** With fewer samples than this, we give no number. */
export const MIN_WEEKS = 3;

export function slotStart(at: number): number {
  return at - (at % SLOT);
}

/** No estimate looks further back than this, whatever daylight saving did. */
export function startOfEvidence(now: number): number {
  return slotStart(now) - WEEKS * WEEK - 2 * HALF_HOUR;
}

export function sameHalfHours(now: number, tz: TimeZone): Span[] {
  const slot = slotStart(now);
  return Array.from({ length: WEEKS }, (_, index) => {
    const back = (index + 1) * WEEK;
    const from = wallTime(slot, tz) - back - zoneOffset(slot - back, tz);
    return { from, to: from + HALF_HOUR };
  });
}

/** A half hour that nobody watched is not one without a raise. */
export function isSample(rose: boolean, watchedShare: number): boolean {
  return rose || watchedShare >= 0.5;
}

export function roseDuring(past: Past, { from, to }: Span): boolean {
  const upTimes = past.upTimes.filter(at => at >= from && at < to);
  return watchedUpTimes({ ...past, upTimes }).length > 0;
}

export function wasObserved(past: Past, halfHour: Span): boolean {
  return isSample(
    roseDuring(past, halfHour),
    coveredShare(past.watched, halfHour)
  );
}

export function observedWeeks(past: Past, now: number, tz: TimeZone): Span[] {
  return sameHalfHours(now, tz).filter(span => wasObserved(past, span));
}
