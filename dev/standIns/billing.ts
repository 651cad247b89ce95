// Stands in for the store's purchase sheet: the simulator signs real proofs.

import type {
  BillingService,
  Receipt,
} from '../../packages/mobile/src/platform/billing';
import { askSimulator } from './askSimulator';
import { FIXED_USER } from './signIn';

type Checkout = Receipt | { outcome: 'cancelled' | 'failed' };

/** `buyer` names the store account that this phone is signed in to. */
export function createSimulatedBilling(
  simUrl: string,
  buyer: () => string = () => FIXED_USER
): BillingService {
  const receipt = (): Promise<Receipt | null> =>
    askSimulator(`${simUrl}/store/receipt?buyer=${buyer()}`);

  return {
    offers: () => askSimulator(`${simUrl}/store/offers?buyer=${buyer()}`),
    async purchase(productId, uid) {
      const checkout = await askSimulator<Checkout>(`${simUrl}/purchase`, {
        productId,
        uid,
        buyer: buyer(),
      });
      if (!('outcome' in checkout)) return checkout;
      if (checkout.outcome === 'cancelled') return 'cancelled';
      throw new Error('The simulated purchase failed');
    },
    restore: receipt,
    entitlement: receipt,
    finish: () => askSimulator(`${simUrl}/store/finish`, { buyer: buyer() }),
    manage: () => Promise.reject(new Error('The simulated store has no page')),
  };
}
