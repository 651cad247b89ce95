// Raises by day and by hour of the week, in the bridge's own time.

import { DAY, HOUR, MINUTE, WEEK } from '@spanlight/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeSpans } from '../spans';
import { raisesByDay, startOfLastDays, weekPattern } from '../summaries';

const TZ = 'America/Los_Angeles';
const at = Date.parse;

/** Monday noon, the day after the clocks went back. */
const NOW = at('2026-11-02T12:00-08:00');

describe('raises by day', () => {
  it('tells an unwatched day from a quiet one, and measures a 25-hour day', () => {
    const past = {
      upTimes: [at('2026-11-01T23:59-08:00')],
      watched: [
        {
          from: at('2026-10-31T00:00-07:00'),
          to: at('2026-11-01T00:00-07:00'),
        },
        { from: at('2026-11-01T19:00-08:00'), to: NOW - MINUTE },
      ],
    };
    expect(raisesByDay(past, 4, NOW, TZ)).toEqual([
      { date: '2026-10-30', raises: 0, watchedShare: 0 },
      { date: '2026-10-31', raises: 0, watchedShare: 1 },
      { date: '2026-11-01', raises: 1, watchedShare: 5 / 25 },
      { date: '2026-11-02', raises: 0, watchedShare: 1 },
    ]);
  });

  it("gives today's share of the part gone by", () => {
    const past = {
      upTimes: [],
      watched: [{ from: NOW - DAY, to: NOW - 3 * HOUR }],
    };
    expect(raisesByDay(past, 1, NOW, TZ)[0].watchedShare).toBeCloseTo(0.75);
  });

  it('counts each raise on exactly one day, and keeps shares within 0 and 1', () => {
    const instant = fc.integer({ min: startOfLastDays(30, NOW, TZ), max: NOW });
    const span = fc
      .tuple(instant, fc.nat(WEEK))
      .map(([from, ms]) => ({ from, to: from + ms }));
    fc.assert(
      fc.property(fc.array(instant), fc.array(span), (upTimes, spans) => {
        const days = raisesByDay(
          { upTimes, watched: mergeSpans(spans) },
          30,
          NOW,
          TZ
        );
        expect(days.reduce((sum, day) => sum + day.raises, 0)).toBe(
          upTimes.length
        );
        expect(
          days.every(day => day.watchedShare >= 0 && day.watchedShare <= 1)
        ).toBe(true);
      })
    );
  });
});

describe('the weekly pattern', () => {
  it('gives raises per watched hour on the wall clock', () => {
    const upTimes = [
      '2026-09-13T09:10-07:00',
      '2026-10-25T09:10-07:00',
      '2026-11-01T09:10-08:00',
      '2026-11-01T09:50-08:00',
    ].map(at);
    const watched = [{ from: NOW - 4 * WEEK, to: NOW }];
    const [sunday] = weekPattern({ upTimes, watched }, NOW, TZ).raisesPerHour;
    expect(sunday.slice(8, 11)).toEqual([0, 3 / 4, 0]);
  });

  it('gives no rate for an hour that was watched only once', () => {
    const past = {
      upTimes: [NOW - HOUR],
      watched: [{ from: NOW - WEEK, to: NOW }],
    };
    expect(weekPattern(past, NOW, TZ).raisesPerHour.flat()).toEqual(
      Array(168).fill(null)
    );
  });
});
