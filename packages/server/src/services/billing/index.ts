// The Pro subscription. Only a store's own word makes someone Pro.

import {
  DAY,
  Refusal,
  toIsoOrNull,
  type Entitlement,
  type PurchaseProof,
  type Store,
} from '@spanlight/shared';
import { sql } from 'kysely';
import type { StoreGateways } from '../../gateways/stores';
import type { Purchase, StoreGateway } from '../../gateways/stores/store';
import type { Core } from '../core';
import { isPro } from './isPro';
import { recordPurchase } from './subscriptionRows';

/** A refund must be remembered until the longest proof has run out by itself. */
const KEEP_ENDED_FOR = 2 * 365 * DAY;
const RETRIES_PER_UPKEEP = 50;

export interface Billing {
  entitlementOf(uid: string): Promise<Entitlement>;
  requirePro(uid: string): Promise<void>;
  redeem(uid: string, proof: PurchaseProof): Promise<Entitlement>;
  receiveNotice(
    store: Store,
    body: unknown,
    bearerToken: string
  ): Promise<void>;
  /** Retries acknowledgements, and forgets subscriptions that ended long ago. */
  upkeep(): Promise<void>;
}

export function createBilling(
  { db, clock, log, metrics }: Core,
  stores: StoreGateways
): Billing {
  function noteFailure(err: unknown): void {
    metrics.failures.inc({ part: 'store' });
    log.warn({ err }, 'A call to a store failed');
  }

  async function ask<Answer>(
    store: Store,
    question: (gateway: StoreGateway) => Promise<Answer>
  ): Promise<Answer> {
    const gateway = stores[store];
    if (!gateway) throw new Refusal('unavailable', 'This store is not set up.');
    try {
      return await question(gateway);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      noteFailure(error);
      throw new Refusal('unavailable', 'The store could not be reached.');
    }
  }

  async function accept(
    purchase: Purchase,
    claimant: string | null
  ): Promise<void> {
    const { store, id, acknowledge } = purchase;
    await db
      .transaction()
      .execute(tx => recordPurchase(tx, purchase, claimant, clock.now()));
    if (!acknowledge) return;
    try {
      await acknowledge();
    } catch (error) {
      // The buyer has Pro all the same, and upkeep has three days to try again.
      return noteFailure(error);
    }
    await db
      .updateTable('subscriptions')
      .set({ unacknowledged: false })
      .where(row => row.and({ store, id }))
      .execute();
  }

  async function entitlementOf(uid: string): Promise<Entitlement> {
    const longest = await db
      .selectFrom('subscriptions')
      .select(['store', 'trial', 'expires_at'])
      .select(isPro(sql.val(uid), clock.now()).as('pro'))
      .where('uid', '=', uid)
      .orderBy('expires_at', 'desc')
      .limit(1)
      .executeTakeFirst();
    return {
      uid,
      pro: longest?.pro ?? false,
      trial: longest ? longest.pro && longest.trial : false,
      expiresAt: toIsoOrNull(longest?.expires_at ?? null),
      store: longest?.store ?? null,
    };
  }

  async function retryAcknowledgements(): Promise<void> {
    const waiting = await db
      .selectFrom('subscriptions')
      .select(['store', 'id'])
      .where('unacknowledged', '=', true)
      .where('expires_at', '>', new Date(clock.now()))
      .orderBy('stated_at')
      .limit(RETRIES_PER_UPKEEP)
      .execute();
    // Read afresh: an acknowledgement whose reply was lost has still counted.
    for (const { store, id } of waiting) {
      await stores[store]
        ?.readProof(id)
        .then(purchase => accept(purchase, null), noteFailure);
    }
  }

  return {
    entitlementOf,
    async requirePro(uid) {
      const { pro } = await entitlementOf(uid);
      if (!pro) throw new Refusal('pro_required', 'This needs Spanlight Pro.');
    },
    async redeem(uid, { store, proof }) {
      await accept(await ask(store, gateway => gateway.readProof(proof)), uid);
      return entitlementOf(uid);
    },
    async receiveNotice(store, body, bearerToken) {
      const purchase = await ask(store, gateway =>
        gateway.readNotice(body, bearerToken)
      );
      if (purchase) await accept(purchase, null);
    },
    async upkeep() {
      await retryAcknowledgements();
      await db
        .deleteFrom('subscriptions')
        .where('expires_at', '<', new Date(clock.now() - KEEP_ENDED_FOR))
        .execute();
    },
  };
}
