// Signing in and out, and deleting the account.

import { endpoints, type Credential, type Language } from '@spanlight/shared';
import type { Thunk } from '../store';
import { accountLeft } from '../store/account';
import { adoptUser, refreshAccount } from './account';
import { askToNotify } from './alerts';
import { ask, forgetSession } from './ask';

/** The keystore outlives an uninstall, so a token needs its saved account too. */
export function restoreSession(): Thunk {
  return async (send, state, { backend, secrets }) => {
    const token = await secrets.read().catch(() => null);
    if (token && state().account.user) backend.authorize(token);
    else send(accountLeft());
  };
}

/** Someone who set alerts up on another phone wants them on this one too. */
function welcomeBack(): Thunk {
  return async (send, state) => {
    await send(refreshAccount());
    if (state().account.windows?.length) await send(askToNotify());
  };
}

export function signIn(credential: Credential, language: Language): Thunk {
  return async (send, state, { backend, secrets }) => {
    const body = {
      ...credential,
      language,
      viewMode: state().preferences.viewMode,
    };
    const { token, user } = await send(ask(endpoints.signIn, { body }));
    await secrets.write(token);
    backend.authorize(token);
    send(adoptUser(user));
    // The next refresh fetches whatever this one misses.
    await send(welcomeBack()).catch(() => {});
  };
}

export function leave(how: 'signOut' | 'deleteAccount'): Thunk {
  return async send => {
    await send(ask(endpoints[how], {}));
    await send(forgetSession());
  };
}
