// Brings the database up to date. Both migrators take a lock, so any number of
// processes can start at once.

import { runMigrations } from 'bullmq';
import { Migrator, sql, type Migration } from 'kysely';
import { openPatientDatabase, openPool } from './database';
import status from './migrations/001-status';
import accounts from './migrations/002-accounts';
import alerts from './migrations/003-alerts';
import reports from './migrations/004-reports';
import billing from './migrations/005-billing';
import vessels from './migrations/006-vessels';

function script(statements: string): Migration {
  return { up: async db => void (await sql.raw(statements).execute(db)) };
}

const MIGRATIONS = {
  '001-status': script(status),
  '002-accounts': script(accounts),
  '003-alerts': script(alerts),
  '004-reports': script(reports),
  '005-billing': script(billing),
  '006-vessels': script(vessels),
};

async function migrateOwnTables(url: string): Promise<void> {
  const db = openPatientDatabase(url);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  }).migrateToLatest();
  await db.destroy();
  if (error) throw error;
}

async function migrateQueueTables(url: string): Promise<void> {
  const pool = openPool(url, { query_timeout: undefined });
  const client = await pool.connect();
  try {
    await runMigrations(client);
  } finally {
    client.release();
    await pool.end();
  }
}

export async function migrate(url: string): Promise<void> {
  await migrateOwnTables(url);
  await migrateQueueTables(url);
}
