// The phone's position, for sorting Home. It is never saved and never sent.

import type { Thunk } from '../store';
import { phoneChanged } from '../store/phone';
import { preferred } from '../store/preferences';

export function updatePosition(): Thunk {
  return async (send, state, { locator }) => {
    const isWanted = (): boolean => state().preferences.sortByDistance;
    if (!isWanted()) return;
    const fix = await locator.locate('rough');
    if (fix === 'denied') send(stopSortingByDistance());
    else if (fix !== 'unavailable' && isWanted())
      send(phoneChanged({ position: fix }));
  };
}

/** False if the phone would not, or could not, say where it is. */
export function startSortingByDistance(): Thunk<Promise<boolean>> {
  return async (send, _state, { locator }) => {
    const fix = await locator.locate('rough');
    if (typeof fix === 'string') return false;
    send(preferred({ sortByDistance: true }));
    send(phoneChanged({ position: fix }));
    return true;
  };
}

export function stopSortingByDistance(): Thunk<void> {
  return send => {
    send(preferred({ sortByDistance: false }));
    send(phoneChanged({ position: null }));
  };
}
