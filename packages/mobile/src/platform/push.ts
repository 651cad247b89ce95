// How alerts reach the phone, and how they are shown.

import type { PushMessage } from '@spanlight/shared';
import type { Unsubscribe } from './device';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Tells the host's push token once it is known, and again if it changes. */
  onToken(listener: (token: string) => void): Unsubscribe;
  /** Gives the token to the signed-in account, by `PUT /device-token`. */
  register(token: string): Promise<void>;
  /** Alerts that arrive while the app is open. The app shows them. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  permissionState(): Promise<PermissionState>;
}

export interface Notifications {
  askPermission(): Promise<PermissionState>;
  show(message: PushMessage): Promise<void>;
  /** The bridge of the alert whose tap started the app, if one did. */
  launchBridgeId(): Promise<string | null>;
  onTap(listener: (bridgeId: string) => void): Unsubscribe;
  openSettings(): void;
}
