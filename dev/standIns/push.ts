// Stands in for the platform's push channel: it makes up a token, and hands
// over what the simulated gateways received for it.

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  endpoints,
  SECOND,
  type DevicePlatform,
  type PushMessage,
} from '@spanlight/shared';
import type { Backend } from '../../packages/mobile/src/platform/backend';
import type { PushService } from '../../packages/mobile/src/platform/push';
import { askSimulator } from './askSimulator';

const TOKEN_KEY = 'simulation.pushToken';

interface SimulatedPushOptions extends Pick<PushService, 'permissionState'> {
  simUrl: string;
  backend: Backend;
  platform: DevicePlatform;
}

async function ownToken(): Promise<string> {
  const token =
    (await AsyncStorage.getItem(TOKEN_KEY)) ??
    `phone-${Math.random().toString(36).slice(2)}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

export function createSimulatedPush({
  simUrl,
  backend,
  platform,
  permissionState,
}: SimulatedPushOptions): PushService {
  const known = ownToken();
  return {
    permissionState,
    register: token =>
      backend.call(endpoints.registerDevice, { body: { token, platform } }),
    onToken(listener) {
      void known.then(listener);
      return () => {};
    },
    onMessage(listener) {
      let seen = Infinity;
      async function collect(): Promise<void> {
        const pushes = await askSimulator<PushMessage[]>(
          `${simUrl}/pushes?token=${await known}`
        );
        pushes.slice(seen).forEach(listener);
        seen = pushes.length;
      }
      const poll = (): void => void collect().catch(() => {});
      const timer = setInterval(poll, SECOND);
      poll();
      return () => clearInterval(timer);
    },
  };
}
