// Opens a provider's sheet with a fresh nonce, which ties its ID token to this
// one attempt.

import 'react-native-get-random-values';
import type { SignInService } from '../../signIn';
import { isCancellation } from './cancellation';
import { sheets } from './sheets';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

function randomNonce(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(32));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export const signIn: SignInService = {
  async requestCredential(provider) {
    const nonce = randomNonce();
    try {
      const { idToken, authorizationCode } = await sheets[provider](nonce);
      if (!idToken) throw new Error(`No ID token came from ${provider}.`);
      return { provider, idToken, nonce, authorizationCode };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
