// What is known of a bridge's past: when it rose, and when anyone was looking.

import { zoneOffset, type TimeZone } from '@spanlight/shared';
import type { Span } from './spans';

/** How far back the estimates and the weekly pattern look. */
export const WEEKS = 8;

export interface Past {
  /** When each raise began, oldest first. */
  upTimes: number[];
  /** When an official source covered the bridge. These never overlap. */
  watched: Span[];
}

/** Equal steps on a bridge's wall clock, so a week apart is the same hour. */
interface Grid {
  tz: TimeZone;
  origin: number;
  step: number;
  length: number;
}

/** What the bridge's clock shows, counted as if that clock were UTC. */
export function wallTime(at: number, tz: TimeZone): number {
  return at + zoneOffset(at, tz);
}

/** Drivers report only some raises, so those alone say nothing of a rate. */
export function watchedUpTimes({ upTimes, watched }: Past): number[] {
  return upTimes.filter(at =>
    watched.some(({ from, to }) => from <= at && at <= to)
  );
}

/** The share of each step that the spans, in wall time, cover. */
export function sharesOnGrid(spans: Span[], grid: Grid): number[] {
  const shares = new Array<number>(grid.length).fill(0);
  for (const span of spans) {
    const from = Math.max(0, (span.from - grid.origin) / grid.step);
    const to = Math.min(grid.length, (span.to - grid.origin) / grid.step);
    for (let index = Math.floor(from); index < to; index++) {
      const part = Math.min(to, index + 1) - Math.max(from, index);
      // The hour that is lived twice each autumn still counts once.
      shares[index] = Math.min(1, (shares[index] ?? 0) + Math.max(0, part));
    }
  }
  return shares;
}

/** The share of each step that was watched. */
export function watchOnGrid({ watched }: Past, grid: Grid): number[] {
  const spans = watched.map(({ from, to }) => ({
    from: wallTime(from, grid.tz),
    to: wallTime(to, grid.tz),
  }));
  return sharesOnGrid(spans, grid);
}

/** How many watched raises began in each step. */
export function raisesOnGrid(past: Past, grid: Grid): number[] {
  const counts = new Array<number>(grid.length).fill(0);
  for (const at of watchedUpTimes(past)) {
    const index = Math.floor((wallTime(at, grid.tz) - grid.origin) / grid.step);
    if (counts[index] !== undefined) counts[index]++;
  }
  return counts;
}
