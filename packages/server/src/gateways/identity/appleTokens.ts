// Apple's refresh tokens. We take one at sign-in only because Apple requires
// it to be revoked when the account is deleted.

import { createPrivateKey } from 'node:crypto';
import { MINUTE, SECOND, type Clock } from '@spanlight/shared';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Settings } from '../../config/settings';
import { fetchText } from '../fetchText';
import type { IdentityAuthorities } from './authorities';

/** The app gives a whole sign-in 10 s, and fetching keys may have taken 5. */
const TIME_LIMIT = 4 * SECOND;

const grantSchema = z.object({ refresh_token: z.string() });

interface AppleTokens {
  /** iOS signs in as the app, and Android as a Services ID on Apple's page. */
  clientIds: string[];
  exchange(code: string, clientId: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

export function appleTokens(
  settings: Settings,
  { tokenUrl, revokeUrl }: IdentityAuthorities['apple'],
  clock: Clock
): AppleTokens | null {
  const {
    APP_ID: appId,
    APPLE_SERVICE_ID: serviceId,
    APPLE_REDIRECT_URL: redirectUrl,
    APPLE_TEAM_ID: teamId,
    APPLE_SIGN_IN_KEY_ID: keyId,
    APPLE_SIGN_IN_KEY: pem,
  } = settings;
  if (!teamId || !keyId || !pem) return null;
  const key = createPrivateKey(pem);

  async function call(
    url: string,
    clientId: string,
    form: Record<string, string>
  ): Promise<string> {
    const now = clock.now();
    const secret = await new SignJWT({ iss: teamId, sub: clientId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setAudience('https://appleid.apple.com')
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + 5 * MINUTE))
      .sign(key);
    return fetchText(url, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: secret,
        ...form,
      }),
      timeLimit: TIME_LIMIT,
    });
  }

  return {
    clientIds: serviceId ? [appId, serviceId] : [appId],
    async exchange(code, clientId) {
      const reply = await call(tokenUrl, clientId, {
        grant_type: 'authorization_code',
        code,
        ...(clientId !== appId && redirectUrl && { redirect_uri: redirectUrl }),
      });
      // Only the client that took a token can revoke it, so they stay together.
      return `${clientId} ${grantSchema.parse(JSON.parse(reply)).refresh_token}`;
    },
    async revoke(refreshToken) {
      const [clientId = '', token = ''] = refreshToken.split(' ');
      await call(revokeUrl, clientId, {
        token,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
