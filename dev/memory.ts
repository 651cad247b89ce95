// What the simulation remembers across restarts, in the dev database.

import { randomBytes } from 'node:crypto';
import { openPool } from '../packages/server/src/db/database';

export interface Memory {
  /** True the first time that this database is used. */
  isNew: boolean;
  secretKey: string;
  clockOffset: number;
  saveClockOffset(offset: number): Promise<void>;
  close(): Promise<void>;
}

export async function openMemory(
  url: string,
  firstOffset: number
): Promise<Memory> {
  const pool = openPool(url, { max: 1 });
  await pool.query(`
    create schema if not exists simulation;
    create table if not exists simulation.memory
      ("secretKey" text not null, "clockOffset" float8 not null)`);

  const { rows } = await pool.query<Pick<Memory, 'secretKey' | 'clockOffset'>>(
    'select * from simulation.memory'
  );
  const isNew = rows.length === 0;
  const {
    secretKey = randomBytes(32).toString('hex'),
    clockOffset = firstOffset,
  } = rows[0] ?? {};
  if (isNew) {
    await pool.query('insert into simulation.memory values ($1, $2)', [
      secretKey,
      clockOffset,
    ]);
  }

  return {
    isNew,
    secretKey,
    clockOffset,
    async saveClockOffset(offset) {
      await pool.query('update simulation.memory set "clockOffset" = $1', [
        offset,
      ]);
    },
    close: () => pool.end(),
  };
}
