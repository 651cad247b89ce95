// One request to the outside world, bounded in time and size.

import { SECOND } from '@spanlight/shared';
import getStream from 'get-stream';

const TIME_LIMIT = 8 * SECOND;
const SIZE_LIMIT = 2 * 1024 * 1024;

/** The other side answered, but not with success. */
export class HttpFailure extends Error {
  constructor(
    readonly status: number,
    readonly retryAfter: string | null
  ) {
    super(`The reply had status ${status}`);
  }
}

/** The wait that a `Retry-After` header asks for: seconds, or until a date. */
export function retryAfterMs(
  header: string | null | undefined,
  now: number
): number {
  if (!header) return 0;
  const wait = /^\d+$/.test(header)
    ? Number(header) * SECOND
    : Date.parse(header) - now;
  return wait > 0 ? wait : 0;
}

interface Outgoing extends Pick<RequestInit, 'method' | 'body'> {
  headers?: Record<string, string>;
  timeLimit?: number;
}

export async function fetchText(
  url: string | URL,
  { headers, timeLimit = TIME_LIMIT, ...request }: Outgoing = {}
): Promise<string> {
  const reply = await fetch(url, {
    ...request,
    headers: { 'user-agent': 'Spanlight/1.0 (drawbridge status)', ...headers },
    signal: AbortSignal.timeout(timeLimit),
  });
  if (!reply.ok) {
    await reply.body?.cancel();
    throw new HttpFailure(reply.status, reply.headers.get('retry-after'));
  }
  return reply.body ? getStream(reply.body, { maxBuffer: SIZE_LIMIT }) : '';
}
