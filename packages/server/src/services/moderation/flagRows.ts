// A flag with its evidence: the report, what the feed said, and the reporter's
// record. Nothing here says who the reporter is.

import { toIso } from '@spanlight/shared';
import {
  moderationActionSchema,
  type Flag,
  type FlagPage,
  type FlagView,
} from '@spanlight/shared/moderation';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { whileAhead } from '../accounts/profile';
import { findBridge } from '../bridges/findBridge';
import type { Vault } from '../secrets';

export interface FlagRow extends Selectable<Tables['reports']> {
  flag_id: number;
  reason: Flag['reason'];
  closed_at: Date | null;
  report_strikes: number;
  suspended_until: Date | null;
  record: { reports: number; confirmed: number; rejected: number };
}

const FLAGGED = sql`
  flags join reports on reports.id = flags.report_id
  left join users on users.uid = reports.uid`;

export function inView(view: FlagView, now: number): RawBuilder<boolean> {
  return {
    open: sql<boolean>`closed_at is null`,
    closed: sql<boolean>`closed_at is not null`,
    suspended: sql<boolean>`suspended_until > ${new Date(now)}`,
  }[view];
}

export async function readFlagRows(
  db: Db,
  condition: RawBuilder<unknown>,
  limit: number
): Promise<FlagRow[]> {
  const { rows } = await sql<FlagRow>`
    select reports.*, flags.id as flag_id, reason, closed_at, report_strikes,
      suspended_until,
      (select json_build_object(
         'reports', count(*),
         'confirmed', count(*) filter (where status = 'confirmed'),
         'rejected', count(*) filter (where status = 'rejected'))
       from reports theirs where theirs.uid = reports.uid) as record
    from ${FLAGGED} where ${condition}
    order by flags.id desc limit ${limit}
  `.execute(db);
  return rows;
}

export function countFlags(db: Db, now: number): Promise<FlagPage['counts']> {
  const count = (view: FlagView): RawBuilder<number> =>
    sql`(select count(*)::int from flags where ${inView(view, now)})`;
  const suspended = sql<number>`(select count(distinct users.uid)::int
    from ${FLAGGED} where ${inView('suspended', now)})`;
  return db
    .selectNoFrom([
      count('open').as('open'),
      suspended.as('suspended'),
      count('closed').as('closed'),
    ])
    .executeTakeFirstOrThrow();
}

export function toFlag(row: FlagRow, vault: Vault, now: number): Flag {
  const { name, tz } = findBridge(row.bridge_id);
  const suspendedUntil = whileAhead(row.suspended_until, now);
  const applies = {
    dismiss: !row.closed_at,
    void_report: !row.voided,
    void_strike: row.strike === 'active' || row.strike === 'served',
    suspend: row.uid && !suspendedUntil,
    reinstate: suspendedUntil,
  };
  return {
    id: row.flag_id,
    reason: row.reason,
    bridgeName: name,
    tz,
    report: {
      state: row.state,
      status: row.status,
      createdAt: toIso(row.created_at),
      voided: row.voided,
      feedState: row.feed_state,
      strike: row.strike,
    },
    reporter: row.uid
      ? {
          alias: vault.keyedHash('alias', row.uid).slice(0, 6).toUpperCase(),
          ...row.record,
          strikes: row.report_strikes,
          suspendedUntil,
        }
      : null,
    actions: moderationActionSchema.options.filter(action => applies[action]),
  };
}
