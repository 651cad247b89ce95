// The one way in which the app calls the server. It deals with the two
// refusals that mean the same everywhere: signed out, and no longer Pro.

import {
  Refusal,
  type CallInput,
  type Endpoint,
  type Reply,
} from '@spanlight/shared';
import { problemOf } from '../helpers/problem';
import type { Thunk } from '../store';
import { accountChanged, accountLeft } from '../store/account';
import { phoneChanged } from '../store/phone';
import { replies } from '../store/replies';

export function forgetSession(): Thunk {
  return (send, _state, { backend, secrets }) => {
    backend.authorize(null);
    send(accountLeft());
    send(replies.util.resetApiState());
    return secrets.clear();
  };
}

/** A read of the account that overlapped a write may undo it, so it is repeated. */
function inOrder<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>
): Thunk<Promise<Reply<E>>> {
  return async (send, state, { backend }) => {
    if (endpoint.method !== 'get') {
      const count = (): unknown =>
        send(phoneChanged({ writes: state().phone.writes + 1 }));
      count();
      return backend.call(endpoint, input).finally(count);
    }
    const { writes } = state().phone;
    const reply = await backend.call(endpoint, input);
    const isCurrent =
      endpoint.access !== 'account' || state().phone.writes === writes;
    return isCurrent ? reply : send(inOrder(endpoint, input));
  };
}

export function ask<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>
): Thunk<Promise<Reply<E>>> {
  return async (send, state) => {
    const askedAs = state().account.user?.uid;
    const isSameAccount = (): boolean => state().account.user?.uid === askedAs;
    try {
      const reply = await send(inOrder(endpoint, input));
      if (endpoint.access === 'anyone' || isSameAccount()) return reply;
      throw new Refusal('unauthorized', 'The account changed meanwhile.');
    } catch (error) {
      const problem = isSameAccount() && problemOf(error);
      if (problem === 'unauthorized') await send(forgetSession());
      if (problem === 'pro_required')
        send(accountChanged({ entitlement: null }));
      throw error;
    }
  };
}
