// Mail and revocations that must go out even if the first try fails. They are
// stored sealed, because some of them outlive the account that they concern.

import { HOUR, MINUTE, WEEK } from '@spanlight/shared';
import type { Db } from '../../db/database';
import type { Gateways } from '../../gateways';
import type { Mail } from '../../gateways/mail';
import type { Core } from '../core';
import type { Vault } from '../secrets';
import type { Letter } from './letters';

const GIVE_UP_AFTER = WEEK;
const ERRANDS_PER_RUN = 20;

type Errand = { mail: Mail } | { sealedAppleToken: string };

export interface Errands {
  /** Does nothing without an address, or when mail is off. */
  mail(tx: Db, to: string | null, letter: Letter): Promise<void>;
  revokeAppleToken(tx: Db, sealedAppleToken: string): Promise<void>;
  runDue(): Promise<void>;
  backlog(): Promise<number>;
}

export function createErrands(
  { db, clock, log, metrics }: Core,
  { identity, sendMail }: Gateways,
  vault: Vault
): Errands {
  async function store(tx: Db, errand: Errand): Promise<void> {
    await tx
      .insertInto('errands')
      .values({
        sealed: await vault.seal(JSON.stringify(errand)),
        due_at: new Date(clock.now()),
        expires_at: new Date(clock.now() + GIVE_UP_AFTER),
      })
      .execute();
  }

  /** Books the next try first, which also keeps other processes off it. */
  async function claim(id: number, attempts: number): Promise<boolean> {
    const wait = Math.min(2 ** attempts * MINUTE, HOUR);
    const { numUpdatedRows } = await db
      .updateTable('errands')
      .set({ attempts: attempts + 1, due_at: new Date(clock.now() + wait) })
      .where('id', '=', id)
      .where('attempts', '=', attempts)
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  async function attempt(sealed: string): Promise<boolean> {
    try {
      const errand = JSON.parse(await vault.unseal(sealed)) as Errand;
      if ('mail' in errand) await sendMail?.(errand.mail);
      else
        await identity.revokeAppleToken(
          await vault.unseal(errand.sealedAppleToken)
        );
      return true;
    } catch (err) {
      metrics.failures.inc({ part: 'errand' });
      log.warn({ err }, 'A mail or a revocation failed');
      return false;
    }
  }

  return {
    async mail(tx, to, letter) {
      if (to && sendMail) await store(tx, { mail: { to, ...letter } });
    },
    revokeAppleToken: (tx, sealedAppleToken) => store(tx, { sealedAppleToken }),
    async runDue() {
      const now = new Date(clock.now());
      const due = await db
        .selectFrom('errands')
        .selectAll()
        .where('due_at', '<=', now)
        .orderBy('due_at')
        .limit(ERRANDS_PER_RUN)
        .execute();
      await Promise.all(
        due.map(async ({ id, attempts, sealed, expires_at }) => {
          if (!(await claim(id, attempts))) return;
          if ((await attempt(sealed)) || expires_at < now) {
            await db.deleteFrom('errands').where('id', '=', id).execute();
          }
        })
      );
    },
    async backlog() {
      const { count } = await db
        .selectFrom('errands')
        .select(row => row.fn.countAll().as('count'))
        .executeTakeFirstOrThrow();
      return Number(count);
    },
  };
}
