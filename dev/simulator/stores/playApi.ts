// The Google Play Developer API's two calls that the server makes.

import { DAY, toIso } from '@spanlight/shared';
import type { RequestHandler, Response } from 'express';
import { simulateGoogleAccount } from '../googleAccount';
import type { SimContext } from '../part';
import { accessEnd, APP_ID, type Ledger, type Subscription } from './ledger';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASES = '/play/androidpublisher/v3/applications/:app/purchases';
const ACKNOWLEDGE_WITHIN = 3 * DAY;

type Call = 'read' | 'acknowledge';

export interface PlayApi {
  url: string;
  keyFile: string;
  /** Answers that call with this HTTP status until it is given null. */
  fail: (call: Call, status: number | null) => void;
}

/** Play refunds a purchase that is not acknowledged in time. */
function expiryOf(subscription: Subscription, now: number): number {
  const deadline = subscription.boughtAt + ACKNOWLEDGE_WITHIN;
  const isOverdue = !subscription.acknowledged && now >= deadline;
  return Math.min(accessEnd(subscription), isOverdue ? deadline : Infinity);
}

function stateOf(subscription: Subscription, now: number): string {
  if (expiryOf(subscription, now) <= now) return 'EXPIRED';
  if (!subscription.renews) return 'CANCELED';
  return subscription.graceUntil ? 'IN_GRACE_PERIOD' : 'ACTIVE';
}

function resourceOf(subscription: Subscription, now: number): object {
  const { acknowledged, uid, trial } = subscription;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    regionCode: 'US',
    startTime: toIso(subscription.boughtAt),
    subscriptionState: `SUBSCRIPTION_STATE_${stateOf(subscription, now)}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: subscription.linkedPurchaseToken,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: uid },
    lineItems: [
      {
        productId: subscription.productId,
        expiryTime: toIso(expiryOf(subscription, now)),
        autoRenewingPlan: { autoRenewEnabled: subscription.renews },
        offerPhase: trial ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
  };
}

function refuse(reply: Response, code: number, message: string): void {
  reply.status(code).json({ error: { code, message } });
}

export async function simulatePlayApi(
  context: SimContext,
  ledger: Ledger
): Promise<PlayApi> {
  const { clock, router, url } = context;
  const account = await simulateGoogleAccount(context, 'play', SCOPE);
  const faults = new Map<Call, number | null>();

  function strictly(
    call: Call,
    answer: (subscription: Subscription, reply: Response) => void
  ): RequestHandler<{ app: string; token: string; productId?: string }> {
    return ({ headers, params: { app, token, productId } }, reply) => {
      const fault = faults.get(call);
      if (fault) return refuse(reply, fault, 'A simulated fault.');
      if (!account.accepts(headers.authorization)) {
        return refuse(reply, 401, 'The access token is not valid.');
      }
      if (app !== APP_ID) return refuse(reply, 404, 'No such application.');
      const subscription = ledger.find('purchaseToken', token);
      if (subscription?.store !== 'google') {
        return refuse(reply, 400, 'No such purchase token.');
      }
      if (productId && productId !== subscription.productId) {
        return refuse(reply, 400, 'The token is for another product.');
      }
      answer(subscription, reply);
    };
  }

  router.get(
    `${PURCHASES}/subscriptionsv2/tokens/:token`,
    strictly('read', (subscription, reply) => {
      reply.json(resourceOf(subscription, clock.now()));
    })
  );
  router.post(
    `${PURCHASES}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    strictly('acknowledge', (subscription, reply) => {
      if (stateOf(subscription, clock.now()) === 'EXPIRED') {
        return refuse(reply, 400, 'The subscription has expired.');
      }
      subscription.acknowledged = true;
      reply.status(204).end();
    })
  );

  return {
    url: `${url}/play`,
    keyFile: account.keyFile,
    fail: (call, status) => void faults.set(call, status),
  };
}
