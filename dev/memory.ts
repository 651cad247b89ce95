// What the simulation remembers across restarts, in the dev database.

import { randomBytes } from 'node:crypto';
import { openPool } from '../packages/server/src/db/database';
import type { Holds } from './simulator/spans';

interface Remembered {
  secretKey: string;
  clockOffset: number;
  holds: Holds;
}

interface Memory extends Remembered {
  /** True the first time that this database is used. */
  isNew: boolean;
  save(change: Partial<Remembered>): Promise<void>;
  close(): Promise<void>;
}

export async function openMemory(
  url: string,
  clockOffset: number
): Promise<Memory> {
  const pool = openPool(url, { max: 1 });
  await pool.query(`
    create schema if not exists simulation;
    create table if not exists simulation.memory (remembered jsonb not null)`);

  const {
    rows: [row],
  } = await pool.query<{ remembered: Remembered }>('table simulation.memory');
  const first = {
    secretKey: randomBytes(32).toString('hex'),
    clockOffset,
    holds: {},
  };
  if (!row)
    await pool.query('insert into simulation.memory values ($1)', [first]);

  return {
    ...(row?.remembered ?? first),
    isNew: !row,
    async save(change) {
      await pool.query(
        'update simulation.memory set remembered = remembered || $1',
        [change]
      );
    },
    close: () => pool.end(),
  };
}
