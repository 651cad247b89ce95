// The App Store's subscriptions, through StoreKit 2.

import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type StoreOffer = {
  productId: string;
  price: string;
  period: 'month' | 'year';
  trialDays?: number;
};

export type StoreTransaction = {
  transactionId: string;
  /** Apple's signed transaction, as a JWS. */
  proof: string;
  uid?: string;
  finished: boolean;
};

/** With no transaction and nothing pending, the buyer cancelled. */
type PurchaseOutcome = {
  transaction?: StoreTransaction;
  pending: boolean;
};

export interface Spec extends TurboModule {
  offers(productIds: string[]): Promise<StoreOffer[]>;
  purchase(productId: string, uid: string): Promise<PurchaseOutcome>;
  /** Fetches the buyer's transactions afresh, which may prompt. */
  sync(): Promise<void>;
  entitlements(productIds: string[]): Promise<StoreTransaction[]>;
  finish(transactionId: string): Promise<void>;
  manage(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SubscriptionsIOS');
