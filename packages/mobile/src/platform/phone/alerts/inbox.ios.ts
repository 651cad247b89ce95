// iOS shows an APNs alert itself unless the app is open, so the app hears only
// of those that arrive meanwhile, and of taps.

import { pushMessageSchema } from '@spanlight/shared';
import RemoteAlerts from '../../specs/NativeRemoteAlertsIOS';
import type { Inbox } from './types';

export const inbox: Inbox = {
  open: () => RemoteAlerts.startRelaying(),
  onMessage(listener) {
    const subscription = RemoteAlerts.onAlert(fields => {
      const message = pushMessageSchema.safeParse(fields).data;
      if (message) listener(message);
    });
    return () => subscription.remove();
  },
  systemTaps: {
    launchBridgeId: () => RemoteAlerts.takeTappedBridgeId(),
    onTap(listener) {
      const subscription = RemoteAlerts.onTap(async () => {
        const bridgeId = await RemoteAlerts.takeTappedBridgeId();
        if (bridgeId) listener(bridgeId);
      });
      return () => subscription.remove();
    },
  },
};
