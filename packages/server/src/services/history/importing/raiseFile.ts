// Turns a file into raises: all of its rows, or an error that names the bad ones.

import { readFile } from 'node:fs/promises';
import { DAY } from '@spanlight/shared';
import { CATALOG } from '../../bridges/catalog';
import type { CatalogBridge } from '../../bridges/catalogEntry';
import type { Raise } from './raises';
import { EXPECTED_COLUMNS, findRows, plainName, type Row } from './rows';
import {
  BadRow,
  evidentDateOrder,
  timeReader,
  type DateOrder,
  type ReadTime,
} from './times';

/** What the operator says about a file that does not say it itself. */
export interface FileHints {
  zone?: 'utc' | 'local';
  dates?: DateOrder;
}

const MAX_PROBLEMS_SHOWN = 10;

/** Where the city's log calls a bridge something else than we do. */
const CITY_NAMES: Record<string, string> = {
  'first-ave-s': '1st Ave South',
  'spokane-st': 'Lower Spokane St',
};

const BY_NAME = new Map(
  CATALOG.flatMap(bridge =>
    [bridge.id, bridge.name, CITY_NAMES[bridge.id] ?? bridge.id].map(
      name => [plainName(name), bridge] as const
    )
  )
);

function bridgeCalled(name: string, isCity: boolean): CatalogBridge {
  if (!name) throw new BadRow('it names no bridge.');
  const bridge =
    BY_NAME.get(plainName(name)) ??
    CATALOG.find(
      ({ region, feedId }) => isCity && region === 'SEA' && feedId === name
    );
  if (!bridge) throw new BadRow(`there is no bridge "${name.slice(0, 60)}".`);
  return bridge;
}

function toRaise(
  { cells }: Row,
  readTime: ReadTime,
  hints: FileHints,
  now: number
): Raise {
  if (!cells) throw new BadRow(`expected the fields ${EXPECTED_COLUMNS}.`);
  const { id, tz } = bridgeCalled(cells.bridge, cells.isCity);
  const zone = cells.isCity || hints.zone === 'local' ? tz : hints.zone;
  const starts = readTime(cells.up, zone);
  const ends = cells.down ? readTime(cells.down, zone) : [null];

  // On the night that the clocks go back, the shortest reading is the true one.
  const length = ({ upAt, downAt }: Raise): number => (downAt ?? upAt) - upAt;
  const [raise] = starts
    .flatMap(upAt => ends.map(downAt => ({ bridgeId: id, upAt, downAt })))
    .filter(reading => length(reading) >= 0)
    .sort((a, b) => length(a) - length(b));

  if (!raise) throw new BadRow(`it ends ("${cells.down}") before it begins.`);
  if (raise.upAt + length(raise) > now) {
    throw new BadRow(`"${cells.down || cells.up}" is in the future.`);
  }
  // A mistyped end would swallow every raise before it.
  if (length(raise) > DAY) {
    throw new BadRow(
      `it lasts over a day. Correct its end ("${cells.down}") or leave it empty.`
    );
  }
  return raise;
}

/** One raise for each row, in the file's order. */
export function parseRaises(
  text: string,
  now: number,
  hints: FileHints = {}
): Raise[] {
  const rows = findRows(text);
  if (rows.length === 0) throw new Error('The file holds no raises.');
  const readTime = timeReader(
    hints.dates ?? evidentDateOrder(rows.map(row => row.cells?.up ?? ''))
  );

  const raises: Raise[] = [];
  const problems: string[] = [];
  for (const row of rows) {
    try {
      raises.push(toRaise(row, readTime, hints, now));
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      problems.push(`${row.place}: ${error.message}`);
    }
  }
  if (problems.length === 0) return raises;

  const others = problems.splice(MAX_PROBLEMS_SHOWN).length;
  if (others > 0) problems.push(`... and ${others} more.`);
  throw new Error(problems.join('\n'));
}

export async function readRaiseFile(
  path: string,
  now: number,
  hints: FileHints
): Promise<Raise[]> {
  return parseRaises(
    new TextDecoder().decode(await readFile(path)),
    now,
    hints
  );
}
