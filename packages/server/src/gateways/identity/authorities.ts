// Who may vouch for a driver: each provider's issuer names and addresses.

import type { Provider } from '@spanlight/shared';

export interface TokenIssuer {
  issuers: string[];
  keysUrl: string;
}

export interface IdentityAuthorities extends Record<Provider, TokenIssuer> {
  apple: TokenIssuer & { tokenUrl: string; revokeUrl: string };
}

export const IDENTITY_AUTHORITIES: IdentityAuthorities = {
  apple: {
    issuers: ['https://appleid.apple.com'],
    keysUrl: 'https://appleid.apple.com/auth/keys',
    tokenUrl: 'https://appleid.apple.com/auth/token',
    revokeUrl: 'https://appleid.apple.com/auth/revoke',
  },
  google: {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
  facebook: {
    issuers: ['https://www.facebook.com'],
    keysUrl: 'https://limited.facebook.com/.well-known/oauth/openid/jwks/',
  },
};
