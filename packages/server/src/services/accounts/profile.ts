// An account's own record, and the changes that its owner may make to it.

import {
  DAY,
  Refusal,
  toIso,
  toIsoOrNull,
  type AccountChange,
  type User,
} from '@spanlight/shared';
import type { Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { Core } from '../core';

export type UserRow = Selectable<Tables['users']>;

const LONGEST_PAUSE = 366 * DAY;

export function signedOut(): Refusal {
  return new Refusal('unauthorized', 'Sign in to do this.');
}

/** A deadline as it is told: null once it has passed. */
export function whileAhead(deadline: Date | null, now: number): string | null {
  return deadline && deadline.getTime() > now ? toIso(deadline) : null;
}

export function toUser(row: UserRow, now: number): User {
  const suspendedUntil = whileAhead(row.suspended_until, now);
  return {
    uid: row.uid,
    provider: row.provider,
    language: row.language,
    viewMode: row.view_mode,
    ageConfirmed: row.age_confirmed === true,
    underAge: row.age_confirmed === false,
    rulesAcceptedAt: toIsoOrNull(row.rules_accepted_at),
    reportStrikes: row.report_strikes,
    suspendedUntil,
    suspensionReason: suspendedUntil ? row.suspension_reason : null,
    alertsPausedUntil: whileAhead(row.alerts_paused_until, now),
    createdAt: toIso(row.created_at),
  };
}

/** With `lock`, one account's concurrent requests take turns. */
export function readUser(
  db: Db,
  uid: string,
  { lock }: { lock: boolean }
): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('uid', '=', uid)
    .$if(lock, query => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => signedOut());
}

function pauseEnd(until: string | null, now: number): Date | null {
  const end = until === null ? now : Date.parse(until);
  if (end > now + LONGEST_PAUSE) {
    throw new Refusal('invalid_request', 'A pause can last a year at most.');
  }
  return end > now ? new Date(end) : null;
}

export interface Profiles {
  read(uid: string): Promise<User>;
  change(uid: string, change: AccountChange): Promise<User>;
}

export function createProfiles({ db, clock }: Core): Profiles {
  return {
    read: async uid =>
      toUser(await readUser(db, uid, { lock: false }), clock.now()),

    change: (uid, change) =>
      db.transaction().execute(async tx => {
        const now = clock.now();
        const user = await readUser(tx, uid, { lock: true });
        if (user.age_confirmed === false && change.ageConfirmed) {
          throw new Refusal('under_age', 'That answer cannot be changed.');
        }
        const changed = await tx
          .updateTable('users')
          .set({
            language: change.language ?? user.language,
            view_mode: change.viewMode,
            age_confirmed: change.ageConfirmed,
            rules_accepted_at: change.rulesAccepted && new Date(now),
            ...(change.alertsPausedUntil !== undefined && {
              alerts_paused_until: pauseEnd(change.alertsPausedUntil, now),
            }),
          })
          .where('uid', '=', uid)
          .returningAll()
          .executeTakeFirstOrThrow();
        return toUser(changed, now);
      }),
  };
}
