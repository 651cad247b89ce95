// Which entries of a log are one raise, and what time the log vouches for.

import { DAY, HOUR, MINUTE, SECOND, WEEK } from '@spanlight/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compareRaises, toBridgeLogs } from '../importing/raises';

const raise = (upAt, length = 5 * MINUTE, bridgeId = 'ballard') => ({
  bridgeId,
  upAt,
  downAt: length === null ? null : upAt + length,
});
const every = (step, count, from = 0, bridgeId?) =>
  Array.from({ length: count }, (_, index) =>
    raise(from + index * step, 0, bridgeId)
  );
const joined = entries => toBridgeLogs(entries)[0].raises;
const asStored = raises =>
  raises.map((r, id) => ({ ...r, id, isTimed: r.downAt !== null }));

const anyEntries = fc.array(
  fc
    .tuple(fc.nat(100), fc.option(fc.nat(12)))
    .map(([at, length]) =>
      raise(at * 30 * SECOND, length === null ? null : length * 30 * SECOND)
    ),
  { minLength: 1, size: 'medium' }
);

describe('joining', () => {
  it('joins raises less than 60 s apart, and no others', () => {
    expect(joined([raise(0), raise(6 * MINUTE - 1)])).toEqual([
      raise(0, 11 * MINUTE - 1),
    ]);
    expect(joined([raise(0), raise(6 * MINUTE)])).toHaveLength(2);
  });

  it('leaves the end unknown if the last flap has none', () => {
    expect(joined([raise(0), raise(5.5 * MINUTE, null)])).toEqual([
      raise(0, null),
    ]);
  });

  it('ignores the order of rows and their repeats', () => {
    fc.assert(
      fc.property(anyEntries, entries => {
        expect(toBridgeLogs([...entries.toReversed(), ...entries])).toEqual(
          toBridgeLogs(entries)
        );
      })
    );
  });
});

describe('the time that a log covers', () => {
  it('leaves out an outage', () => {
    const [log] = toBridgeLogs([
      ...every(HOUR, 25),
      ...every(HOUR, 25, 3 * DAY),
    ]);
    expect(log.watched).toEqual([
      { from: 0, to: DAY },
      { from: 3 * DAY, to: 4 * DAY },
    ]);
  });

  it('does not take the quiet of a weekly bridge for an outage', () => {
    expect(toBridgeLogs(every(WEEK, 8))[0].watched).toEqual([
      { from: 0, to: 7 * WEEK },
    ]);
  });

  it('covers a quiet bridge while others of its region rise', () => {
    const [, quiet, faraway] = toBridgeLogs([
      ...every(HOUR, 97),
      raise(DAY, 0, 'montlake'),
      raise(DAY, 0, 'brickell'),
    ]);
    expect(quiet.watched).toEqual([{ from: DAY, to: 4 * DAY }]);
    expect(faraway.watched).toEqual([{ from: DAY, to: DAY }]);
  });
});

describe('comparing with history', () => {
  it('finds nothing new in a log that was stored before', () => {
    fc.assert(
      fc.property(anyEntries, anyEntries, (first, second) => {
        const added = compareRaises(
          joined(second),
          asStored(joined(first))
        ).unknown;
        const all = [...joined(first), ...added].sort(
          (a, b) => a.upAt - b.upAt
        );
        expect(compareRaises(joined(second), asStored(all)).unknown).toEqual(
          []
        );
        expect(joined(all)).toEqual(all);
      })
    );
  });

  it('knows a raise that the feed showed late, and supplies its missed end', () => {
    const live = asStored([raise(90 * SECOND, null)]);
    expect(compareRaises([raise(0), raise(8 * MINUTE)], live)).toEqual({
      unknown: [raise(8 * MINUTE)],
      completions: new Map([[0, raise(0)]]),
    });
  });
});
