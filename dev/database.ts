// Makes and drops the databases of `dev`, `test` and `bench`, on the server
// that DATABASE_URL names. No other database there is touched.

import { randomBytes } from 'node:crypto';
import { config } from 'dotenv';
import pg from 'pg';
import { connectionOptions } from '../packages/server/src/db/database';

config({ quiet: true });

const SERVER_URL = process.env.DATABASE_URL || 'postgres://localhost/postgres';
const EXAMPLE = 'DATABASE_URL=postgres://user:password@localhost:5432/postgres';

interface OwnDatabase {
  url: string;
  drop(): Promise<void>;
}

function whatToDo(
  { code, message }: NodeJS.ErrnoException,
  client: pg.Client
): string {
  const { user, host, port, database } = client;
  if (code === '28P01' || /password/i.test(message)) {
    return `PostgreSQL wants the right password for "${user}". Set ${EXAMPLE}`;
  }
  if (code === '28000') {
    return `PostgreSQL does not accept the role "${user}". Run "createuser --createdb ${user}" as its administrator, or set ${EXAMPLE}`;
  }
  if (code === '42501') {
    return `The role "${user}" may not create databases. Run 'ALTER ROLE "${user}" CREATEDB' as PostgreSQL's administrator.`;
  }
  if (code === '3D000') {
    return `PostgreSQL has no database "${database}". End DATABASE_URL with one that exists, such as /postgres.`;
  }
  return `PostgreSQL at ${host}:${port} did not answer (${message || code}). Start it, or set ${EXAMPLE}`;
}

async function administer(
  statement: string,
  values?: string[]
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    ...connectionOptions(SERVER_URL),
    query_timeout: undefined,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw new Error(whatToDo(error as Error, client));
  } finally {
    await client.end();
  }
}

/** Opens the database of this name, creating it if it is missing. */
export async function ownDatabase(name: string): Promise<OwnDatabase> {
  const quoted = pg.escapeIdentifier(name);
  const found = await administer('select from pg_database where datname = $1', [
    name,
  ]);
  if (!found.rowCount) await administer(`create database ${quoted}`);

  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    async drop() {
      // Not `with (force)`: an ordinary role may not end an autovacuum worker.
      await administer(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = $1 and usename = current_user`,
        [name]
      );
      await administer(`drop database if exists ${quoted}`);
    },
  };
}

export function scratchDatabase(): Promise<OwnDatabase> {
  return ownDatabase(`spanlight_scratch_${randomBytes(6).toString('hex')}`);
}
