// The store's purchase sheet. It only yields proofs: the server alone decides
// who is Pro.

import type { PurchaseProof } from '@spanlight/shared';

export interface Offer {
  productId: string;
  /** As the store formats it, in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
  /** Null unless this buyer is eligible for the free trial. */
  trialDays: number | null;
}

export interface Receipt extends PurchaseProof {
  transactionId: string;
  /** The account that it was bought for, in lower case. */
  uid: string | null;
  /** False until the app has told the store that our server has it. */
  finished: boolean;
}

export interface BillingService {
  offers(): Promise<Offer[]>;
  /** `pending` awaits someone's approval. Throws if the purchase fails. */
  purchase(
    productId: string,
    uid: string
  ): Promise<Receipt | 'cancelled' | 'pending'>;
  /** Asks the store afresh, which may prompt for the store's password. */
  restore(): Promise<Receipt | null>;
  /** The subscription that the store holds now. Never prompts. */
  entitlement(): Promise<Receipt | null>;
  finish(receipt: Receipt): Promise<void>;
  /** Opens the store's page for changing or cancelling. */
  manage(): Promise<void>;
}
