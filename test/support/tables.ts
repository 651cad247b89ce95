// Looks through a whole database, the job queue's tables included.

import { sql } from 'kysely';

/** Each table's rows as text, by table name. */
export async function dumpTables(db) {
  const { rows: tables } = await sql`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname in ('public', 'bullmq')`.execute(db);
  const dump = {};
  for (const { name } of tables) {
    const { rows } =
      await sql`select t::text from ${sql.table(name)} t order by 1`.execute(
        db
      );
    dump[name] = rows.map(({ t }) => t).join('\n');
  }
  return dump;
}

export async function tablesHolding(db, ...secrets) {
  return Object.entries(await dumpTables(db))
    .filter(([, text]) => secrets.some(secret => text.includes(secret)))
    .map(([name]) => name);
}
