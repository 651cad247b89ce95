// The phone's notification permission, and the banner that an alert becomes.

import type { PushMessage } from '@spanlight/shared';
import type {
  Notifications,
  PermissionState,
} from '../../../packages/mobile/src/platform/push';
import { cell } from '../state/cell';
import { phone, setPhone } from '../state/phone';

export const shownAlert = cell<PushMessage | null>(null);
export const tappedBridge = cell('');

export async function permissionState(): Promise<PermissionState> {
  const { askedForAlerts, allowsAlerts } = phone.get();
  if (!askedForAlerts) return 'undetermined';
  return allowsAlerts ? 'granted' : 'denied';
}

export const notifications: Notifications = {
  askPermission() {
    setPhone({ askedForAlerts: true });
    return permissionState();
  },
  async show(message) {
    if ((await permissionState()) === 'granted' && !phone.get().airplane)
      shownAlert.set(message);
  },
  launchBridgeId: async () => null,
  onTap: listener => tappedBridge.watch(() => listener(tappedBridge.get())),
  // The console is this phone's system settings.
  openSettings: () =>
    document.getElementsByName('Allow notifications')[0]?.focus(),
};
