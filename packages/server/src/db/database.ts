// Connections to PostgreSQL, set up to fail fast and recover in an outage.

import { userInfo } from 'node:os';
import { SECOND } from '@spanlight/shared';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

/** The pool, or a transaction on it. */
export type Db = Kysely<Tables>;

// pg reads only $USER, which containers and service managers leave unset.
pg.defaults.user ??= userInfo().username;

export function connectionOptions(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    // Without these, a connection that dies silently holds its work for ever.
    connectionTimeoutMillis: 4 * SECOND,
    query_timeout: 8 * SECOND,
    // Only in this mode does pg drop a connection whose query timed out, and
    // not hand it to the next caller.
    pipeline: true,
    // Frees the row locks of a process that has lost its connection.
    idle_in_transaction_session_timeout: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  };
}

export function openPool(url: string, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({ ...connectionOptions(url), ...options });
  // The query in hand reports a cut connection. Unheard, it ends the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export function openDatabase(url: string, options?: pg.PoolConfig): Db {
  const pool = openPool(url, options);
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** For migrations and imports, which may rightly take long. */
export function openPatientDatabase(url: string): Db {
  return openDatabase(url, {
    query_timeout: undefined,
    idle_in_transaction_session_timeout: undefined,
  });
}

/** Whether an error means "PostgreSQL is out of reach" and not "we are wrong". */
export function isOutage(error: NodeJS.ErrnoException): boolean {
  return (
    /^(08|53|57|ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|E\w+UNREACH)/.test(
      error.code ?? ''
    ) || /Connection terminated|timeout|not queryable/.test(error.message)
  );
}

export function toDate(at: number | string | null): Date | null {
  return at === null ? null : new Date(at);
}
