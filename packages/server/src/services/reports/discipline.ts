// Strikes and suspensions, and taking them back.

import { WEEK, type Clock, type SuspensionReason } from '@spanlight/shared';
import { sql } from 'kysely';
import { toDate, type Db } from '../../db/database';
import { readUser, whileAhead } from '../accounts/profile';
import type { Errands } from '../outbox/errands';
import { suspensionLetter } from '../outbox/letters';

const STRIKES_TO_SUSPEND = 3;
const SUSPENSION_LASTS = WEEK;

export interface Discipline {
  strike(tx: Db, uid: string, reportId: string): Promise<void>;
  /** Also lifts a running suspension that the strike helped to bring. */
  voidStrike(tx: Db, reportId: string): Promise<void>;
  suspend(tx: Db, uid: string, reason: SuspensionReason): Promise<void>;
  reinstate(tx: Db, uid: string): Promise<void>;
}

/** The count on the account always follows from the reports. */
async function recount(tx: Db, uid: string): Promise<number> {
  const active = tx
    .selectFrom('reports')
    .select(row => row.fn.countAll<number>().as('strikes'))
    .where('uid', '=', uid)
    .where('strike', '=', 'active');
  const { report_strikes } = await tx
    .updateTable('users')
    .set({ report_strikes: active })
    .where('uid', '=', uid)
    .returning('report_strikes')
    .executeTakeFirstOrThrow();
  return report_strikes;
}

async function reinstate(tx: Db, uid: string): Promise<void> {
  await tx
    .updateTable('users')
    .set({ suspended_until: null, suspension_reason: null })
    .where('uid', '=', uid)
    .execute();
}

/**
 * Lifts the suspension that ends at `until` if too few strikes are left for it.
 * Once the account is deleted, that end is all that tells which one it is.
 */
async function liftIfUnearned(
  tx: Db,
  uid: string | null,
  until: Date
): Promise<void> {
  const served = sql`uid is not distinct from ${uid}
    and strike = 'served' and strike_served_until = ${until}`;
  const { rows } = await sql`select id from reports where ${served}`.execute(
    tx
  );
  if (rows.length >= STRIKES_TO_SUSPEND) return;

  await sql`
    with held as (
      delete from held_suspensions
      where reason = 'strikes' and expires_at = ${until} and ${uid === null}
    ), lifted as (
      update users set suspended_until = null, suspension_reason = null
      where suspension_reason = 'strikes' and suspended_until = ${until}
        and uid = coalesce(${uid}, uid)
      returning uid
    )
    update reports set strike = 'active', strike_served_until = null
    where ${served} and uid in (select uid from lifted)
  `.execute(tx);
}

export function createDiscipline(clock: Clock, errands: Errands): Discipline {
  async function suspend(
    tx: Db,
    uid: string,
    reason: SuspensionReason
  ): Promise<void> {
    const until = new Date(clock.now() + SUSPENSION_LASTS);
    const { email, language } = await tx
      .updateTable('users')
      .set({ suspended_until: until, suspension_reason: reason })
      .where('uid', '=', uid)
      .returning(['email', 'language'])
      .executeTakeFirstOrThrow();
    await tx
      .updateTable('reports')
      .set({ strike: 'served', strike_served_until: until })
      .where('uid', '=', uid)
      .where('strike', '=', 'active')
      .execute();
    await recount(tx, uid);
    await errands.mail(tx, email, suspensionLetter(language, reason, until));
  }

  return {
    suspend,
    reinstate,

    async strike(tx, uid, reportId) {
      const user = await readUser(tx, uid, { lock: true });
      // One that lands during a suspension is served by that suspension.
      const until = toDate(whileAhead(user.suspended_until, clock.now()));
      await tx
        .updateTable('reports')
        .set({
          strike: until ? 'served' : 'active',
          strike_served_until: until,
        })
        .where('id', '=', reportId)
        .execute();
      if ((await recount(tx, uid)) >= STRIKES_TO_SUSPEND) {
        await suspend(tx, uid, 'strikes');
      }
    },

    async voidStrike(tx, reportId) {
      const { uid, strike_served_until: until } = await tx
        .updateTable('reports')
        .set({ strike: 'void' })
        .where('id', '=', reportId)
        .returning(['uid', 'strike_served_until'])
        .executeTakeFirstOrThrow();
      if (until && until.getTime() > clock.now())
        await liftIfUnearned(tx, uid, until);
      if (uid) await recount(tx, uid);
    },
  };
}
