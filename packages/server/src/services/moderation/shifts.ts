// Moderators sign in with a mailed code: random, stored hashed, good once, for
// a few minutes and a few tries.

import { randomInt } from 'node:crypto';
import { HOUR, MINUTE, Refusal } from '@spanlight/shared';
import { CODE_DIGITS } from '@spanlight/shared/moderation';
import { sql } from 'kysely';
import type { SendMail } from '../../gateways/mail';
import { signedOut } from '../accounts/profile';
import type { Core } from '../core';
import { codeLetter } from '../outbox/letters';
import { randomToken, tokenHash, type Vault } from '../secrets';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 10;
const SHIFT_LASTS = 12 * HOUR;

export interface Shift {
  moderator: string;
  sessionHash: string;
}

export interface Shifts {
  /** Returns at once for any address, so the reply gives nothing away. */
  requestCode(email: string): void;
  begin(email: string, code: string): Promise<{ token: string }>;
  shiftOf(token: string): Promise<Shift>;
  end(shift: Shift): Promise<void>;
}

export function createShifts(
  { db, clock, log }: Core,
  sendMail: SendMail | null,
  vault: Vault
): Shifts {
  async function mailCode(email: string): Promise<void> {
    const now = clock.now();
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
      CODE_DIGITS,
      '0'
    );
    const sameHour = sql<boolean>`codes_counted_from > ${new Date(now - HOUR)}`;
    const sentThisHour = sql<number>`case when ${sameHour} then codes_sent else 0 end`;
    const moderator = await db
      .updateTable('moderators')
      .set({
        code_hash: vault.keyedHash(email, code),
        code_expires_at: new Date(now + CODE_MINUTES * MINUTE),
        code_tries: 0,
        codes_sent: sql`${sentThisHour} + 1`,
        codes_counted_from: sql`case when ${sameHour}
          then codes_counted_from else ${new Date(now)} end`,
      })
      .where('email', '=', email)
      .where(sentThisHour, '<', CODES_PER_HOUR)
      .returning('language')
      .executeTakeFirst();
    if (!moderator) return;
    const letter = codeLetter(moderator.language, code, CODE_MINUTES);
    await sendMail?.({ to: email, ...letter });
  }

  return {
    requestCode(email) {
      if (!sendMail) throw new Refusal('unavailable', 'Mail is not set up.');
      mailCode(email).catch((err: unknown) =>
        log.error({ err }, "A moderator's code could not be sent")
      );
    },

    async begin(email, code) {
      // One statement counts the try and spends the code, so racing is no use.
      const attempt = await db
        .updateTable('moderators')
        .set({
          code_tries: sql`code_tries + 1`,
          code_hash: sql`nullif(code_hash, ${vault.keyedHash(email, code)})`,
        })
        .where('email', '=', email)
        .where('code_hash', 'is not', null)
        .where('code_tries', '<', TRIES_PER_CODE)
        .where('code_expires_at', '>', new Date(clock.now()))
        .returning('code_hash')
        .executeTakeFirst();
      if (attempt?.code_hash !== null) {
        throw new Refusal('invalid_code', 'That code is wrong or has expired.');
      }

      const token = randomToken();
      await db
        .insertInto('moderator_sessions')
        .values({
          token_hash: tokenHash(token),
          email,
          expires_at: new Date(clock.now() + SHIFT_LASTS),
        })
        .execute();
      return { token };
    },

    shiftOf: token =>
      db
        .selectFrom('moderator_sessions')
        .select(['email as moderator', 'token_hash as sessionHash'])
        .where('token_hash', '=', tokenHash(token))
        .where('expires_at', '>', new Date(clock.now()))
        .executeTakeFirstOrThrow(() => signedOut()),

    async end({ sessionHash }) {
      await db
        .deleteFrom('moderator_sessions')
        .where('token_hash', '=', sessionHash)
        .execute();
    },
  };
}
