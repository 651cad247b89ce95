// The minutes until a raised bridge is back down.

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { remainingMin } from '../remaining';

const DURATIONS = [3, 3, 4, 4, 4, 5, 10, 12, 14, 20, 30].map(
  minutes => minutes * 60
);

it('is the median left of the raises that lasted at least as long', () => {
  expect(remainingMin(DURATIONS, 60)).toBe(4);
  expect(remainingMin(DURATIONS, 6 * 60)).toBe(8);
});

it('gives no number once too few lasted as long', () => {
  expect(remainingMin(DURATIONS, 10 * 60 + 1)).toBeNull();
});

it('never reads zero, and never sticks past the longest raise', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(900), { size: 'medium' }),
      fc.nat(1000),
      (durations, elapsed) => {
        const minutes = remainingMin(durations, elapsed);
        return (
          minutes === null ||
          (minutes >= 1 && elapsed <= Math.max(...durations))
        );
      }
    )
  );
});
