// How an endpoint is called over HTTP. The caller hands in its own `fetch`.

import { errorReplySchema, Refusal } from '../schemas/errors';
import { SECOND } from '../time/units';
import type { CallInput, Endpoint, Reply } from './endpoint';

const GIVE_UP_AFTER = 10 * SECOND;

interface Line {
  fetch: typeof fetch;
  baseUrl: string;
  token: string | null;
}

interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

function addressOf(
  { path }: Endpoint,
  { params = {}, query = {} }: AnyInput
): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? '')
  );
  const search = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`
  );
  return search.length > 0 ? `${filled}?${search.join('&')}` : filled;
}

/** Throws a Refusal if the server said no. Any other error means no answer. */
export async function callOverHttp<E extends Endpoint>(
  { fetch, baseUrl, token }: Line,
  endpoint: E,
  input: CallInput<E>
): Promise<Reply<E>> {
  const parts = input as AnyInput;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), GIVE_UP_AFTER);
  try {
    const response = await fetch(baseUrl + addressOf(endpoint, parts), {
      method: endpoint.method.toUpperCase(),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(parts.body),
      signal: abort.signal,
    });
    if (response.ok)
      return endpoint.reply?.parse(await response.json()) as Reply<E>;

    const { error } = errorReplySchema.parse(await response.json());
    throw new Refusal(error.code, error.message, error.retryAt);
  } finally {
    clearTimeout(timer);
  }
}
