// The phone's position, for sorting Home. It is never saved and never sent.

import type { LocateResult } from '../platform/device';
import type { Thunk } from '../store';
import { phoneChanged } from '../store/phone';
import { preferred } from '../store/preferences';

export function startSortingByDistance(): Thunk<Promise<LocateResult>> {
  return async (send, _state, { locator }) => {
    const fix = await locator.locate('rough');
    if (fix === 'denied') send(stopSortingByDistance());
    else if (fix !== 'unavailable') {
      send(preferred({ sortByDistance: true }));
      send(phoneChanged({ position: fix }));
    }
    return fix;
  };
}

export function stopSortingByDistance(): Thunk<void> {
  return send => {
    send(preferred({ sortByDistance: false }));
    send(phoneChanged({ position: null }));
  };
}
