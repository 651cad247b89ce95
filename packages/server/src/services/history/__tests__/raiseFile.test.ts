// Reading files of raises, as the city, spreadsheets and people write them.

import { MINUTE, moment, toIso } from '@spanlight/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseRaises } from '../importing/raiseFile';

const NOW = Date.parse('2027-01-11T16:00:00Z');
const HEADER = 'bridgeId,upAt,downAt';
const UP = '2017-10-25T16:52:00Z';
const DOWN = '2017-10-25T16:59:00Z';
const ROW = `ballard,${UP},${DOWN}`;
const RAISE = {
  bridgeId: 'ballard',
  upAt: Date.parse(UP),
  downAt: Date.parse(DOWN),
};

const read = (text, hints?) => parseRaises(text, NOW, hints);

function readCity(opendatetime, closedatetime, entityname = 'Ballard') {
  const [raise] = read(
    JSON.stringify([{ entityname, opendatetime, closedatetime }])
  );
  return [
    raise.bridgeId,
    toIso(raise.upAt),
    raise.downAt && (raise.downAt - raise.upAt) / MINUTE,
  ];
}

describe('a CSV', () => {
  it.each([
    ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['semicolons', `sep=;\n${HEADER}\n${ROW}`.replaceAll(',', ';')],
    [
      'tabs and an empty first column',
      `,${HEADER}\n,${ROW}`.replaceAll(',', '\t'),
    ],
    [
      'quotes and spaces',
      `"Bridge ID", "Up At", "Down At"\n" BALLARD ", "${UP}", "${DOWN}"`,
    ],
    [
      'a title and empty rows',
      `"Raises, 2017",,\n\n${HEADER}\n,,\n${ROW}\n  \n`,
    ],
    [
      'other columns',
      `note,down_at,bridge_id,up_at\n"a, b",${DOWN},Ballard Bridge,${UP}`,
    ],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
  ])('reads the same with %s', (_, text) => {
    expect(read(text)).toEqual([RAISE]);
  });

  it.each([
    ['2017-10-25 09:52:00-07:00', {}],
    ['2017-10-25T22:22+0530', {}],
    ['2017/10/25 16:52 UTC', {}],
    ['10/25/2017 4:52:00 PM', { zone: 'utc' }],
    ['10/25/17 9:52', { zone: 'local' }],
    ['25.10.2017 16:52', { zone: 'utc' }],
    ['"Oct 25, 2017 09:52 am"', { zone: 'local' }],
  ])('reads the time %s', (stamp, hints) => {
    expect(read(`${HEADER}\nballard,${stamp},`, hints)).toEqual([
      { ...RAISE, downAt: null },
    ]);
  });

  it('settles day and month from another row or from the operator', () => {
    const text = `${HEADER}\nballard,01/02/2018 00:00Z,`;
    expect(read(`${text}\nballard,13/02/2018 00:00Z,`)[0].upAt).toBe(
      Date.parse('2018-02-01')
    );
    expect(read(text, { dates: 'mdy' })[0].upAt).toBe(Date.parse('2018-01-02'));
  });

  it.each([
    [`tower,${UP},`, 'no bridge "tower"'],
    [`,${UP},`, 'names no bridge'],
    ['ballard,43033.7,', '"43033.7" is not a date and time'],
    [`ballard,${UP},soon`, '"soon" is not a date and time'],
    ['ballard,2018-02-30T10:00Z,', 'not a usable date'],
    ['ballard,2017-10-25 16:52,', '--zone'],
    ['ballard,01/02/2018 10:00Z,', '--dates'],
    [`ballard,${DOWN},${UP}`, 'before it begins'],
    [`ballard,${UP},2018-10-25T16:59:00Z`, 'over a day'],
    ['ballard,2071-10-25T16:52:00Z,', 'in the future'],
    [`${ROW},more`, 'expected the fields'],
  ])('names the line and the cause of %s', (row, cause) => {
    const text = `Raises\n${HEADER}\n${ROW}\n\n${row}\n${ROW}`;
    expect(() => read(text)).toThrow(new RegExp(`^line 5: .*${cause}`));
  });

  it('says what it expected of a file with no raises', () => {
    expect(() => read('')).toThrow('bridgeId, upAt and downAt');
    expect(() => read(`bridgeId,upAt\nballard,${UP}`)).toThrow(
      'bridgeId, upAt and downAt'
    );
    expect(() => read(HEADER)).toThrow('holds no raises');
  });

  it('lists ten bad rows and counts the rest', () => {
    expect(() => read(HEADER + '\ntower,,'.repeat(25))).toThrow(
      /line 11: .*\n\.\.\. and 15 more/
    );
  });

  it('reads any stamp as a real instant, or names its line', () => {
    const damaged = fc
      .tuple(fc.nat(UP.length), fc.nat(3), fc.string({ maxLength: 3 }))
      .map(([at, cut, typed]) => UP.slice(0, at) + typed + UP.slice(at + cut));
    const outcome = stamp => {
      try {
        return toIso(read(`${HEADER}\nballard,${stamp},`)[0].upAt);
      } catch (error) {
        return error.message;
      }
    };
    fc.assert(
      fc.property(damaged, stamp => /^\d{4}-.*Z$|line 2/.test(outcome(stamp)))
    );
  });
});

