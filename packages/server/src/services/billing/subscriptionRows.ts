// Writes what a store said into the subscription's row, under that row's lock.

import type { Selectable } from 'kysely';
import type { Db } from '../../db/database';
import { announce } from '../../db/signals';
import type { BillingTables } from '../../db/tables/billing';
import type { Purchase } from '../../gateways/stores/store';
import { afterHearing, type Subscription } from './subscriptionRules';

type Columns = Omit<
  Selectable<BillingTables['subscriptions']>,
  'store' | 'id' | 'unacknowledged'
>;

function toColumns({ uid, standing }: Subscription): Columns {
  return {
    uid,
    expires_at: new Date(standing.expiresAt),
    trial: standing.trial,
    replaced: standing.replaced,
    period_start: new Date(standing.periodStart),
    conclusive: standing.conclusive,
    stated_at: new Date(standing.statedAt),
  };
}

function toSubscription(row: Columns): Subscription {
  return {
    uid: row.uid,
    standing: {
      expiresAt: row.expires_at.getTime(),
      trial: row.trial,
      replaced: row.replaced,
      periodStart: row.period_start.getTime(),
      conclusive: row.conclusive,
      statedAt: row.stated_at.getTime(),
    },
  };
}

/** Null if the account is gone. Otherwise it stays until we commit. */
async function pinAccount(tx: Db, uid: string | null): Promise<string | null> {
  if (uid === null) return null;
  const user = await tx
    .selectFrom('users')
    .select('uid')
    .where('uid', '=', uid)
    .forKeyShare()
    .executeTakeFirst();
  return user?.uid ?? null;
}

async function holderOfReplaced(
  tx: Db,
  { store, replaces }: Purchase
): Promise<string | null> {
  if (replaces === null) return null;
  const replaced = await tx
    .selectFrom('subscriptions')
    .select('uid')
    .where(row => row.and({ store, id: replaces }))
    .executeTakeFirst();
  return replaced?.uid ?? null;
}

/** What a purchase implies about the one whose place it takes. */
function endOf(id: string, { store, standing }: Purchase): Purchase {
  return {
    store,
    id,
    standing: { ...standing, replaced: true, expiresAt: standing.statedAt },
    boughtFor: null,
    replaces: null,
    acknowledge: null,
  };
}

/** `claimant` is the account that handed in a proof, and null for a notice. */
export async function recordPurchase(
  tx: Db,
  purchase: Purchase,
  claimant: string | null,
  now: number
): Promise<void> {
  const { store, id, standing, replaces } = purchase;
  const unacknowledged = purchase.acknowledge !== null;
  const uid = await pinAccount(
    tx,
    claimant ?? (await holderOfReplaced(tx, purchase)) ?? purchase.boughtFor
  );

  // Creates the row at first sight. Either way it comes back locked.
  const held = await tx
    .insertInto('subscriptions')
    .values({ store, id, unacknowledged, ...toColumns({ uid, standing }) })
    .onConflict(conflict =>
      conflict.columns(['store', 'id']).doUpdateSet({ unacknowledged })
    )
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(toSubscription);
  const next = afterHearing(held, standing, claimant && uid, now);
  await tx
    .updateTable('subscriptions')
    .set(toColumns(next))
    .where(row => row.and({ store, id }))
    .execute();
  if (held.uid) await announce(tx, 'access', held.uid);

  if (replaces) await recordPurchase(tx, endOf(replaces, purchase), null, now);
}
