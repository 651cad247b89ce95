// Asks Google Play about a purchase token. A notice only names the token, so
// the answer is always the present state, however late the notice is.

import type { Clock } from '@spanlight/shared';
import { z } from 'zod';
import type { Settings } from '../../config/settings';
import { fetchText, HttpFailure } from '../fetchText';
import { googleAccess } from '../googleAccess';
import { playNotices } from './playNotices';
import {
  boughtForSchema,
  invalidProof,
  type Purchase,
  type StoreGateway,
} from './store';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Malformed, unknown, and expired for too long. */
const NO_SUCH_TOKEN = [400, 404, 410];

/** A cancelled subscription runs to the end of what was paid for. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  /** Absent until the first payment has gone through. */
  startTime: timeSchema.optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: boughtForSchema })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      /** Absent for a plan that starts at the next renewal. */
      expiryTime: timeSchema.default(0),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    })
  ),
});

export interface PlayAuthorities {
  apiUrl: string;
  keysUrl: string;
}

function hasStatus(error: unknown, statuses: number[]): boolean {
  return error instanceof HttpFailure && statuses.includes(error.status);
}

export function playStore(
  settings: Settings,
  { apiUrl, keysUrl }: PlayAuthorities,
  clock: Clock
): StoreGateway | null {
  const {
    APP_ID: packageName,
    PLAY_SERVICE_ACCOUNT: account,
    PLAY_NOTICE_AUDIENCE: audience,
    PLAY_NOTICE_EMAIL: email,
  } = settings;
  // Without notices we would never hear of a renewal or a refund.
  if (!account || !audience || !email) return null;
  const access = googleAccess(account, SCOPE, clock);
  const tokenIn = playNotices({ keysUrl, audience, email, packageName }, clock);
  const base = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  /** Null if Play knows no such purchase. */
  async function call(method: string, path: string): Promise<string | null> {
    const headers = { authorization: `Bearer ${await access.token()}` };
    try {
      return await fetchText(base + path, { method, headers });
    } catch (error) {
      if (hasStatus(error, NO_SUCH_TOKEN)) return null;
      if (hasStatus(error, [401])) access.forget();
      throw error;
    }
  }

  async function acknowledge(productId: string, token: string): Promise<void> {
    const path = `/subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`;
    if ((await call('POST', path)) === null) {
      throw new Error('Google Play refused an acknowledgement');
    }
  }

  async function readProPurchase(token: string): Promise<Purchase | null> {
    // Taken before asking, so that a slow answer never outranks a later one.
    const statedAt = clock.now();
    const path = `/subscriptionsv2/tokens/${encodeURIComponent(token)}`;
    const reply = await call('GET', path);
    if (reply === null) return null;
    const subscription = subscriptionSchema.parse(JSON.parse(reply));
    const [item] = subscription.lineItems
      .filter(({ productId }) => settings.PRO_PRODUCT_IDS.includes(productId))
      .sort((a, b) => b.expiryTime - a.expiryTime);
    if (!item || subscription.startTime === undefined) return null;

    const isOpen = STATES_WITH_ACCESS.includes(subscription.subscriptionState);
    const isWaiting =
      subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      store: 'google',
      id: token,
      standing: {
        expiresAt: Math.min(item.expiryTime, isOpen ? Infinity : statedAt),
        trial: item.offerPhase?.freeTrial !== undefined,
        replaced: false,
        periodStart: 0,
        conclusive: true,
        statedAt,
      },
      boughtFor:
        subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
        null,
      replaces: subscription.linkedPurchaseToken ?? null,
      acknowledge:
        isOpen && isWaiting ? () => acknowledge(item.productId, token) : null,
    };
  }

  return {
    async readProof(proof) {
      const purchase = await readProPurchase(proof);
      if (purchase) return purchase;
      throw invalidProof('Google Play knows no such paid purchase of Pro.');
    },
    async readNotice(body, bearerToken) {
      const token = await tokenIn(body, bearerToken);
      return token ? readProPurchase(token) : null;
    },
  };
}
