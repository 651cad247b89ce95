import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toClockTime, windowDraftSchema } from '../..';

it('accepts a window exactly when it has a day and ends after it starts', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(6)),
      fc.nat(1440),
      fc.nat(1440),
      (days, start, end) => {
        const draft = {
          days,
          start: toClockTime(start),
          end: toClockTime(end),
        };
        expect(windowDraftSchema.safeParse(draft).success).toBe(
          days.length > 0 && end > start
        );
      }
    ),
    { numRuns: 500 }
  );
});

it('suggests two windows for a night', () => {
  const { error } = windowDraftSchema.safeParse({
    days: [1],
    start: '22:00',
    end: '02:00',
  });
  expect(error.issues).toMatchObject([
    { path: ['end'], message: expect.stringContaining('two windows') },
  ]);
});
