// The OAuth token with which a service account calls Google's APIs, kept until
// shortly before it expires.

import { createPrivateKey } from 'node:crypto';
import { HOUR, MINUTE, SECOND, type Clock } from '@spanlight/shared';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { ServiceAccount } from '../config/settings';
import { fetchText } from './fetchText';

/** A token that is handed out stays good for at least this long. */
const MARGIN = 5 * MINUTE;

const grantSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

interface GoogleAccess {
  token(): Promise<string>;
  /** For when Google refuses a token that has not yet expired. */
  forget(): void;
}

export function googleAccess(
  account: ServiceAccount,
  scope: string,
  clock: Clock
): GoogleAccess {
  const key = createPrivateKey(account.private_key);
  let held: { token: string; renewAt: number } | null = null;
  let inFlight: Promise<string> | null = null;

  async function request(): Promise<string> {
    const now = clock.now();
    const assertion = await new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + HOUR))
      .sign(key);
    const reply = await fetchText(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    const grant = grantSchema.parse(JSON.parse(reply));
    held = {
      token: grant.access_token,
      renewAt: now + grant.expires_in * SECOND - MARGIN,
    };
    return held.token;
  }

  return {
    token() {
      if (held && clock.now() < held.renewAt) {
        return Promise.resolve(held.token);
      }
      inFlight ??= request().finally(() => (inFlight = null));
      return inFlight;
    },
    forget() {
      held = null;
    },
  };
}
