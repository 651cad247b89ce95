// The caller's entitlement, and the stores' notices.

import { endpoints } from '@spanlight/shared';
import type { Billing } from '../services/billing';
import type { Serve } from './serve';

export function billingRoutes(
  serve: Serve,
  { billing }: { billing: Billing }
): void {
  serve(endpoints.readEntitlement, ({ uid }) => billing.entitlementOf(uid));
  serve(endpoints.redeemPurchase, ({ uid, body }) => billing.redeem(uid, body));
  serve(endpoints.receiveStoreNotice, ({ params, body, token }) =>
    billing.receiveNotice(params.store, body, token)
  );
}
