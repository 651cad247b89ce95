// Gives a duty to one process at a time, through an advisory lock. PostgreSQL
// frees the lock when its holder's connection ends, and another takes over.

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@spanlight/shared';
import { sql } from 'kysely';
import { openDatabase, type Db } from './database';

const TRY_EVERY = SECOND;

interface Duty {
  name: string;
  signal: AbortSignal;
  /**
   * `held` is the lock's own connection, so a process that has lost the lock
   * cannot write through it. Left idle for 10 s, it counts as dead.
   */
  perform(held: Db): Promise<void>;
  onFailure(error: unknown): void;
}

/** Ends early, and quietly, when the signal is aborted. */
export async function pause(ms: number, signal: AbortSignal): Promise<void> {
  await sleep(ms, undefined, { signal }).catch(() => {});
}

async function serveTerm(connection: Db, duty: Duty): Promise<void> {
  await sql`set idle_session_timeout = '10s'`.execute(connection);
  while (!duty.signal.aborted) {
    const { rows } = await sql<{ won: boolean }>`
      select pg_try_advisory_lock(hashtext(${duty.name})) as won
    `.execute(connection);
    if (rows[0]?.won) return duty.perform(connection);
    await pause(TRY_EVERY, duty.signal);
  }
}

/** Stands for the duty again after every failure, until the signal is aborted. */
export async function holdSolely(url: string, duty: Duty): Promise<void> {
  while (!duty.signal.aborted) {
    const db = openDatabase(url, { max: 1 });
    await db
      .connection()
      .execute(connection => serveTerm(connection, duty))
      .catch((error: unknown) => duty.onFailure(error));
    await db.destroy();
    await pause(TRY_EVERY, duty.signal);
  }
}