describe("the city's log", () => {
  it.each([
    ['summer', '2026-09-24T22:26', '2026-09-24T22:31', '2026-09-25T05:26'],
    ['winter', '2026-12-01T08:00', '2026-12-01T08:05', '2026-12-01T16:00'],
    [
      'the jump forward',
      '2026-03-08T01:58',
      '2026-03-08T03:03',
      '2026-03-08T09:58',
    ],
    [
      'the fall back',
      '2026-11-01T01:58',
      '2026-11-01T01:03',
      '2026-11-01T08:58',
    ],
    [
      'the repeated hour',
      '2026-11-01T01:58',
      '2026-11-01T02:03',
      '2026-11-01T09:58',
    ],
  ])("is on Seattle's clock in %s", (_, open, close, utc) => {
    expect(readCity(`${open}:00.000`, `${close}:00.000`)).toEqual([
      'ballard',
      `${utc}:00.000Z`,
      5,
    ]);
  });

  it.each([
    ['1st Ave South', 'first-ave-s'],
    ['Lower Spokane St', 'spokane-st'],
    ['South Park', 'south-park'],
  ])('knows %s, also with no end', (name, id) => {
    expect(readCity('2026-12-01T08:00', undefined, name)).toEqual([
      id,
      expect.any(String),
      null,
    ]);
  });

  it("falls back on the city's id where there is no name", () => {
    const [raise] = read(
      '[{"entityid":"6","opendatetime":"2026-12-01T08:00:00.000"}]'
    );
    expect(raise.bridgeId).toBe('spokane-st');
  });

  it('names the line of a bad row and of broken JSON', () => {
    const good =
      '{"entityname":"Ballard",\n"opendatetime":"2026-12-01T08:00:00.000"}';
    expect(() => read(`[${good},\nnull]`)).toThrow(
      'line 3 (row 2): expected the fields'
    );
    expect(() => read(`[${good},\n{"entityna`)).toThrow(
      'line 3: the JSON is broken'
    );
    expect(() => read('{"error":true}')).toThrow('must be a list');
    expect(() => readCity('2026-03-08T02:30', null)).toThrow(
      'daylight saving skips'
    );
  });

  it('gives back the wall clock and the length of any raise', () => {
    const nearChanges = fc
      .tuple(
        fc.constantFrom('2026-03-08T10:00Z', '2026-11-01T09:00Z'),
        fc.integer({ min: -200, max: 200 })
      )
      .map(([change, minutes]) => Date.parse(change) + minutes * MINUTE);
    const wall = at =>
      moment.tz(at, 'America/Los_Angeles').format('YYYY-MM-DDTHH:mm:ss.SSS');
    fc.assert(
      fc.property(nearChanges, fc.nat(59), (upAt, minutes) => {
        const [, start, length] = readCity(
          wall(upAt),
          wall(upAt + minutes * MINUTE)
        );
        expect([wall(start), length]).toEqual([wall(upAt), minutes]);
      })
    );
  });
});
