// Finds the rows of a file of raises, JSON or CSV, with the line of each.

import { parse, type Info } from 'csv-parse/sync';
import { visit } from 'jsonc-parser';

/** The city's columns hold Seattle's wall clock. Ours say their own zone. */
const LAYOUTS = [
  { bridge: 'bridgeid', up: 'upat', down: 'downat', isCity: false },
  ...['entityname', 'entityid'].map(bridge => ({
    bridge,
    up: 'opendatetime',
    down: 'closedatetime',
    isCity: true,
  })),
];

const SEPARATOR = /[,;\t|]/;

export interface Row {
  /** Such as "line 12". */
  place: string;
  /** Null if the row has none of the known layouts. */
  cells: (typeof LAYOUTS)[number] | null;
}

export const EXPECTED_COLUMNS =
  "bridgeId, upAt and downAt, or the city's entityname, opendatetime and closedatetime";

/** "Bridge ID", "bridge_id" and "bridgeId" are one name. */
export function plainName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function toRow(place: string, names: string[], values: unknown[]): Row {
  const cell = (name: string): string =>
    String(values[names.indexOf(name)] ?? '').trim();
  const layout = LAYOUTS.find(
    ({ bridge, up }) => names.includes(bridge) && names.includes(up)
  );
  if (!layout || values.slice(names.length).some(Boolean)) {
    return { place, cells: null };
  }
  const { bridge, up, down, isCity } = layout;
  return {
    place,
    cells: { bridge: cell(bridge), up: cell(up), down: cell(down), isCity },
  };
}

/** The line on which each item of a JSON list begins. */
function linesOfItems(json: string): number[] {
  const lines: number[] = [];
  const note = (line: number, path: () => unknown[]): void => {
    if (path().length === 1) lines.push(line + 1);
  };
  visit(
    json,
    {
      onObjectBegin: (_at, _length, line, _column, path) => note(line, path),
      onArrayBegin: (_at, _length, line, _column, path) => note(line, path),
      onLiteralValue: (_value, _at, _length, line, _column, path) =>
        note(line, path),
      onError(_code, _at, _length, line, column) {
        throw new Error(
          `line ${line + 1}: the JSON is broken or cut short at character ${column + 1}.`
        );
      },
    },
    { disallowComments: true }
  );
  return lines;
}

function jsonRows(text: string): Row[] {
  const lines = linesOfItems(text);
  const items: unknown = JSON.parse(text);
  if (!Array.isArray(items)) {
    throw new Error('line 1: the JSON must be a list of rows.');
  }
  return items.map((item: object | null, index) =>
    toRow(
      `line ${lines[index]} (row ${index + 1})`,
      Object.keys(item ?? {}).map(plainName),
      Object.values(item ?? {})
    )
  );
}

function isHeader(cells: string[]): boolean {
  const names = cells.map(plainName);
  return LAYOUTS.some(({ bridge, up, down }) =>
    [bridge, up, down].every(name => names.includes(name))
  );
}

function csvRows(text: string): Row[] {
  const lines = text.split(/\r*\n|\r/);
  const start = lines.findIndex(line => isHeader(line.split(SEPARATOR)));
  const delimiter = lines[start]?.match(SEPARATOR)?.[0];
  if (!delimiter) {
    throw new Error(
      `line 1: expected UTF-8 text with the columns ${EXPECTED_COLUMNS}.`
    );
  }
  // A title above the header is blanked, so that lines keep their numbers.
  const [header, ...records] = parse(lines.fill('', 0, start).join('\n'), {
    delimiter,
    info: true,
    trim: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: Info }[];
  const names = header?.record.map(plainName) ?? [];
  return records
    .filter(({ record }) => !isHeader(record))
    .map(({ record, info }) => toRow(`line ${info.lines}`, names, record));
}

export function findRows(text: string): Row[] {
  return /^\s*[[{]/.test(text) ? jsonRows(text) : csvRows(text);
}
