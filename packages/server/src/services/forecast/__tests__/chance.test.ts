// The chance of a raise in the next 30 minutes.

import { addDays, DAY, HOUR, instantAt, MINUTE, WEEK } from '@spanlight/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATALOG } from '../../bridges/catalog';
import { findBridge } from '../../bridges/findBridge';
import { mergeSpans } from '../../history/spans';
import { chanceOfRaise, expectedInMin } from '../chance';

const BALLARD = findBridge('ballard');
const NO_WINDOWS = findBridge('spokane-st');

/** A working Wednesday at 11:00, with no change of clocks in the 8 weeks before. */
const NOW = Date.parse('2026-08-26T11:00-07:00');
const ALWAYS = [{ from: 0, to: NOW + 100 * WEEK }];

const sorted = times => times.toSorted((a, b) => a - b);
const weekly = (at, weeks = [1, 2, 3, 4, 5, 6, 7, 8]) =>
  sorted(weeks.map(n => at - n * WEEK));
const past = (upTimes, watched = ALWAYS) => ({
  upTimes: sorted(upTimes),
  watched,
});
const chance = (
  own,
  { bridge = NO_WINDOWS, now = NOW, neighbours = [] } = {}
) => chanceOfRaise(bridge, { own, neighbours }, now);

/** Raises at random times, the same on every run. */
function scattered(count, from, to = NOW - HOUR) {
  return fc.sample(fc.noBias(fc.integer({ min: from, max: to })), {
    numRuns: count,
    seed: count,
  });
}

describe('a regular bridge', () => {
  it('reads 0.9 or more in its slot, on any date and across daylight saving', () => {
    fc.assert(
      fc.property(
        fc.nat(364),
        fc.integer({ min: 12, max: 95 }),
        fc.nat(14),
        (day, slot, late) => {
          const on = weeks =>
            instantAt(
              addDays('2026-01-01', day - 7 * weeks),
              slot * 15,
              NO_WINDOWS.tz
            );
          const upTimes = [1, 2, 3, 4, 5, 6, 7, 8].map(
            weeks => on(weeks) + late * MINUTE
          );
          expect(chance(past(upTimes), { now: on(0) })).toBeGreaterThanOrEqual(
            0.9
          );
        }
      )
    );
  });

  it('reads 0.9 or more in the last slot before a window', () => {
    const now = Date.parse('2026-08-26T15:45-07:00');
    expect(
      chance(past(weekly(now)), { bridge: BALLARD, now })
    ).toBeGreaterThanOrEqual(0.9);
  });

  it('reads next to nothing an hour later and a day later', () => {
    expect(chance(past(weekly(NOW)), { now: NOW + HOUR })).toBeLessThan(0.02);
    expect(chance(past(weekly(NOW)), { now: NOW + DAY })).toBeLessThan(0.02);
  });

  it('is expected at its usual minute, and only when a raise is likely', () => {
    const own = past(weekly(NOW + 20 * MINUTE));
    expect(expectedInMin(NO_WINDOWS, own, 0.99, NOW + 5 * MINUTE)).toBe(15);
    expect(expectedInMin(NO_WINDOWS, own, 0.4, NOW)).toBeNull();
  });
});

describe('an irregular bridge', () => {
  // About one half hour in five has a raise.
  const background = scattered(600, NOW - 8 * WEEK);

  it('has a lucky run steadied towards nearby slots', () => {
    const lucky = chance(
      past([...background, ...weekly(NOW, [1, 2, 3, 4, 5, 6])])
    );
    expect(lucky).toBeGreaterThan(chance(past(background)));
    expect(lucky).toBeLessThan(0.4);
  });

  it('reads higher when its traffic is growing than when it is fading', () => {
    const surge = scattered(400, NOW - 2 * WEEK);
    const growing = chance(past([...background, ...surge]));
    const fading = chance(
      past([...background, ...surge.map(at => at - 6 * WEEK)])
    );
    expect(growing).toBeGreaterThan(1.5 * fading);
  });

  it('learns that it follows its neighbour', () => {
    const own = past(background.map(at => at + 20 * MINUTE));
    const quiet = chance(own, { neighbours: [past(background)] });
    const warned = chance(own, {
      neighbours: [past([...background, NOW - 10 * MINUTE])],
    });
    expect(warned).toBeGreaterThan(3 * quiet);
  });
});

describe('no-raise windows', () => {
  const rushHour = Date.parse('2026-08-26T08:00-07:00');

  it('give zero, whatever happened in earlier weeks', () => {
    expect(
      chance(past(weekly(rushHour)), { bridge: BALLARD, now: rushHour })
    ).toBe(0);
  });

  it('do not dilute the rate of the slot that follows them', () => {
    const now = rushHour + HOUR;
    const allDay = scattered(1000, now - 8 * WEEK, now - 3 * HOUR);
    const hourOf = at => new Date(at - 7 * HOUR).getUTCHours();
    const lawful = allDay.filter(at => ![7, 8].includes(hourOf(at)));
    const ratio =
      chance(past(lawful), { bridge: BALLARD, now }) /
      chance(past(allDay), { now });
    expect(ratio).toBeGreaterThan(0.85);
  });
});

describe('unwatched time', () => {
  it('does not count as time without raises', () => {
    const upTimes = weekly(NOW, [1, 2, 3, 4]);
    expect(
      chance(past(upTimes, [{ from: NOW - 4.5 * WEEK, to: NOW }]))
    ).toBeGreaterThan(0.9);
    expect(chance(past(upTimes))).toBeLessThan(0.5);
  });

  it('gives no number with under three weeks, or from reports alone', () => {
    expect(chance(past([], [{ from: NOW - 20 * DAY, to: NOW }]))).toBeNull();
    expect(chance(past([], [{ from: NOW - 21 * DAY, to: NOW }]))).toBe(0);
    expect(chance(past(weekly(NOW), []))).toBeNull();
  });
});

it('is a probability or nothing, whatever the past', () => {
  const instant = fc
    .tuple(fc.nat(8), fc.nat(200))
    .map(([weeks, minutes]) => NOW - weeks * WEEK - minutes * MINUTE);
  const span = fc
    .tuple(instant, fc.nat(HOUR))
    .map(([from, ms]) => ({ from, to: from + ms }));
  const anyPast = fc
    .tuple(
      fc.array(instant, { size: 'medium' }),
      fc.array(span, { size: 'medium' })
    )
    .map(([upTimes, spans]) => past(upTimes, mergeSpans(spans)));
  fc.assert(
    fc.property(
      fc.constantFrom(...CATALOG),
      anyPast,
      anyPast,
      (bridge, own, neighbour) => {
        const result = chance(own, {
          bridge,
          now: NOW - HOUR,
          neighbours: [neighbour],
        });
        return result === null || (result >= 0 && result <= 1);
      }
    )
  );
});
