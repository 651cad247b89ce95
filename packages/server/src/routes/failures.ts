// Turns anything that a request throws into the contract's error reply.

import type { ServerResponse } from 'node:http';
import {
  ERROR_STATUS,
  Refusal,
  SECOND,
  type ErrorReply,
} from '@spanlight/shared';
import { LIMITS } from '../config/limits';
import { isOutage } from '../db/database';
import { signedOut } from '../services/accounts/profile';
import type { Core } from '../services/core';

/** Express marks the errors that are the caller's fault with a status. */
type Thrown = NodeJS.ErrnoException & { status?: number };

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK = '40P01';

export function toRefusal(thrown: unknown, { log, metrics }: Core): Refusal {
  if (thrown instanceof Refusal) return thrown;
  const err = thrown as Thrown;
  if (err.status === 413) {
    return new Refusal(
      'too_large',
      `A body may hold ${LIMITS.bodyBytes} bytes.`
    );
  }
  if (err.status && err.status < 500) {
    return new Refusal(
      'invalid_request',
      'The path must be well encoded, and the body a JSON object in UTF-8.'
    );
  }
  // The account was deleted while this request was under way.
  if (err.code === FOREIGN_KEY_VIOLATION) return signedOut();

  metrics.failures.inc({ part: 'request' });
  log.error({ err }, 'A request failed');
  return isOutage(err) || err.code === DEADLOCK
    ? new Refusal('unavailable', 'The server cannot do that now. Try again.')
    : new Refusal('internal', 'The server made a mistake.');
}

export function refuse(
  response: ServerResponse,
  thrown: unknown,
  core: Core
): void {
  const { code, message, retryAt } = toRefusal(thrown, core);
  const reply: ErrorReply = { error: { code, message, retryAt } };
  if (retryAt) {
    const wait = Date.parse(retryAt) - core.clock.now();
    response.setHeader('Retry-After', Math.ceil(wait / SECOND));
  }
  response
    .writeHead(ERROR_STATUS[code], {
      'Content-Type': 'application/json; charset=utf-8',
      'Cache-Control': 'no-store',
    })
    .end(JSON.stringify(reply));
}
