// What becomes of an FCM message, with the native libraries mocked.

import { beforeEach, expect, jest, test } from '@jest/globals';
import notifee from '@notifee/react-native';
import { AppRegistry, AppState } from 'react-native';
import { inbox } from '../alerts/inbox.android';

const mockStored = new Map<string, string>();
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async (key: string) => mockStored.get(key) ?? null,
    setItem: async (key: string, value: string) => mockStored.set(key, value),
  }),
}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: { createChannel: jest.fn(), displayNotification: jest.fn() },
  AndroidImportance: {},
  AndroidStyle: {},
  AndroidVisibility: {},
}));
jest.mock('../language', () => ({ phoneLanguage: () => 'en' }));

const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
inbox.open();
const receive = register.mock.calls[0]?.[1]();

const display = jest.mocked(notifee.displayNotification);
const shown = () =>
  display.mock.calls.map(([{ id, title }]) => `${id}: ${title}`);
const alert = (tag: string, title: string, time: string) => ({
  title,
  body: 'Seen just now.',
  tag,
  at: `2027-01-04T${time}:00.000Z`,
  bridgeId: tag,
});

beforeEach(() => {
  mockStored.clear();
  display.mockClear();
  AppState.currentState = 'background';
});

test('a late alert does not replace a newer one, but holds up no other bridge', async () => {
  await receive?.(alert('fremont', 'Down', '16:20'));
  await receive?.(alert('fremont', 'Up', '16:15'));
  await receive?.(alert('ballard', 'Up', '16:15'));
  await receive?.(alert('fremont', 'Up again', '16:30'));
  expect(shown()).toEqual([
    'fremont: Down',
    'ballard: Up',
    'fremont: Up again',
  ]);
});

test('the app gets an alert while it is open, and the task shows it otherwise', async () => {
  const listener = jest.fn();
  const stop = inbox.onMessage(listener);
  await receive?.(alert('fremont', 'Up', '16:15'));
  AppState.currentState = 'active';
  await receive?.(alert('fremont', 'Down', '16:20'));
  stop();

  expect(shown()).toEqual(['fremont: Up']);
  expect(listener.mock.calls).toEqual([[alert('fremont', 'Down', '16:20')]]);
});

test('a message that is not an alert is dropped', async () => {
  await receive?.({ title: 'Up' });
  expect(shown()).toEqual([]);
});
