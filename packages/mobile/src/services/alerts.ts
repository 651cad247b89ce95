// Alert windows, one-off watches, and the permission that they need.

import { endpoints, type WindowDraft } from '@spanlight/shared';
import type { Thunk } from '../store';
import { accountChanged } from '../store/account';
import { phoneChanged } from '../store/phone';
import { ask } from './ask';

export function loadAlerts(): Thunk {
  return async send => {
    const [windows, downWatches] = await Promise.all([
      send(ask(endpoints.listWindows, {})),
      send(ask(endpoints.listDownWatches, {})),
    ]);
    send(accountChanged({ windows, downWatches }));
  };
}

export function askToNotify(): Thunk {
  return async (send, _state, { notifications }) => {
    send(
      phoneChanged({ alertPermission: await notifications.askPermission() })
    );
  };
}

export function saveWindows(bridgeId: string, drafts: WindowDraft[]): Thunk {
  return async send => {
    const body = { bridgeId, windows: drafts };
    send(
      accountChanged({
        windows: await send(ask(endpoints.replaceWindows, { body })),
      })
    );
    if (drafts.length > 0) await send(askToNotify());
  };
}

export function watchUntilDown(bridgeId: string, watching: boolean): Thunk {
  return async send => {
    const body = { bridgeId, watching };
    send(
      accountChanged({
        downWatches: await send(ask(endpoints.changeDownWatch, { body })),
      })
    );
    if (watching) await send(askToNotify());
  };
}

export function sendTestAlert(): Thunk {
  return async send => {
    await send(askToNotify());
    await send(ask(endpoints.sendTestAlert, {}));
  };
}
