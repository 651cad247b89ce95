// The simulated phone's own settings. Each browser profile is one phone.

import type { DevicePlatform } from '@spanlight/shared';
import { FIXED_USER } from '../../standIns/signIn';
import { cell } from './cell';

const KEY = 'simulation.phone';

const DEFAULTS = {
  airplane: false,
  /** A bridge's id, or `off`, or `imprecise`. */
  place: 's-miami-ave',
  owner: FIXED_USER,
  cancelsSignIn: false,
  allowsAlerts: true,
  askedForAlerts: false,
  platform: 'ios' as DevicePlatform,
};
type PhoneSettings = typeof DEFAULTS;

export const phone = cell<PhoneSettings>({
  ...DEFAULTS,
  ...(JSON.parse(localStorage.getItem(KEY) ?? '{}') as object),
});

export function setPhone(change: Partial<PhoneSettings>): void {
  phone.set({ ...phone.get(), ...change });
  localStorage.setItem(KEY, JSON.stringify(phone.get()));
}
