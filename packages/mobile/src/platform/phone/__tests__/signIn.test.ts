// The nonce and the outcomes of a provider's sheet, with the sheets mocked.

import { expect, jest, test } from '@jest/globals';
import { sheets } from '../signIn/sheets';
import { signIn } from '../signIn/signIn';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('../signIn/sheets', () => ({ sheets: { apple: jest.fn() } }));
const sheet = jest.mocked(sheets.apple);

function rejectWith(code: string, message: string) {
  sheet.mockRejectedValue(Object.assign(new Error(message), { code }));
}

test('each attempt has a nonce of its own, sent as the sheet got it', async () => {
  sheet.mockResolvedValue({ idToken: 'token', authorizationCode: 'code' });
  const first = await signIn.requestCredential('apple');
  const second = await signIn.requestCredential('apple');

  expect(first).toEqual({
    provider: 'apple',
    idToken: 'token',
    authorizationCode: 'code',
    nonce: sheet.mock.calls[0]?.[0],
  });
  expect(first?.nonce).toMatch(/^[0-9a-f]{64}$/);
  expect(second?.nonce).not.toBe(first?.nonce);
});

test.each([
  ['1001', 'The operation couldn’t be completed.'],
  ['EUNSPECIFIED', 'E_SIGNIN_CANCELLED_ERROR'],
  ['access_denied', 'Permissions error'],
  ['authentication_error', 'User cancelled flow'],
  ['authentication_failed', '(org.openid.appauth.general error -3.)'],
  ['authentication_failed', '(Error de org.openid.appauth.general -3)'],
])('%s "%s" is a cancellation', async (code, message) => {
  rejectWith(code, message);
  expect(await signIn.requestCredential('apple')).toBeNull();
});

test('any other rejection, or a reply with no token, is a failure', async () => {
  rejectWith('authentication_failed', '(org.openid.appauth.general error -5.)');
  await expect(signIn.requestCredential('apple')).rejects.toThrow('-5');

  sheet.mockResolvedValue({ idToken: null });
  await expect(signIn.requestCredential('apple')).rejects.toThrow(
    'No ID token'
  );
});
