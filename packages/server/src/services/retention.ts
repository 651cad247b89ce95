// How long each table keeps its rows. Raises are kept for good.

import { DAY } from '@spanlight/shared';
import { sql } from 'kysely';
import type { Tables } from '../db/tables';
import { SESSION_LAPSES_AFTER } from './accounts/sessions';
import type { Core } from './core';

type Rule = {
  [T in keyof Tables]: [table: T, column: keyof Tables[T], keep: number];
}[keyof Tables];

const RULES: Rule[] = [
  ['used_nonces', 'expires_at', 0],
  ['held_suspensions', 'expires_at', 0],
  ['down_watches', 'expires_at', 0],
  ['moderator_sessions', 'expires_at', 0],
  ['alert_events', 'at', DAY],
  // Their flags and confirmations go with them.
  ['reports', 'created_at', 180 * DAY],
  ['sessions', 'used_at', SESSION_LAPSES_AFTER],
  ['watch_spans', 'to_at', 365 * DAY],
  ['moderation_log', 'at', 730 * DAY],
];

export async function pruneOldRows({ db, clock }: Core): Promise<void> {
  for (const [table, column, keep] of RULES) {
    // A report stays for as long as its strike counts.
    const spared =
      table === 'reports'
        ? sql`strike = 'active' and uid is not null`
        : sql`false`;
    await sql`
      delete from ${sql.table(table)}
      where ${sql.ref(column)} < ${new Date(clock.now() - keep)}
        and (${spared}) is not true
    `.execute(db);
  }
}
