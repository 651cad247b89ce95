// The calls behind the phone's purchase sheet: offers, buying and receipts.

import { storeSchema, type Store } from '@spanlight/shared';
import type { Router } from 'express';
import { z } from 'zod';
import type {
  Offer,
  Receipt,
} from '../../../packages/mobile/src/platform/billing';
import {
  PRODUCTS,
  TRIAL_DAYS,
  type Ledger,
  type ProductId,
  type Subscription,
} from './ledger';
import type { Storefront } from './storefront';

/** The store account that a call is about: its `buyer`, or else its `uid`. */
export const buyerSchema = z.union(
  [
    z.object({ buyer: z.string() }).transform(({ buyer }) => buyer),
    z.object({ uid: z.string() }).transform(({ uid }) => uid),
  ],
  'Give a buyer or a uid.'
);

const orderSchema = z.object({
  uid: z.uuid().toLowerCase(),
  store: storeSchema.default('apple'),
  productId: z
    .enum(Object.keys(PRODUCTS) as ProductId[])
    .default('app.spanlight.pro.monthly'),
});

const mishapSchema = z.object({
  outcome: z.enum(['cancelled', 'failed']).nullable(),
});

export function serveCheckout(
  router: Router,
  ledger: Ledger,
  storefronts: Record<Store, Storefront>
): void {
  let next: z.infer<typeof mishapSchema> = { outcome: null };

  async function receiptOf(subscription: Subscription): Promise<Receipt> {
    const { store, transactionId, uid, finished } = subscription;
    const proof = await storefronts[store].proofOf(subscription);
    return { store, proof, transactionId, uid, finished };
  }

  router.get('/store/offers', ({ query }, reply) => {
    const hadTrial = ledger.find('buyer', buyerSchema.parse(query));
    const offers = Object.entries(PRODUCTS).map(
      ([productId, { price, period }]): Offer => ({
        productId,
        price,
        period,
        trialDays: hadTrial ? null : TRIAL_DAYS,
      })
    );
    reply.json(offers);
  });

  router.post('/store/next-purchase', ({ body }, reply) => {
    next = mishapSchema.parse(body);
    reply.status(204).end();
  });

  router.post('/purchase', async ({ body }, reply) => {
    const order = {
      ...orderSchema.parse(body),
      buyer: buyerSchema.parse(body),
    };
    const { outcome } = next;
    next = { outcome: null };
    reply.json(outcome ? { outcome } : await receiptOf(ledger.buy(order)));
  });

  router.get('/store/receipt', async ({ query }, reply) => {
    const running = ledger.running(buyerSchema.parse(query));
    reply.json(running ? await receiptOf(running) : null);
  });

  router.post('/store/finish', ({ body }, reply) => {
    ledger.require(buyerSchema.parse(body)).finished = true;
    reply.status(204).end();
  });
}
