// The moderators' queue of flags, their actions, and the log of those.

import { Refusal, toIso } from '@spanlight/shared';
import type {
  Flag,
  FlagPage,
  FlagView,
  LogPage,
  ModerationAction,
} from '@spanlight/shared/moderation';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { findBridge } from '../bridges/findBridge';
import type { Core } from '../core';
import type { Reports } from '../reports';
import type { Discipline } from '../reports/discipline';
import type { Vault } from '../secrets';
import {
  countFlags,
  inView,
  readFlagRows,
  toFlag,
  type FlagRow,
} from './flagRows';

const PAGE_SIZE = 20;
const AFTER_ANY_ID = 2 ** 31 - 1;

export interface Desk {
  flags(view: FlagView, before?: number): Promise<FlagPage>;
  act(
    moderator: string,
    flagId: number,
    action: ModerationAction
  ): Promise<Flag>;
  log(before?: number): Promise<LogPage>;
}

/** Takes one row more than a page, which shows whether another follows. */
function toPage<T extends { id: number }>(
  rows: T[]
): { items: T[]; next: number | null } {
  const items = rows.slice(0, PAGE_SIZE);
  return {
    items,
    next: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null,
  };
}

async function readFlagRow(tx: Db, id: number): Promise<FlagRow> {
  const [row] = await readFlagRows(tx, sql`flags.id = ${id}`, 1);
  if (!row) throw new Refusal('not_found', 'There is no flag with that id.');
  return row;
}

interface Needs {
  reports: Reports;
  discipline: Discipline;
  vault: Vault;
}

export function createDesk(
  { db, clock }: Core,
  { reports, discipline, vault }: Needs
): Desk {
  async function carryOut(
    tx: Db,
    row: FlagRow,
    action: ModerationAction
  ): Promise<void> {
    const { id, uid, bridge_id: bridgeId } = row;
    if (action === 'void_report') await reports.void(tx, { id, bridgeId });
    if (action === 'void_strike') await discipline.voidStrike(tx, id);
    if (action === 'suspend' && uid)
      await discipline.suspend(tx, uid, 'moderator');
    if (action === 'reinstate' && uid) await discipline.reinstate(tx, uid);
    if (action === 'dismiss') {
      await tx
        .updateTable('flags')
        .set({ closed_at: new Date(clock.now()) })
        .where('id', '=', row.flag_id)
        .execute();
    }
  }

  return {
    async flags(view, before = AFTER_ANY_ID) {
      const now = clock.now();
      const condition = sql`${inView(view, now)} and flags.id < ${before}`;
      const rows = await readFlagRows(db, condition, PAGE_SIZE + 1);
      return {
        counts: await countFlags(db, now),
        ...toPage(rows.map(row => toFlag(row, vault, now))),
      };
    },

    act: (moderator, flagId, action) =>
      db.transaction().execute(async tx => {
        const now = clock.now();
        await sql`select from flags where id = ${flagId} for update`.execute(
          tx
        );
        const row = await readFlagRow(tx, flagId);
        if (!toFlag(row, vault, now).actions.includes(action)) {
          throw new Refusal(
            'already_done',
            'That no longer applies to this flag.'
          );
        }
        await carryOut(tx, row, action);
        await tx
          .insertInto('moderation_log')
          .values({
            at: new Date(now),
            moderator,
            action,
            flag_id: flagId,
            bridge_id: row.bridge_id,
          })
          .execute();
        return toFlag(await readFlagRow(tx, flagId), vault, now);
      }),

    async log(before = AFTER_ANY_ID) {
      const rows = await db
        .selectFrom('moderation_log')
        .selectAll()
        .where('id', '<', before)
        .orderBy('id', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute();
      return toPage(
        rows.map(
          ({ id, at, moderator, action, flag_id: flagId, bridge_id }) => {
            const { name: bridgeName, tz } = findBridge(bridge_id);
            return {
              id,
              at: toIso(at),
              moderator,
              action,
              flagId,
              bridgeName,
              tz,
            };
          }
        )
      );
    },
  };
}
