// The chance of a raise in the next 30 minutes: the specification's rate,
// steadied towards a prior as far as the bridge's own weeks are irregular.

import {
  DAY,
  inNoRaiseWindow,
  localTime,
  MINUTE,
  type Schedule,
} from '@spanlight/shared';
import { wallTime, watchedUpTimes, type Past } from '../history/past';
import { quantile } from '../history/quantile';
import {
  COMING,
  halfHours,
  isDayOff,
  PER_DAY,
  PER_WEEK,
  type Evidence,
  type HalfHour,
  type Sample,
} from './halfHours';
import { HALF_HOUR, MIN_WEEKS, observedWeeks } from './slots';

/** The usual rate pools this many half hours either side. */
const POOL_REACH = 4;

/** A lift starts as if this many raises had come just as expected. */
const LIFT_BALLAST = 5;

/** By index. It halves each week, so the level follows the boating season. */
const RECENCY = Array.from(
  { length: COMING },
  (_, index) => 0.5 ** ((COMING - index) / PER_WEEK)
);

type Rate = (halfHour: HalfHour) => number;

function timeOfLikeDay(dayOff: boolean, index: number): number {
  return (dayOff ? PER_DAY : 0) + ((index + PER_DAY) % PER_DAY);
}

/** The share of half hours with a raise around each time, on like days. */
function usualRate(samples: Sample[]): Rate {
  const all = { hits: 0, open: 0 };
  const times = Array.from({ length: 2 * PER_DAY }, () => ({ ...all }));
  for (const { isDayOff, index, hit, openShare } of samples) {
    const time = times[timeOfLikeDay(isDayOff, index)];
    if (!time) continue;
    time.hits += hit;
    time.open += openShare;
    all.hits += hit;
    all.open += openShare;
  }
  const rates = times.map((_, centre) => {
    // One average half hour gives a rate even to a time never watched.
    const pool = { hits: all.hits / Math.max(1, all.open), open: 1 };
    for (let away = -POOL_REACH; away <= POOL_REACH; away++) {
      const time = times[timeOfLikeDay(centre >= PER_DAY, centre + away)];
      const weight = 1 - Math.abs(away) / (POOL_REACH + 1);
      pool.hits += weight * (time?.hits ?? 0);
      pool.open += weight * (time?.open ?? 0);
    }
    return pool.hits / pool.open;
  });
  return ({ isDayOff, index, openShare }) =>
    Math.min(1, openShare * (rates[timeOfLikeDay(isDayOff, index)] ?? 0));
}

/** How many times busier than usual the weighted samples were. */
function lift(samples: Sample[], usual: Rate, weigh: Rate): number {
  let seen = LIFT_BALLAST;
  let expected = LIFT_BALLAST;
  for (const sample of samples) {
    const weight = weigh(sample);
    seen += weight * sample.hit;
    expected += weight * usual(sample);
  }
  return seen / expected;
}

/**
 * How far a half hour's surprises come back in other weeks: 0 if they are
 * chance, nearly 1 for clockwork. It is their correlation, by moments.
 */
function regularity(samples: Sample[], usual: Rate): number {
  const times = Array.from({ length: PER_WEEK }, () => ({
    weeks: 0,
    sum: 0,
    squares: 0,
  }));
  for (const sample of samples) {
    const time = times[sample.index % PER_WEEK];
    if (!time) continue;
    const surprise = sample.hit - usual(sample);
    time.weeks++;
    time.sum += surprise;
    time.squares += surprise * surprise;
  }
  let shared = 0;
  let total = 0;
  for (const { weeks, sum, squares } of times) {
    shared += sum * sum - squares;
    total += (weeks - 1) * squares;
  }
  return shared > 0 ? Math.min(0.99, shared / total) : 0;
}

/** Null with too little history. */
export function chanceOfRaise(
  schedule: Schedule,
  evidence: Evidence,
  now: number
): number | null {
  if (inNoRaiseWindow(schedule, now)) return 0;
  const observed = observedWeeks(evidence.own, now, schedule.tz);
  if (observed.length < MIN_WEEKS) return null;

  const { samples, coming } = halfHours(schedule, evidence, now);
  const usual = usualRate(samples);
  const lately = lift(samples, usual, ({ index }) => RECENCY[index] ?? 0);
  const afterSameLeadUp = lift(samples, usual, ({ leadUp }) =>
    Number(leadUp === coming.leadUp)
  );
  // Lifts multiply the flow of boats, which keeps the chance within 0 and 1.
  const prior = 1 - (1 - usual(coming)) ** (lately * afterSameLeadUp);

  const weeks = samples.filter(({ index }) => index % PER_WEEK === 0);
  const hits = weeks.filter(({ hit }) => hit).length;
  const k = 1 / regularity(samples, usual) - 1;
  return k === Infinity ? prior : (hits + k * prior) / (weeks.length + k);
}

/**
 * When a raise becomes more likely than not, going by how long the first one
 * took from this time on like days.
 */
export function expectedInMin(
  { tz }: Schedule,
  past: Past,
  chance: number | null,
  now: number
): number | null {
  if (chance === null || chance <= 0.5) return null;
  const dayOff = isDayOff(localTime(now, tz).date);
  const waitByDay = new Map<number, number>();
  for (const at of watchedUpTimes(past)) {
    const ahead = wallTime(at, tz) - wallTime(now, tz);
    const day = Math.floor(ahead / DAY);
    const wait = ahead - day * DAY;
    if (day === 0 || wait >= HALF_HOUR || waitByDay.has(day)) continue;
    if (isDayOff(localTime(at, tz).date) === dayOff) waitByDay.set(day, wait);
  }
  const wait = quantile([...waitByDay.values()], 0.5 / chance);
  return wait === null ? null : Math.max(1, Math.round(wait / MINUTE));
}
