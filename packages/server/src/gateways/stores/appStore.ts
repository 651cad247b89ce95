// Reads the App Store's signed transactions and its version 2 notices. Sandbox
// purchases count, since App Review makes them against production.

import { z } from 'zod';
import type { Settings } from '../../config/settings';
import { appleSignatures } from './appleSignature';
import {
  boughtForSchema,
  invalidProof,
  parseOrRefuse,
  type Purchase,
  type StoreGateway,
} from './store';

const INTRODUCTORY_OFFER = 1;

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  /** Absent for a product that is not a subscription. */
  expiresDate: z.number().default(0),
  revocationDate: z.number().optional(),
  signedDate: z.number(),
  offerType: z.number().optional(),
  offerDiscountType: z.string().optional(),
  appAccountToken: boughtForSchema,
});
type Transaction = z.infer<typeof transactionSchema>;

const renewalSchema = z.object({
  gracePeriodExpiresDate: z.number().optional(),
});
type Renewal = z.infer<typeof renewalSchema>;

const envelopeSchema = z.object({ signedPayload: z.string() });
const noticeSchema = z.object({
  signedDate: z.number(),
  data: z
    .object({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

/** Only a notice comes with renewal information. */
function toPurchase(transaction: Transaction, renewal?: Renewal): Purchase {
  const { expiresDate, revocationDate } = transaction;
  const dueEnd = Math.max(expiresDate, renewal?.gracePeriodExpiresDate ?? 0);
  return {
    store: 'apple',
    id: transaction.originalTransactionId,
    standing: {
      expiresAt: Math.min(dueEnd, revocationDate ?? Infinity),
      trial:
        transaction.offerType === INTRODUCTORY_OFFER &&
        transaction.offerDiscountType === 'FREE_TRIAL',
      replaced: false,
      periodStart: transaction.purchaseDate,
      conclusive: renewal !== undefined || revocationDate !== undefined,
      statedAt: transaction.signedDate,
    },
    boughtFor: transaction.appAccountToken,
    replaces: null,
    acknowledge: null,
  };
}

export function appStore(
  { APPLE_ROOT_CERTIFICATE, APP_ID, PRO_PRODUCT_IDS }: Settings,
  rootFingerprint: string
): StoreGateway | null {
  if (!APPLE_ROOT_CERTIFICATE) return null;
  const open = appleSignatures(APPLE_ROOT_CERTIFICATE, rootFingerprint);

  async function readProTransaction(jws: string): Promise<Transaction | null> {
    const transaction = parseOrRefuse(transactionSchema, await open(jws));
    if (transaction.bundleId !== APP_ID) {
      throw invalidProof('This purchase was made in another app.');
    }
    return PRO_PRODUCT_IDS.includes(transaction.productId) ? transaction : null;
  }

  return {
    async readProof(proof) {
      const transaction = await readProTransaction(proof);
      if (!transaction) throw invalidProof('This purchase is not of Pro.');
      return toPurchase(transaction);
    },
    async readNotice(body) {
      const { signedPayload } = parseOrRefuse(envelopeSchema, body);
      const { signedDate, data } = parseOrRefuse(
        noticeSchema,
        await open(signedPayload)
      );
      if (!data?.signedTransactionInfo) return null;
      const transaction = await readProTransaction(data.signedTransactionInfo);
      const renewal = data.signedRenewalInfo
        ? parseOrRefuse(renewalSchema, await open(data.signedRenewalInfo))
        : {};
      return transaction && toPurchase({ ...transaction, signedDate }, renewal);
    },
  };
}
