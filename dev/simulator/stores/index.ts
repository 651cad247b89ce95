// The simulated App Store and Google Play. A purchase sends no notice by itself,
// so it reaches the server only when the app hands in its proof.

import { z } from 'zod';
import { fetchText } from '../../../packages/server/src/gateways/fetchText';
import type { StoreAuthorities } from '../../../packages/server/src/gateways/stores';
import type { SimContext, SimPart } from '../part';
import { simulateAppStore } from './appStore';
import { buyerSchema, serveCheckout } from './checkout';
import { CHANGES, createLedger, type StoreEvent } from './ledger';
import { simulatePlayApi, type PlayApi } from './playApi';
import { simulatePlayStore } from './playStore';
import type { Claims, Notice } from './storefront';

const changeSchema = z.object({ event: z.enum(CHANGES) });

interface HeldNotice extends Notice {
  /** Sends it to the server. Throws an HttpFailure if that refuses it. */
  deliver(): Promise<void>;
}

interface SimulatedStores extends SimPart {
  authorities: StoreAuthorities;
  /** Lets the event happen, and leaves its notice for the caller to deliver. */
  hold(buyer: string, event: StoreEvent, claims?: Claims): Promise<HeldNotice>;
  /** A proof of the buyer's newest subscription, whether or not it has ended. */
  proofFor(buyer: string, claims?: Claims): Promise<string>;
  failPlay: PlayApi['fail'];
}

export async function simulateStores(
  context: SimContext,
  noticeUrl: string
): Promise<SimulatedStores> {
  const { clock, router } = context;
  const ledger = createLedger(clock);
  const playApi = await simulatePlayApi(context, ledger);
  const apple = await simulateAppStore(clock);
  const google = await simulatePlayStore(
    context,
    playApi,
    `${noticeUrl}/google`
  );
  const storefronts = { apple, google };

  const hold: SimulatedStores['hold'] = async (buyer, event, claims) => {
    const subscription = ledger.require(buyer);
    const { store } = subscription;
    if (event !== 'purchase') ledger.change(subscription, event);
    const { body, bearerToken } = await storefronts[store].noticeOf(
      subscription,
      event,
      claims
    );
    async function deliver(): Promise<void> {
      await fetchText(`${noticeUrl}/${store}`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(bearerToken && { authorization: `Bearer ${bearerToken}` }),
        },
        body: JSON.stringify(body),
      });
    }
    return { body, bearerToken, deliver };
  };

  serveCheckout(router, ledger, storefronts);
  router.post('/store/subscription', async ({ body }, reply) => {
    const { event } = changeSchema.parse(body);
    const notice = await hold(buyerSchema.parse(body), event);
    await notice.deliver();
    reply.status(204).end();
  });

  return {
    settings: { ...apple.settings, ...google.settings },
    authorities: { apple: apple.authorities, google: google.authorities },
    hold,
    proofFor(buyer, claims) {
      const subscription = ledger.require(buyer);
      return storefronts[subscription.store].proofOf(subscription, claims);
    },
    failPlay: playApi.fail,
  };
}
