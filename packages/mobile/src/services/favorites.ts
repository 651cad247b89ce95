// Starred bridges.

import { endpoints, type Favorite } from '@spanlight/shared';
import type { Thunk } from '../store';
import { accountChanged } from '../store/account';
import { ask } from './ask';

function keepStars(call: Thunk<Promise<Favorite[]>>): Thunk {
  return async send => {
    const favorites = await send(call);
    send(
      accountChanged({ starred: favorites.map(({ bridgeId }) => bridgeId) })
    );
  };
}

export function loadStars(): Thunk {
  return keepStars(ask(endpoints.listFavorites, {}));
}

export function setStar(bridgeId: string, starred: boolean): Thunk {
  return async (send, state) => {
    await send(
      keepStars(ask(endpoints.changeStar, { body: { bridgeId, starred } }))
    );
    if (starred) return;
    // The server has removed this bridge's windows along with its star.
    const windows = state().account.windows?.filter(
      window => window.bridgeId !== bridgeId
    );
    send(accountChanged({ windows: windows ?? null }));
  };
}
