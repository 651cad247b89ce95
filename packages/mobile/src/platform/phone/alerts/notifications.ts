// Showing alerts, and hearing of taps both on Notifee's and on the system's.

import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { bridgeIdSchema } from '@spanlight/shared';
import { Linking } from 'react-native';
import type { Notifications } from '../../push';
import { inbox } from './inbox';
import { askPermission } from './permission';
import { showAlert } from './show';

function bridgeIdOf(notification?: Notification): string | null {
  return bridgeIdSchema.safeParse(notification?.data?.bridgeId).data ?? null;
}

/** Call as the bundle loads: Notifee wants its background handler by then. */
export function createNotifications(): Notifications {
  const listeners = new Set<(bridgeId: string) => void>();

  function relayTap({ type, detail }: Event): void {
    const bridgeId = bridgeIdOf(detail.notification);
    if (type === EventType.PRESS && bridgeId) {
      listeners.forEach(listener => listener(bridgeId));
    }
  }
  notifee.onForegroundEvent(relayTap);
  notifee.onBackgroundEvent(event => Promise.resolve(relayTap(event)));

  return {
    askPermission,
    show: showAlert,
    async launchBridgeId() {
      const launch = await notifee.getInitialNotification();
      return (
        (await inbox.systemTaps?.launchBridgeId()) ??
        bridgeIdOf(launch?.notification)
      );
    },
    onTap(listener) {
      listeners.add(listener);
      const stopSystemTaps = inbox.systemTaps?.onTap(listener);
      return () => {
        listeners.delete(listener);
        stopSystemTaps?.();
      };
    },
    openSettings: () => void Linking.openSettings(),
  };
}
