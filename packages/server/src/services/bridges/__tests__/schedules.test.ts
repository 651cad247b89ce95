import {
  inNoRaiseWindow,
  MINUTE,
  otherCrossings,
  restateRule,
  scheduleStanding,
} from '@spanlight/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CATALOG } from '../catalog';
import { findBridge } from '../findBridge';
// Model-labelled instants: edges, holidays, seasons and daylight saving.
import cases from './windowCases.json';

it.each(cases)(
  '$bridgeId, $why',
  ({ bridgeId, at, inNoRaiseWindow: inside }) => {
    expect(inNoRaiseWindow(findBridge(bridgeId), Date.parse(at))).toBe(inside);
  }
);

it.each([
  ['fremont', '2027-01-12T08:10-08:00', 'noRaise', '2027-01-12T09:00-08:00'],
  ['brickell', '2027-01-12T14:10-05:00', 'scheduled', '2027-01-12T14:30-05:00'],
  // A window wins over a scheduled opening.
  ['brickell', '2027-01-12T12:02-05:00', 'scheduled', '2027-01-12T13:00-05:00'],
  // The window ends at 9:55, but the timetable holds until 10.
  ['63rd-st', '2027-01-12T09:00-05:00', 'noRaise', '2027-01-12T10:00-05:00'],
  [
    'hallandale-beach-blvd',
    '2027-03-14T01:50-05:00',
    'scheduled',
    '2027-03-14T03:15-04:00',
  ],
])('%s at %s stands as %s', (id, at, kind, until) => {
  expect(scheduleStanding(findBridge(id), Date.parse(at))).toEqual({
    kind,
    until: Date.parse(until),
    holiday: null,
  });
});

it.each([
  ['2027-11-25T08:00-05:00', 'Thanksgiving Day'],
  ['2027-12-31T08:00-05:00', "New Year's Day"],
])('names the holiday on %s', (at, holiday) => {
  expect(scheduleStanding(findBridge('brickell'), Date.parse(at))).toEqual({
    kind: 'onRequest',
    holiday,
  });
});

it('never names an opening that is past, or inside a window', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...CATALOG),
      fc.noBias(fc.nat(525_600)),
      (bridge, minutes) => {
        const at = Date.UTC(2027, 0) + minutes * MINUTE;
        const { until = at } = scheduleStanding(bridge, at);
        expect(until).toBeGreaterThanOrEqual(at);
        expect(inNoRaiseWindow(bridge, until)).toBe(false);
      }
    ),
    { numRuns: 1000 }
  );
});

it('restates a rule in full, in both languages', () => {
  const brickell = findBridge('brickell');
  expect(restateRule(brickell, 'en')).toContain(
    'Weekdays, 7:35 AM to 9:00 AM, except federal holidays: the bridge need not open.'
  );
  expect(restateRule(brickell, 'en')).toContain('only at :00 and :30');
  expect(restateRule(brickell, 'es')).toContain('remolcadores');
});

it('finds other crossings on the same water within 5 km', () => {
  const others = id =>
    otherCrossings(findBridge(id), CATALOG).map(({ bridge }) => bridge.id);
  expect(others('ballard')).toEqual(['fremont', 'university']);
  expect(others('63rd-st')).toEqual([]);
});
