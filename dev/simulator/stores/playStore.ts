// Google Play: purchase tokens, and notices as Pub/Sub pushes them, with an
// OpenID Connect token.

import { randomUUID } from 'node:crypto';
import { HOUR, SECOND } from '@spanlight/shared';
import { exportJWK, SignJWT } from 'jose';
import type { StoreAuthorities } from '../../../packages/server/src/gateways/stores';
import { sharedRsaPair } from '../identity/keys';
import type { SimContext } from '../part';
import { APP_ID, type StoreEvent } from './ledger';
import type { PlayApi } from './playApi';
import type { Claims, Storefront } from './storefront';

const KEYS_PATH = '/play/certs';
const KEY = { alg: 'RS256', kid: 'pubsub' };
const SENDER = 'play-notices@spanlight-sim.example.com';

const NOTICE_TYPES: Record<StoreEvent, number> = {
  renew: 2,
  cancel: 3,
  purchase: 4,
  grace: 6,
  refund: 12,
  expire: 13,
};

interface PlayStore extends Storefront {
  authorities: StoreAuthorities['google'];
}

export async function simulatePlayStore(
  { clock, router, url }: SimContext,
  api: PlayApi,
  audience: string
): Promise<PlayStore> {
  const { privateKey, publicKey } = await sharedRsaPair();
  const keys = [{ ...(await exportJWK(publicKey)), ...KEY, use: 'sig' }];
  router.get(KEYS_PATH, (_request, reply) => void reply.json({ keys }));

  function signAsSender(claims?: Claims): Promise<string> {
    const iat = Math.floor(clock.now() / SECOND);
    return new SignJWT({
      iss: 'https://accounts.google.com',
      aud: audience,
      email: SENDER,
      email_verified: true,
      iat,
      exp: iat + HOUR / SECOND,
      ...claims,
    })
      .setProtectedHeader(KEY)
      .sign(privateKey);
  }

  return {
    settings: {
      PLAY_SERVICE_ACCOUNT: api.keyFile,
      PLAY_NOTICE_AUDIENCE: audience,
      PLAY_NOTICE_EMAIL: SENDER,
    },
    authorities: { apiUrl: api.url, keysUrl: url + KEYS_PATH },
    proofOf: ({ purchaseToken }) => Promise.resolve(purchaseToken),
    async noticeOf({ purchaseToken }, event, claims) {
      const notification = JSON.stringify({
        version: '1.0',
        packageName: APP_ID,
        eventTimeMillis: String(clock.now()),
        subscriptionNotification: {
          version: '1.0',
          notificationType: NOTICE_TYPES[event],
          purchaseToken,
        },
      });
      return {
        body: {
          message: { data: btoa(notification), messageId: randomUUID() },
          subscription: 'projects/spanlight-sim/subscriptions/play-notices',
        },
        bearerToken: await signAsSender(claims),
      };
    },
  };
}
