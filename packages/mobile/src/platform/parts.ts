// Everything that the app needs from its host. An entry point hands these in,
// so no screen asks where it runs.

import type { Clock, Language } from '@spanlight/shared';
import type { ComponentType } from 'react';
import type { Backend } from './backend';
import type { BillingService } from './billing';
import type { Locator, NetworkState, SecretStorage } from './device';
import type { Notifications, PushService } from './push';
import type { SignInService } from './signIn';
import type { RadarMapProps, StreamProps, TimePickerProps } from './views';

/** What both builds need. The admin build needs nothing more. */
export interface CoreParts {
  backend: Backend;
  /** The phone's own clock, which the app corrects by the server's. */
  clock: Clock;
  /** The phone's language, used until the user or their account picks one. */
  language: Language;
  secrets: SecretStorage;
}

export interface Parts extends CoreParts {
  signIn: SignInService;
  push: PushService;
  notifications: Notifications;
  /** Null on a host with no store module. */
  billing: BillingService | null;
  locator: Locator;
  network: NetworkState;
  /** Null in a build without map keys, which draws its own chart instead. */
  RadarMap: ComponentType<RadarMapProps> | null;
  Stream: ComponentType<StreamProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
