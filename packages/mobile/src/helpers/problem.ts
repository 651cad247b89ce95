// What went wrong with a call, as a word that the app can act on and translate.

import { Refusal, type ErrorCode } from '@spanlight/shared';

export type Problem = ErrorCode | 'unreachable';

export function problemOf(error: unknown): Problem {
  return error instanceof Refusal ? error.code : 'unreachable';
}

/** A call's outcome in the form that RTK Query takes. */
export function toQueryResult(
  call: Promise<unknown>
): Promise<{ data: unknown } | { error: Problem }> {
  return call.then(
    data => ({ data: data ?? null }),
    (error: unknown) => ({ error: problemOf(error) })
  );
}
