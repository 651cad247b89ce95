// Sign-in with Apple, Google and Facebook. Each is on once its settings are.

import {
  providerSchema,
  Refusal,
  type Clock,
  type Provider,
} from '@spanlight/shared';
import type { Settings } from '../../config/settings';
import { appleTokens } from './appleTokens';
import type { IdentityAuthorities } from './authorities';
import { idTokenVerifier, type VerifyIdToken } from './idTokens';

export { IDENTITY_AUTHORITIES, type IdentityAuthorities } from './authorities';

export interface IdentityGateway {
  providers: Provider[];
  /** Says nothing of whether the token has been used before. */
  verify: VerifyIdToken;
  /**
   * Returns what `revokeAppleToken` takes. A code is good once, for 5 minutes,
   * and only for the client that its ID token names: by default the iOS app.
   */
  exchangeAppleCode(code: string, clientId?: string): Promise<string>;
  revokeAppleToken(refreshToken: string): Promise<void>;
}

function whenOn<Part>(part: Part | null | undefined): Part {
  if (part) return part;
  throw new Refusal('unavailable', 'Sign-in with this provider is off.');
}

export function createIdentityGateway(
  settings: Settings,
  authorities: IdentityAuthorities,
  clock: Clock
): IdentityGateway {
  const apple = appleTokens(settings, authorities.apple, clock);
  const clientIds: Record<Provider, string[]> = {
    apple: apple?.clientIds ?? [],
    google: settings.GOOGLE_CLIENT_IDS ?? [],
    facebook: settings.FACEBOOK_APP_ID ? [settings.FACEBOOK_APP_ID] : [],
  };
  const providers = providerSchema.options.filter(
    provider => clientIds[provider].length > 0
  );
  const verifiers = new Map(
    providers.map(provider => [
      provider,
      idTokenVerifier(authorities[provider], clientIds[provider], clock),
    ])
  );

  return {
    providers,
    verify: async credential =>
      whenOn(verifiers.get(credential.provider))(credential),
    exchangeAppleCode: async (code, clientId = settings.APP_ID) =>
      whenOn(apple).exchange(code, clientId),
    revokeAppleToken: async refreshToken => whenOn(apple).revoke(refreshToken),
  };
}
