// The platform's own push gateway: its token, and the alerts that it brings.

import { endpoints } from '@spanlight/shared';
import type { Backend } from '../../backend';
import type { PushService } from '../../push';
import PushToken from '../../specs/NativePushToken';
import { devicePlatform } from '../devicePlatform';
import { inbox } from './inbox';
import { permissionState } from './permission';

export function createPush(backend: Backend): PushService {
  inbox.open();
  return {
    onToken(listener) {
      const subscription = PushToken.onToken(listener);
      PushToken.requestToken();
      return () => subscription.remove();
    },
    register: token =>
      backend.call(endpoints.registerDevice, {
        body: { token, platform: devicePlatform },
      }),
    onMessage: listener => inbox.onMessage(listener),
    permissionState,
  };
}
