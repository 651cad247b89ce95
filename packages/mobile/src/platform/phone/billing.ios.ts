// Pro from the App Store, through our StoreKit module.

import { keys } from '../../config/keys';
import type { BillingService, Receipt } from '../billing';
import Subscriptions, {
  type StoreTransaction,
} from '../specs/NativeSubscriptionsIOS';

function toReceipt(transaction: StoreTransaction): Receipt {
  return { ...transaction, store: 'apple', uid: transaction.uid ?? null };
}

async function entitlement(): Promise<Receipt | null> {
  const [held] = await Subscriptions.entitlements(keys.PRO_PRODUCT_IDS);
  return held ? toReceipt(held) : null;
}

export const billing: BillingService = {
  async offers() {
    const offers = await Subscriptions.offers(keys.PRO_PRODUCT_IDS);
    return offers.map(offer => ({
      ...offer,
      trialDays: offer.trialDays ?? null,
    }));
  },
  async purchase(productId, uid) {
    const { transaction, pending } = await Subscriptions.purchase(
      productId,
      uid
    );
    if (transaction) return toReceipt(transaction);
    return pending ? 'pending' : 'cancelled';
  },
  async restore() {
    await Subscriptions.sync();
    return entitlement();
  },
  entitlement,
  finish: receipt => Subscriptions.finish(receipt.transactionId),
  manage: () => Subscriptions.manage(),
};
