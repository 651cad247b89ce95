// The Pro subscription, and the banners that everyone else sees.

import { z } from 'zod';
import { instantSchema, opaqueSchema, translatedSchema } from './common';

export const storeSchema = z.enum(['apple', 'google']);
export type Store = z.infer<typeof storeSchema>;

export const purchaseProofSchema = z.object({
  store: storeSchema,
  proof: opaqueSchema(16_384).describe(
    "Apple's signed transaction, or Google's purchase token."
  ),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const entitlementSchema = z.object({
  uid: z.uuid(),
  pro: z.boolean(),
  trial: z.boolean(),
  expiresAt: instantSchema.nullable(),
  store: storeSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const adSchema = z.object({
  id: z.int(),
  sponsor: z.string(),
  text: translatedSchema,
  url: z.string().startsWith('https://'),
});
export type Ad = z.infer<typeof adSchema>;
