// The session token, in the iOS keychain or the Android keystore.

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStorage } from '../device';

export const keychain: SecretStorage = {
  async read() {
    const entry = await getGenericPassword();
    return entry ? entry.password : null;
  },
  async write(secret) {
    await setGenericPassword('session', secret, {
      // A session has one push token, so it must not follow a backup to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword();
  },
};
