// The account's record, and the preferences that follow it to every phone.

import {
  endpoints,
  type AccountChange,
  type Language,
  type User,
  type ViewMode,
} from '@spanlight/shared';
import type { Thunk } from '../store';
import { accountChanged } from '../store/account';
import { preferred } from '../store/preferences';
import { isSignedIn } from '../store/selectors';
import { loadAlerts } from './alerts';
import { ask } from './ask';
import { loadEntitlement } from './billing';
import { loadStars } from './favorites';

export function adoptUser(user: User): Thunk<void> {
  return (send, state) => {
    // A view chosen while offline stands, until another phone chooses one.
    const isNews = user.viewMode !== state().account.user?.viewMode;
    send(accountChanged({ user }));
    send(
      preferred({
        language: user.language,
        ...(isNews && { viewMode: user.viewMode }),
      })
    );
  };
}

export function refreshAccount(): Thunk {
  return async (send, state) => {
    if (!isSignedIn(state())) return;
    await Promise.all([
      send(ask(endpoints.readAccount, {})).then(user => send(adoptUser(user))),
      send(loadStars()),
      send(loadAlerts()),
      send(loadEntitlement()),
    ]);
  };
}

export function changeAccount(body: AccountChange): Thunk {
  return async send => {
    send(
      accountChanged({
        user: await send(ask(endpoints.changeAccount, { body })),
      })
    );
  };
}

/** The account comes first: the app must not speak one language and alerts another. */
export function chooseLanguage(language: Language): Thunk {
  return async (send, state) => {
    if (isSignedIn(state())) await send(changeAccount({ language }));
    send(preferred({ language }));
  };
}

export function chooseViewMode(viewMode: ViewMode): Thunk {
  return async (send, state) => {
    send(preferred({ viewMode }));
    if (isSignedIn(state()) && !state().phone.offline) {
      await send(changeAccount({ viewMode }));
    }
  };
}

export function answerAge(ageConfirmed: boolean): Thunk {
  return send => {
    send(preferred({ ageConfirmed }));
    return send(changeAccount({ ageConfirmed }));
  };
}
