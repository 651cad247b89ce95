// When to leave a failing feed alone, and when a feed shows signs of life.

import { HOUR, MINUTE } from '@spanlight/shared';
import type { FeedRow } from '../../gateways/feeds/feed';

const LONGEST_BACK_OFF = MINUTE;
const LONGEST_RETRY_AFTER = 6 * HOUR;

/** The first failure costs no poll: single polls often fail. */
export function backOff(
  failures: number,
  pollEvery: number,
  retryAfter: number
): number {
  return Math.max(
    Math.min((2 ** (failures - 1) - 1) * pollEvery, LONGEST_BACK_OFF),
    Math.min(retryAfter, LONGEST_RETRY_AFTER)
  );
}

/** A row that only goes missing, or comes back, is no sign of life. */
export function showsLife(
  marks: Record<string, string>,
  rows: FeedRow[]
): boolean {
  return rows.some(({ feedId, mark }) => (marks[feedId] ?? mark) !== mark);
}
