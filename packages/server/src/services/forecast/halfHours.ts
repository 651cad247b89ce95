// Cuts the last 8 weeks into half hours that line up with the coming one, and
// describes each by what could be known as it began.

import {
  appliesOn,
  DAY,
  dayOf,
  holidayOn,
  MINUTE,
  otherCrossings,
  toIso,
  toMinute,
  WEEK,
  type Schedule,
} from '@spanlight/shared';
import { CATALOG } from '../bridges/catalog';
import type { CatalogBridge } from '../bridges/catalogEntry';
import {
  raisesOnGrid,
  sharesOnGrid,
  wallTime,
  watchOnGrid,
  WEEKS,
  type Past,
} from '../history/past';
import type { Span } from '../history/spans';
import { HALF_HOUR, isSample, roseDuring, slotStart } from './slots';

export const PER_DAY = DAY / HALF_HOUR;
export const PER_WEEK = WEEK / HALF_HOUR;

/** The index of the coming half hour. Those before it count up from 0. */
export const COMING = WEEKS * PER_WEEK;

export interface Evidence {
  own: Past;
  neighbours: Past[];
}

export interface HalfHour {
  index: number;
  isDayOff: boolean;
  /** How much of it lies outside the no-raise windows. */
  openShare: number;
  /** A bit each for the bridge and its neighbours: it rose just before. */
  leadUp: number;
}

export interface Sample extends HalfHour {
  /** 1 if a raise began in it, else 0. */
  hit: number;
}

/** A boat that has just passed one of these may be here next. */
export function neighbourIds(bridge: CatalogBridge): string[] {
  return otherCrossings(bridge, CATALOG)
    .slice(0, 2)
    .map(crossing => crossing.bridge.id);
}

export function isDayOff(date: string): boolean {
  return [0, 6].includes(dayOf(date)) || holidayOn(date) !== null;
}

/** In wall time. */
function windowsOn({ noRaiseWindows }: Schedule, date: string): Span[] {
  const midnight = Date.parse(date);
  const local = { date, day: dayOf(date) };
  return noRaiseWindows
    .filter(window => appliesOn(window, local))
    .map(({ start, end }) => ({
      from: midnight + toMinute(start) * MINUTE,
      to: midnight + toMinute(end) * MINUTE,
    }));
}

function toBits<Item>(items: Item[], isSet: (item: Item) => unknown): number {
  return items.reduce((bits, item) => bits * 2 + (isSet(item) ? 1 : 0), 0);
}

/** A half hour inside a window is no sample: it says nothing of the others. */
export function halfHours(
  schedule: Schedule,
  { own, neighbours }: Evidence,
  now: number
): { samples: Sample[]; coming: HalfHour } {
  const { tz } = schedule;
  const origin = wallTime(slotStart(now), tz) - WEEKS * WEEK;
  const grid = { tz, origin, step: HALF_HOUR, length: COMING + 1 };
  // The coming half hour can reach into tomorrow.
  const dates = Array.from({ length: WEEKS * 7 + 2 }, (_, day) =>
    toIso(origin + day * DAY).slice(0, 10)
  );
  const daysOff = dates.map(isDayOff);
  const windows = dates.flatMap(date => windowsOn(schedule, date));
  const shut = sharesOnGrid(windows, grid);
  const watched = watchOnGrid(own, grid);
  const raises = raisesOnGrid(own, grid);
  const around = [raises, ...neighbours.map(past => raisesOnGrid(past, grid))];
  const intoFirstDay = origin % DAY;

  function sampleAt(index: number): Sample {
    const day = Math.floor((intoFirstDay + index * HALF_HOUR) / DAY);
    return {
      index,
      isDayOff: daysOff[day] === true,
      openShare: 1 - (shut[index] ?? 0),
      leadUp: index > 0 ? toBits(around, counts => counts[index - 1]) : 0,
      hit: raises[index] ? 1 : 0,
    };
  }

  const samples: Sample[] = [];
  for (let index = 0; index < COMING; index++) {
    const sample = sampleAt(index);
    const wasSeen = isSample(sample.hit > 0, watched[index] ?? 0);
    if (wasSeen && sample.openShare > 0) samples.push(sample);
  }
  const justNow = { from: now - HALF_HOUR, to: now + 1 };
  const leadUp = toBits([own, ...neighbours], past =>
    roseDuring(past, justNow)
  );
  return { samples, coming: { ...sampleAt(COMING), leadUp } };
}
