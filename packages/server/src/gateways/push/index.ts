// The platforms' own push gateways. Each is null until its settings are given.

import type { Clock, DevicePlatform } from '@spanlight/shared';
import type { Settings } from '../../config/settings';
import { apnsGateway } from './apns';
import { fcmGateway } from './fcm';
import type { PushGateway } from './gateway';

export type { PushOutcome, SendPush } from './gateway';

export type PushGateways = Record<DevicePlatform, PushGateway | null>;

export function createPushGateways(
  settings: Settings,
  clock: Clock
): PushGateways {
  return {
    ios: apnsGateway(settings, clock),
    android: fcmGateway(settings, clock),
  };
}
