import { expect, it } from 'vitest';
import { readSettings } from '../settings';

const DATABASE_URL = 'postgres://localhost/spanlight';

it('needs only the database, and leaves Florida off', () => {
  expect(
    readSettings({ DATABASE_URL, FLORIDA_FEED_URL: '' }).FLORIDA_FEED_URL
  ).toBeUndefined();
});

it.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL: is needed'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ FACEBOOK_APP_ID: '1' }, 'SECRET_KEY: is needed'],
  [{ APNS_KEY: '-----BEGIN nonsense' }, 'APNS_KEY: is not a private key'],
  [{ FCM_SERVICE_ACCOUNT: '{' }, 'FCM_SERVICE_ACCOUNT: must be the JSON'],
  [{ AIS_RECEIVERS: 'somewhere' }, 'must look like'],
])('names what is wrong with %o', (setting, message) => {
  expect(() => readSettings({ DATABASE_URL, ...setting })).toThrow(message);
});
