// A bridge's past as the History screen charts it: by day, and by hour of the week.

import {
  addDays,
  HOUR,
  instantAt,
  localTime,
  STALE_AFTER,
  WEEK,
  type RaiseDay,
  type TimeZone,
  type WeekPattern,
} from '@spanlight/shared';
import { raisesOnGrid, wallTime, watchOnGrid, WEEKS, type Past } from './past';
import { coveredShare } from './spans';

const HOURS_PER_WEEK = WEEK / HOUR;

/** One watched hour would be an anecdote, not a rate. */
const MIN_WATCHED_HOURS = 2;

/** The dates of the last calendar days at a bridge, ending with today. */
function lastDates(count: number, now: number, tz: TimeZone): string[] {
  const today = localTime(now, tz).date;
  return Array.from({ length: count }, (_, index) =>
    addDays(today, index + 1 - count)
  );
}

export function startOfLastDays(
  count: number,
  now: number,
  tz: TimeZone
): number {
  return instantAt(addDays(localTime(now, tz).date, 1 - count), 0, tz);
}

export function raisesByDay(
  past: Past,
  count: number,
  now: number,
  tz: TimeZone
): RaiseDay[] {
  const present = now + 1;
  // The moments since a feed's last poll are no gap while that poll is fresh.
  const watched = past.watched.map(span =>
    span === past.watched.at(-1) && now - span.to <= STALE_AFTER
      ? { ...span, to: present }
      : span
  );
  return lastDates(count, now, tz).map(date => {
    const from = instantAt(date, 0, tz);
    const to = Math.min(present, instantAt(addDays(date, 1), 0, tz));
    return {
      date,
      raises: past.upTimes.filter(at => at >= from && at < to).length,
      watchedShare: coveredShare(watched, { from, to }),
    };
  });
}

/** The pattern is of whole hours, so it leaves out the one now running. */
export function startOfPattern(now: number): number {
  return now - (now % HOUR) - WEEKS * WEEK;
}

export function weekPattern(
  past: Past,
  now: number,
  tz: TimeZone
): WeekPattern {
  const origin = wallTime(startOfPattern(now), tz);
  const length = Math.floor((wallTime(now, tz) - origin) / HOUR);
  const grid = { tz, origin, step: HOUR, length };
  const raises = raisesOnGrid(past, grid);
  const watched = watchOnGrid(past, grid);
  const first = localTime(startOfPattern(now), tz);
  const firstHourOfWeek = first.day * 24 + first.minute / 60;

  function rateAt(hourOfWeek: number): number | null {
    const total = (hours: number[]): number =>
      hours
        .filter(
          (_, at) => (firstHourOfWeek + at) % HOURS_PER_WEEK === hourOfWeek
        )
        .reduce((sum, value) => sum + value, 0);
    const watchedHours = total(watched);
    return watchedHours >= MIN_WATCHED_HOURS
      ? total(raises) / watchedHours
      : null;
  }

  return {
    weeks: WEEKS,
    raisesPerHour: Array.from({ length: 7 }, (_, day) =>
      Array.from({ length: 24 }, (_, hour) => rateAt(day * 24 + hour))
    ),
  };
}
