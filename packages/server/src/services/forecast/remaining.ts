// How much longer a raised bridge is likely to stay up.

import { median } from '../history/quantile';

/** More than the typical duration takes, since long raises are rare. */
export const REMAINING_SAMPLE = 500;

const MIN_AS_LONG = 5;

/**
 * The median time left, in whole minutes, of the raises that lasted at least
 * this long. Never 0, and null once too few did.
 */
export function remainingMin(
  durationsSec: number[],
  elapsedSec: number
): number | null {
  const asLong = durationsSec.filter(duration => duration >= elapsedSec);
  const middle = median(asLong);
  if (middle === null || asLong.length < MIN_AS_LONG) return null;
  return Math.max(1, Math.round((middle - elapsedSec) / 60));
}
