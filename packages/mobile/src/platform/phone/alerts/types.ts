// What differs between the platforms in how a pushed alert reaches the app.

import type { Notifications, PushService } from '../../push';

/** Alerts from the platform's gateway. */
export interface Inbox extends Pick<PushService, 'onMessage'> {
  /** Call as the bundle loads: an alert may be what started the process. */
  open(): void;
  /** Taps on alerts that the system showed itself, if it shows any. */
  systemTaps?: Pick<Notifications, 'launchBridgeId' | 'onTap'>;
}
