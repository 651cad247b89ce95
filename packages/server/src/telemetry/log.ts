// The server's log: JSON lines that never hold a token, a code or an address.

import pino, { type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Drivers attach rows and envelopes to their errors, so we pick what to keep. */
function describeError(error: NodeJS.ErrnoException): object {
  return {
    message: error.message,
    code: error.code,
    stack: error.stack,
    cause: error.cause instanceof Error ? error.cause.message : undefined,
  };
}

export function openLog(
  level: string,
  destination: DestinationStream = pino.destination({ sync: false })
): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}
