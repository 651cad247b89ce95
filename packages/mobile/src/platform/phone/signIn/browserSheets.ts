// Sign-in in the system's browser: OpenID Connect's code flow with PKCE, which
// needs no client secret.

import { authorize, type AuthConfiguration } from 'react-native-app-auth';
import { requireKey } from '../../../config/keys';
import type { ProviderTokens } from './types';

type Client = Required<
  Pick<AuthConfiguration, 'clientId' | 'redirectUrl' | 'serviceConfiguration'>
>;

async function openBrowser(
  client: Client,
  nonce: string
): Promise<ProviderTokens> {
  const { idToken } = await authorize({
    ...client,
    scopes: ['openid', 'email'],
    additionalParameters: { nonce },
  });
  return { idToken };
}

export function googleInBrowser(nonce: string): Promise<ProviderTokens> {
  const clientId = requireKey('GOOGLE_IOS_CLIENT_ID');
  const scheme = clientId.split('.').reverse().join('.');
  return openBrowser(
    {
      clientId,
      redirectUrl: `${scheme}:/oauth2redirect`,
      serviceConfiguration: {
        authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
        tokenEndpoint: 'https://oauth2.googleapis.com/token',
      },
    },
    nonce
  );
}

export function facebookInBrowser(nonce: string): Promise<ProviderTokens> {
  const clientId = requireKey('FACEBOOK_APP_ID');
  return openBrowser(
    {
      clientId,
      // Without the last slash, Facebook refuses to exchange the code.
      redirectUrl: `fb${clientId}://authorize/`,
      serviceConfiguration: {
        authorizationEndpoint: 'https://www.facebook.com/dialog/oauth',
        tokenEndpoint: 'https://graph.facebook.com/oauth/access_token',
      },
    },
    nonce
  );
}
