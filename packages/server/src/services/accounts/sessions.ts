// Drivers' sessions: random tokens, stored hashed, that lapse after a year of
// disuse.

import { DAY } from '@spanlight/shared';
import { LIMITS } from '../../config/limits';
import type { Db } from '../../db/database';
import { announce } from '../../db/signals';
import type { Core } from '../core';
import { randomToken, tokenHash } from '../secrets';
import { signedOut } from './profile';

export const SESSION_LAPSES_AFTER = 365 * DAY;

export interface Driver {
  uid: string;
  sessionHash: string;
}

export interface Sessions {
  driverOf(token: string): Promise<Driver>;
  /** The session's push tokens go with it. */
  end(driver: Driver): Promise<void>;
}

export async function beginSession(
  tx: Db,
  uid: string,
  now: number
): Promise<string> {
  const longestUnused = tx
    .selectFrom('sessions')
    .select('token_hash')
    .where('uid', '=', uid)
    .orderBy('used_at', 'desc')
    .offset(LIMITS.sessionsPerAccount - 1);
  await tx
    .deleteFrom('sessions')
    .where('token_hash', 'in', longestUnused)
    .execute();

  const token = randomToken();
  await tx
    .insertInto('sessions')
    .values({ token_hash: tokenHash(token), uid, used_at: new Date(now) })
    .execute();
  return token;
}

export function createSessions({ db, clock }: Core): Sessions {
  return {
    async driverOf(token) {
      if (!token) throw signedOut();
      const now = clock.now();
      const sessionHash = tokenHash(token);
      const { uid, used_at } = await db
        .selectFrom('sessions')
        .select(['uid', 'used_at'])
        .where('token_hash', '=', sessionHash)
        .where('used_at', '>', new Date(now - SESSION_LAPSES_AFTER))
        .executeTakeFirstOrThrow(() => signedOut());

      // Noted once a day, so that reads stay reads.
      if (now - used_at.getTime() > DAY) {
        await db
          .updateTable('sessions')
          .set({ used_at: new Date(now) })
          .where('token_hash', '=', sessionHash)
          .execute();
      }
      return { uid, sessionHash };
    },

    async end({ uid, sessionHash }) {
      await db
        .deleteFrom('sessions')
        .where('token_hash', '=', sessionHash)
        .execute();
      await announce(db, 'access', uid);
    },
  };
}
