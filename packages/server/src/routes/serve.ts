// Turns an endpoint of the shared contract into an Express route: it checks
// who is calling and what they sent, then leaves the handler only the work.

import {
  Refusal,
  type Access,
  type Endpoint,
  type ParsedInput,
  type Reply,
} from '@spanlight/shared';
import type { Request, Router } from 'express';
import type { z } from 'zod';
import type { Driver } from '../services/accounts/sessions';
import type { Shift } from '../services/moderation/shifts';

interface Callers extends Record<Access, object> {
  anyone: object;
  account: Driver;
  pro: Driver;
  moderator: Shift;
}

/** Each takes a bearer token and returns the caller, or throws a Refusal. */
export type Guards = {
  [A in Access]: (token: string) => Promise<Callers[A]>;
};

export type Serve = <E extends Endpoint>(
  endpoint: E,
  handler: (
    call: ParsedInput<E> & Callers[E['access']] & { token: string }
  ) => Reply<E> | Promise<Reply<E>>
) => void;

function parse(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (!result?.error) return result?.data;
  const problems = result.error.issues
    .slice(0, 3)
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new Refusal('invalid_request', problems.join('; ').slice(0, 400));
}

function bearerToken({ headers }: Request): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

export function serveOn(router: Router, guards: Guards): Serve {
  return (endpoint, handler) => {
    router[endpoint.method](endpoint.path, async (request, response) => {
      const token = bearerToken(request);
      const call: unknown = {
        ...(await guards[endpoint.access](token)),
        token,
        params: parse(endpoint.params, request.params),
        query: parse(endpoint.query, request.query),
        body: parse(endpoint.body, request.body),
      };
      const reply = await handler(call as Parameters<typeof handler>[0]);
      response.set('Cache-Control', 'no-store');
      if (endpoint.reply) response.json(reply);
      else response.status(204).end();
    });
  };
}
