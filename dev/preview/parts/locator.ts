// Puts the phone wherever the console says.

import type { Locator } from '../../../packages/mobile/src/platform/device';
import { phone } from '../state/phone';
import { world } from '../state/world';

export const locator: Locator = {
  async locate() {
    const { place } = phone.get();
    // Somewhere on Earth: it could be near any bridge, or none.
    if (place === 'imprecise') return { lat: 0, lng: 0, accuracyM: 2e7 };
    const bridge = world.get().bridges.find(({ id }) => id === place);
    return bridge
      ? { lat: bridge.lat + 0.00037, lng: bridge.lng - 0.00021, accuracyM: 10 }
      : 'denied';
  },
  // The console is this phone's system settings.
  openSettings: () => document.getElementsByName('Location')[0]?.focus(),
};
