// The browser's versions of everything that the app needs from its host.

import type {
  CoreParts,
  Parts,
} from '../../../packages/mobile/src/platform/parts';
import { createSimulatedBilling } from '../../standIns/billing';
import { createSimulatedPush } from '../../standIns/push';
import { createSimulatedSignIn } from '../../standIns/signIn';
import { phone } from '../state/phone';
import { SIM_URL, world, worldClock } from '../state/world';
import LiveStream from './LiveStream';
import { locator } from './locator';
import { backendBehindAirplaneMode, network } from './network';
import { notifications, permissionState } from './notifications';
import SimulatedCamera from './SimulatedCamera';
import TimeInput from './TimeInput';

export function browserCoreParts(role: 'driver' | 'moderator'): CoreParts {
  const key = `simulation.keystore.${role}`;
  return {
    backend: backendBehindAirplaneMode(`${location.origin}/api`),
    clock: worldClock,
    language: navigator.language.startsWith('es') ? 'es' : 'en',
    secrets: {
      read: async () => localStorage.getItem(key),
      write: async secret => localStorage.setItem(key, secret),
      clear: async () => localStorage.removeItem(key),
    },
  };
}

export function browserParts(): Parts {
  const core = browserCoreParts('driver');
  const { platform } = phone.get();
  const owner = (): string => phone.get().owner;
  return {
    ...core,
    signIn: createSimulatedSignIn(SIM_URL, () =>
      phone.get().cancelsSignIn ? null : owner()
    ),
    push: createSimulatedPush({
      simUrl: SIM_URL,
      backend: core.backend,
      platform,
      permissionState,
    }),
    billing: platform === 'ios' ? createSimulatedBilling(SIM_URL, owner) : null,
    notifications,
    locator,
    network,
    RadarMap: null,
    Stream: world.get().live ? LiveStream : SimulatedCamera,
    TimePicker: TimeInput,
  };
}
