// What the simulated stores have sold, and to whom. A subscription changes only
// when told to: left alone, it runs out and does not renew.

import { randomInt, randomUUID } from 'node:crypto';
import { DAY, Refusal, type Clock, type Store } from '@spanlight/shared';

export const APP_ID = 'app.spanlight';
export const TRIAL_DAYS = 14;
const GRACE_DAYS = 16;

export const PRODUCTS = {
  'app.spanlight.pro.monthly': { price: '$2.99', period: 'month', days: 30 },
  'app.spanlight.pro.yearly': { price: '$24.99', period: 'year', days: 365 },
} as const;
export type ProductId = keyof typeof PRODUCTS;

/** `grace` is a renewal whose payment failed and is being retried. */
export const CHANGES = [
  'renew',
  'cancel',
  'grace',
  'expire',
  'refund',
] as const;
export type Change = (typeof CHANGES)[number];
export type StoreEvent = Change | 'purchase';

export interface Order {
  uid: string;
  /** The store account. */
  buyer: string;
  store: Store;
  productId: ProductId;
}

interface Period {
  transactionId: string;
  periodStart: number;
  expiresAt: number;
  trial: boolean;
  renews: boolean;
  graceUntil: number | undefined;
  refundedAt: number | undefined;
}

export interface Subscription extends Order, Period {
  boughtAt: number;
  /** Apple keeps this through upgrades and lapses. */
  originalTransactionId: string;
  /** Google gives each purchase a new one, and links it to a running one. */
  purchaseToken: string;
  linkedPurchaseToken: string | undefined;
  /** By the app. */
  finished: boolean;
  /** By the server, to Google Play. */
  acknowledged: boolean;
}

export interface Ledger {
  buy(order: Order): Subscription;
  change(subscription: Subscription, change: Change): void;
  /** The newest subscription with this value. */
  find(
    field: 'buyer' | 'uid' | 'purchaseToken',
    value: string
  ): Subscription | undefined;
  /** By store account, or else by the account that it was bought for. */
  require(buyerOrUid: string): Subscription;
  running(buyer: string): Subscription | undefined;
}

export function accessEnd(period: Period): number {
  return period.refundedAt ?? period.graceUntil ?? period.expiresAt;
}

export function createLedger(clock: Clock): Ledger {
  const sold: Subscription[] = [];

  const find: Ledger['find'] = (field, value) =>
    sold.findLast(subscription => subscription[field] === value);

  function running(buyer: string): Subscription | undefined {
    const latest = find('buyer', buyer);
    return latest && accessEnd(latest) > clock.now() ? latest : undefined;
  }

  function newPeriod(from: number, days: number, trial: boolean): Period {
    return {
      // Random, since the server's database outlives this ledger.
      transactionId: String(2e15 + randomInt(1e14)),
      periodStart: clock.now(),
      expiresAt: from + days * DAY,
      trial,
      renews: true,
      graceUntil: undefined,
      refundedAt: undefined,
    };
  }

  function effectOf(change: Change, held: Subscription): Partial<Period> {
    const now = clock.now();
    const expiresAt = Math.min(held.expiresAt, now);
    switch (change) {
      case 'renew': {
        const from = Math.max(now, held.refundedAt ?? held.expiresAt);
        return newPeriod(from, PRODUCTS[held.productId].days, false);
      }
      case 'cancel':
        return { renews: false };
      case 'grace':
        return { expiresAt, renews: true, graceUntil: now + GRACE_DAYS * DAY };
      case 'expire':
        return { expiresAt, renews: false, graceUntil: undefined };
      case 'refund':
        return { refundedAt: now, renews: false };
    }
  }

  return {
    find,
    running,
    buy(order) {
      const previous = find('buyer', order.buyer);
      const inStore = previous?.store === order.store ? previous : undefined;
      const current = inStore && running(order.buyer);
      // A store charges nobody twice for what they already have.
      if (current?.productId === order.productId) return current;

      const days = previous ? PRODUCTS[order.productId].days : TRIAL_DAYS;
      const period = newPeriod(clock.now(), days, !previous);
      const subscription = {
        ...order,
        ...period,
        boughtAt: period.periodStart,
        originalTransactionId:
          inStore?.originalTransactionId ?? period.transactionId,
        purchaseToken: randomUUID(),
        linkedPurchaseToken: current?.purchaseToken,
        finished: false,
        acknowledged: false,
      };
      sold.push(subscription);
      return subscription;
    },
    change(subscription, change) {
      Object.assign(subscription, effectOf(change, subscription));
    },
    require(buyerOrUid) {
      const found = find('buyer', buyerOrUid) ?? find('uid', buyerOrUid);
      if (found) return found;
      throw new Refusal(
        'not_found',
        'This buyer has bought nothing since the simulator started.'
      );
    },
  };
}
