// Joining and leaving. An account is a provider and its subject, never an
// e-mail address.

import { DAY, Refusal, type Session, type SignIn } from '@spanlight/shared';
import type { Db } from '../../db/database';
import { announce } from '../../db/signals';
import type { IdentityGateway } from '../../gateways/identity';
import type { Core } from '../core';
import type { Errands } from '../outbox/errands';
import { deletionLetter } from '../outbox/letters';
import type { Vault } from '../secrets';
import { signedOut, toUser, whileAhead, type UserRow } from './profile';
import { beginSession } from './sessions';

export interface Membership {
  signIn(request: SignIn): Promise<Session>;
  deleteAccount(uid: string): Promise<void>;
}

interface Needs {
  identity: IdentityGateway;
  errands: Errands;
  vault: Vault;
}

export function createMembership(
  { db, clock, log }: Core,
  { identity, errands, vault }: Needs
): Membership {
  /** By its signed nonce: the same token can be spelled in several ways. */
  async function spend(
    tx: Db,
    nonceHash: string,
    expiresAt: number
  ): Promise<void> {
    await tx
      .insertInto('used_nonces')
      .values({ nonce_hash: nonceHash, expires_at: new Date(expiresAt + DAY) })
      .onConflict(conflict => conflict.doNothing())
      .returning('nonce_hash')
      .executeTakeFirstOrThrow(
        () => new Refusal('invalid_token', 'That ID token was used before.')
      );
  }

  /** Kept for revoking on deletion. Failing to get it must not bar the door. */
  async function sealedAppleToken(
    request: SignIn,
    clientId: string
  ): Promise<string | undefined> {
    if (request.provider !== 'apple' || !request.authorizationCode) return;
    try {
      const token = await identity.exchangeAppleCode(
        request.authorizationCode,
        clientId
      );
      return await vault.seal(token);
    } catch (err) {
      log.warn({ err }, "Apple's refresh token could not be had");
    }
  }

  /** Deleting an account must not be a way out of a suspension. */
  async function holdSuspension(tx: Db, user: UserRow): Promise<void> {
    const until = whileAhead(user.suspended_until, clock.now());
    if (!until || !user.suspension_reason) return;
    await tx
      .insertInto('held_suspensions')
      .values({
        identity_hash: vault.keyedHash(user.provider, user.subject),
        reason: user.suspension_reason,
        expires_at: new Date(until),
      })
      .execute();
  }

  return {
    async signIn(request) {
      const { provider, nonce } = request;
      const { subject, email, expiresAt, clientId } =
        await identity.verify(request);
      const latest = {
        subject,
        email: email ?? undefined,
        sealed_apple_token: await sealedAppleToken(request, clientId),
      };

      return db.transaction().execute(async tx => {
        const now = clock.now();
        await spend(tx, vault.keyedHash(provider, subject, nonce), expiresAt);
        const held = await tx
          .deleteFrom('held_suspensions')
          .where('identity_hash', '=', vault.keyedHash(provider, subject))
          .returningAll()
          .executeTakeFirst();
        const user = await tx
          .insertInto('users')
          .values({
            ...latest,
            provider,
            language: request.language,
            view_mode: request.viewMode,
            suspended_until: held?.expires_at,
            suspension_reason: held?.reason,
            created_at: new Date(now),
          })
          .onConflict(conflict =>
            conflict.columns(['provider', 'subject']).doUpdateSet(latest)
          )
          .returningAll()
          .executeTakeFirstOrThrow();
        const token = await beginSession(tx, user.uid, now);
        return { token, user: toUser(user, now) };
      });
    },

    deleteAccount: uid =>
      db.transaction().execute(async tx => {
        // The foreign keys remove or anonymise everything else.
        const user = await tx
          .deleteFrom('users')
          .where('uid', '=', uid)
          .returningAll()
          .executeTakeFirstOrThrow(() => signedOut());
        await holdSuspension(tx, user);
        await errands.mail(tx, user.email, deletionLetter(user.language));
        if (user.sealed_apple_token) {
          await errands.revokeAppleToken(tx, user.sealed_apple_token);
        }
        await announce(tx, 'access', uid);
      }),
  };
}
