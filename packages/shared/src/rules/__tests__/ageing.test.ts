import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aged, freshnessOf, HOUR, MINUTE, toIso } from '../..';

const AT = Date.parse('2027-01-11T16:00:00Z');
const status = {
  bridgeId: 'fremont',
  state: 'down',
  fetchedAt: toIso(AT),
  confirmed: true,
  unusuallyLong: true,
  disputedUntil: toIso(AT + MINUTE),
  waitingReport: { state: 'up', expiresAt: toIso(AT + MINUTE) },
};

it.each([
  [10 * MINUTE, 'fresh', 'down'],
  [10 * MINUTE + 1, 'stale', 'down'],
  [HOUR, 'stale', 'down'],
  [HOUR + 1, 'unknown', 'unknown'],
  [-HOUR, 'stale', 'down'],
])('at an age of %i ms is %s', (age, freshness, state) => {
  expect(freshnessOf(status, AT + age)).toBe(freshness);
  expect(aged(status, AT + age).state).toBe(state);
});

it('drops remarks that have run out', () => {
  expect(aged(status, AT)).toEqual(status);
  expect(aged(status, AT + 11 * MINUTE)).toMatchObject({
    unusuallyLong: false,
    disputedUntil: null,
    waitingReport: null,
  });
});

it('gives the same whether or not the server has aged it first', () => {
  fc.assert(
    fc.property(fc.nat(2 * HOUR), fc.nat(2 * HOUR), (first, more) => {
      const later = AT + first + more;
      expect(aged(aged(status, AT + first), later)).toEqual(
        aged(status, later)
      );
    })
  );
});
