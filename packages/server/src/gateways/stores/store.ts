// What either store tells us of a subscription, in terms common to both.

import { Refusal, type Store } from '@spanlight/shared';
import { z } from 'zod';

/** The state of a subscription, as the store gave it at one moment. */
export interface Standing {
  /** When access ends or ended, counting any grace period or refund. */
  expiresAt: number;
  trial: boolean;
  /** Another subscription has taken its place for good. */
  replaced: boolean;
  /** Which payment this speaks of. It never changes on Play. */
  periodStart: number;
  /** False for a phone's copy, which may hide a refund or a grace period. */
  conclusive: boolean;
  statedAt: number;
}

export interface Purchase {
  store: Store;
  /** Apple's original transaction id, or Google's purchase token. */
  id: string;
  standing: Standing;
  /** The account that the app named when it was bought. */
  boughtFor: string | null;
  /** The id of the subscription whose place it takes. */
  replaces: string | null;
  /** Present while the store waits to hear that we have delivered it. */
  acknowledge: (() => Promise<void>) | null;
}

/** A Refusal from either call blames the input. Any other error is an outage. */
export interface StoreGateway {
  readProof(proof: string): Promise<Purchase>;
  /** Null for a genuine notice that concerns no Pro subscription. */
  readNotice(body: unknown, bearerToken: string): Promise<Purchase | null>;
}

/** Offer codes and purchases made outside the app name no account. */
export const boughtForSchema = z.uuid().nullable().catch(null);

export function invalidProof(reason: string): Refusal {
  return new Refusal('invalid_proof', reason);
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw invalidProof('This is not in the form that the store sends.');
}
