// What each simulated store makes of a subscription in the ledger.

import type { StoreEvent, Subscription } from './ledger';

/** Claims that replace the store's own, to make something that it never would. */
export type Claims = Record<string, unknown>;

export interface Notice {
  body: Record<string, unknown>;
  bearerToken?: string;
}

export interface Storefront {
  settings: Record<string, string>;
  /** `claims` go into Apple's transaction. */
  proofOf(subscription: Subscription, claims?: Claims): Promise<string>;
  /** `claims` go into Apple's transaction, or into Google's bearer token. */
  noticeOf(
    subscription: Subscription,
    event: StoreEvent,
    claims?: Claims
  ): Promise<Notice>;
}
