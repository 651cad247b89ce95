// The moderators' calls.

import type { CallInput, Endpoint, Reply } from '@spanlight/shared';
import {
  moderationEndpoints as endpoints,
  type FlagPage,
  type FlagView,
  type LogPage,
  type ModerationAction,
} from '@spanlight/shared/moderation';
import { problemOf } from '../helpers/problem';
import { shiftChanged, type AdminThunk } from '../store/admin';
import { replies } from '../store/replies';

function takeSession(token: string | null): AdminThunk {
  return async (send, _state, { backend, secrets }) => {
    backend.authorize(token);
    await (token ? secrets.write(token) : secrets.clear());
    send(shiftChanged(token !== null));
  };
}

function ask<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>
): AdminThunk<Reply<E>> {
  return (send, _state, { backend }) =>
    backend.call(endpoint, input).catch(async (error: unknown) => {
      if (problemOf(error) === 'unauthorized') await send(takeSession(null));
      throw error;
    });
}

const PAGED = {
  providesTags: ['Desk'] as const,
  keepUnusedDataFor: 0,
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: ({ next }: { next: number | null }) => next,
  },
};

const desk = replies
  .enhanceEndpoints({ addTagTypes: ['Desk'] })
  .injectEndpoints({
    endpoints: build => ({
      flags: build.infiniteQuery<FlagPage, FlagView, number | null>({
        ...PAGED,
        query: ({ queryArg: view, pageParam }) =>
          ask(endpoints.listFlags, {
            query: { view, before: pageParam ?? undefined },
          }),
      }),
      log: build.infiniteQuery<LogPage, void, number | null>({
        ...PAGED,
        query: ({ pageParam }) =>
          ask(endpoints.listLog, { query: { before: pageParam ?? undefined } }),
      }),
    }),
  });

export const { useFlagsInfiniteQuery, useLogInfiniteQuery } = desk;

export function restoreShift(): AdminThunk {
  return async (send, _state, { secrets }) =>
    send(takeSession(await secrets.read()));
}

export function requestCode(email: string): AdminThunk {
  return ask(endpoints.requestCode, { body: { email } });
}

export function beginShift(email: string, code: string): AdminThunk {
  return async send => {
    const { token } = await send(
      ask(endpoints.redeemCode, { body: { email, code } })
    );
    await send(takeSession(token));
  };
}

export function endShift(): AdminThunk {
  return async send => {
    await send(ask(endpoints.endShift, {}));
    await send(takeSession(null));
  };
}

export function actOnFlag(id: number, action: ModerationAction): AdminThunk {
  return async send => {
    // Also after a refusal: another moderator may have got there first.
    await send(
      ask(endpoints.actOnFlag, { params: { id }, body: { action } })
    ).finally(() => send(desk.util.invalidateTags(['Desk'])));
  };
}
