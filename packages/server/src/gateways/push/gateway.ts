// What the two platforms' push gateways have in common.

import type { PushMessage } from '@spanlight/shared';
import { z } from 'zod';
import { retryAfterMs } from '../fetchText';
import type { Reply } from './connection';

export type PushOutcome =
  | { kind: 'sent' }
  /** The token will never work again, and should be forgotten. */
  | { kind: 'gone' }
  | { kind: 'refused'; reason: string }
  /** `afterMs` is 0 unless the gateway asked for a wait. */
  | { kind: 'retry'; afterMs: number };

/** Takes a token that `deviceSchema` allows, and never throws. */
export type SendPush = (token: string) => Promise<PushOutcome>;

export interface PushGateway {
  /** Does once what many sends share. Throws if it can get no credentials. */
  prepare(message: PushMessage, expiresAt: number): Promise<SendPush>;
  close(): void;
}

const SENT: PushOutcome = { kind: 'sent' };
export const GONE: PushOutcome = { kind: 'gone' };
export const RETRY: PushOutcome = { kind: 'retry', afterMs: 0 };

/** A gateway's name for an error. Free text could repeat a device's token. */
export const reasonSchema = z.string().regex(/^[A-Za-z_]{1,64}$/);

/** How one platform words its errors, and what each means for the push. */
export interface ErrorRules {
  reasonInBody: z.ZodType<string | undefined>;
  /** Null for a plain refusal. */
  outcomeOf(status: number, reason: string): PushOutcome | null;
}

function readReason(body: string, rules: ErrorRules): string | undefined {
  try {
    return rules.reasonInBody.parse(JSON.parse(body));
  } catch {
    // A proxy's error page, say.
    return undefined;
  }
}

export function judgeReply(
  reply: Reply | null,
  rules: ErrorRules,
  now: number
): PushOutcome {
  if (!reply) return RETRY;
  const { status, retryAfter, body } = reply;
  if (status === 200) return SENT;
  if (status === 429 || status >= 500) {
    return { kind: 'retry', afterMs: retryAfterMs(retryAfter, now) };
  }
  const reason = readReason(body, rules) ?? `HTTP ${status}`;
  return rules.outcomeOf(status, reason) ?? { kind: 'refused', reason };
}
