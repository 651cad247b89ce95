// Starts the real app with quiet parts, any of which a test can replace.

import { afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import App from '../../packages/mobile/App';
import { createMemoryBackend } from './memoryBackend';

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T16:00:00Z') });
  await AsyncStorage.clear();
});
afterEach(() => jest.clearAllTimers());

const never = () => () => {};

export const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

export async function startApp(replaced = {}) {
  const parts = {
    backend: createMemoryBackend(),
    clock: { now: () => Date.now() },
    language: 'en',
    secrets: {
      read: async () => null,
      write: async () => {},
      clear: async () => {},
    },
    signIn: {
      requestCredential: async provider => ({
        provider,
        idToken: 'a',
        nonce: 'b',
      }),
    },
    push: {
      onToken: never,
      onMessage: never,
      permissionState: async () => 'granted',
    },
    notifications: { launchBridgeId: async () => null, onTap: never },
    network: { watch: never },
    billing: null,
    Stream: () => null,
    ...replaced,
  };
  const { unmount } = render(<App parts={parts} />);
  // Reading the saved state, then the first replies.
  await pass(0);
  await pass(100);
  return { backend: parts.backend, unmount };
}
