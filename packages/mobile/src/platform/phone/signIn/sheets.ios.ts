// The providers on iOS: Apple's own sheet, and the browser for the other two.

import { appleAuth } from '@invertase/react-native-apple-authentication';
import { facebookInBrowser, googleInBrowser } from './browserSheets';
import type { Sheets } from './types';

export const sheets: Sheets = {
  async apple(nonce) {
    const reply = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
      nonce,
    });
    return {
      idToken: reply.identityToken,
      authorizationCode: reply.authorizationCode ?? undefined,
    };
  },
  google: googleInBrowser,
  facebook: facebookInBrowser,
};
