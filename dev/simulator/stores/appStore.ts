// The App Store: signed transactions, and version 2 server notifications.

import { randomUUID, X509Certificate } from 'node:crypto';
import type { Clock } from '@spanlight/shared';
import type { StoreAuthorities } from '../../../packages/server/src/gateways/stores';
import { createAppleChain } from './appleChain';
import { APP_ID, type StoreEvent, type Subscription } from './ledger';
import type { Claims, Storefront } from './storefront';

const environment = 'Sandbox';

const NOTICE_TYPES: Record<StoreEvent, [type: string, subtype?: string]> = {
  purchase: ['SUBSCRIBED', 'INITIAL_BUY'],
  renew: ['DID_RENEW'],
  cancel: ['DID_CHANGE_RENEWAL_STATUS', 'AUTO_RENEW_DISABLED'],
  grace: ['DID_FAIL_TO_RENEW', 'GRACE_PERIOD'],
  expire: ['EXPIRED', 'VOLUNTARY'],
  refund: ['REFUND'],
};

interface AppStore extends Storefront {
  authorities: StoreAuthorities['apple'];
}

function transactionOf(subscription: Subscription): Claims {
  const { periodStart, boughtAt, trial } = subscription;
  return {
    transactionId: subscription.transactionId,
    originalTransactionId: subscription.originalTransactionId,
    bundleId: APP_ID,
    productId: subscription.productId,
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    transactionReason: periodStart === boughtAt ? 'PURCHASE' : 'RENEWAL',
    purchaseDate: periodStart,
    expiresDate: subscription.expiresAt,
    revocationDate: subscription.refundedAt,
    appAccountToken: subscription.uid,
    environment,
    ...(trial && { offerType: 1, offerDiscountType: 'FREE_TRIAL' }),
  };
}

function renewalOf(subscription: Subscription): Claims {
  return {
    originalTransactionId: subscription.originalTransactionId,
    productId: subscription.productId,
    autoRenewStatus: Number(subscription.renews),
    gracePeriodExpiresDate: subscription.graceUntil,
    environment,
  };
}

export async function simulateAppStore(clock: Clock): Promise<AppStore> {
  const chain = await createAppleChain();
  let lastSignedDate = 0;

  function sign(claims: Claims): Promise<string> {
    // Events can be a millisecond apart here, and must still have an order.
    lastSignedDate = Math.max(lastSignedDate + 1, clock.now());
    return chain.sign({ signedDate: lastSignedDate, ...claims });
  }

  const proofOf: Storefront['proofOf'] = (subscription, claims) =>
    sign({ ...transactionOf(subscription), ...claims });

  return {
    settings: { APPLE_ROOT_CERTIFICATE: chain.rootPem },
    authorities: {
      rootFingerprint: new X509Certificate(chain.rootPem).fingerprint256,
    },
    proofOf,
    async noticeOf(subscription, event, claims) {
      const [notificationType, subtype] = NOTICE_TYPES[event];
      const signedPayload = await sign({
        notificationType,
        subtype,
        notificationUUID: randomUUID(),
        version: '2.0',
        data: {
          bundleId: APP_ID,
          environment,
          signedTransactionInfo: await proofOf(subscription, claims),
          signedRenewalInfo: await sign(renewalOf(subscription)),
        },
      });
      return { body: { signedPayload } };
    },
  };
}
