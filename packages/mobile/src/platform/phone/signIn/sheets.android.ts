// The providers on Android: Apple's web page, Google through the system's
// Credential Manager, and Facebook in the browser.

import { appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { signUpWithGoogle } from 'react-native-credentials-manager';
import { requireKey } from '../../../config/keys';
import { facebookInBrowser } from './browserSheets';
import type { Sheets } from './types';

export const sheets: Sheets = {
  async apple(nonce) {
    appleAuthAndroid.configure({
      clientId: requireKey('APPLE_SERVICE_ID'),
      redirectUri: requireKey('APPLE_REDIRECT_URL'),
      responseType: appleAuthAndroid.ResponseType.ALL,
      scope: appleAuthAndroid.Scope.EMAIL,
      nonce,
    });
    const reply = await appleAuthAndroid.signIn();
    return { idToken: reply.id_token, authorizationCode: reply.code };
  },
  // The library's "sign up" offers every Google account on the phone, whether
  // or not it has been used here before.
  google: nonce =>
    signUpWithGoogle({
      serverClientId: requireKey('GOOGLE_WEB_CLIENT_ID'),
      autoSelectEnabled: false,
      nonce,
    }),
  facebook: facebookInBrowser,
};
