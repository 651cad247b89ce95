// Checks one provider's OpenID Connect ID tokens against its published keys.

import { createHash } from 'node:crypto';
import {
  Refusal,
  SECOND,
  type Clock,
  type Credential,
  type Provider,
} from '@spanlight/shared';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import type { TokenIssuer } from './authorities';

export interface Identity {
  subject: string;
  /** Only a valid address that the provider vouches for. */
  email: string | null;
  /** From this instant the token is refused. */
  expiresAt: number;
  /** Which of our clients the token was issued to. */
  clientId: string;
}

export type VerifyIdToken = (credential: Credential) => Promise<Identity>;

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  // A token that is also meant for somebody else is not ours alone to trust.
  aud: z.string().or(z.tuple([z.string()]).transform(([only]) => only)),
  exp: z.int(),
  nonce: z.string(),
  email: z.email().max(254).nullable().catch(null),
  email_verified: z.unknown().optional(),
});
type Claims = z.infer<typeof claimsSchema>;

function invalidToken(): Refusal {
  return new Refusal('invalid_token', 'The ID token is not valid.');
}

function expectedNonce({ provider, nonce }: Credential): string {
  return provider === 'apple'
    ? createHash('sha256').update(nonce).digest('hex')
    : nonce;
}

/** Apple may spell its flag as a string. Facebook has no flag at all. */
function vouchesForEmail(provider: Provider, claims: Claims): boolean {
  const flag = claims.email_verified ?? provider === 'facebook';
  return flag === true || flag === 'true';
}

/** A key that the provider lacks is the token's fault. An outage is not. */
function publishedKeys(url: string): JWTVerifyGetKey {
  const findKey = createRemoteJWKSet(new URL(url));
  return header =>
    findKey(header).catch((error: unknown) => {
      throw error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
        ? invalidToken()
        : new Refusal('unavailable', 'The provider could not be reached.');
    });
}

export function idTokenVerifier(
  { issuers, keysUrl }: TokenIssuer,
  clientIds: string[],
  clock: Clock
): VerifyIdToken {
  const keys = publishedKeys(keysUrl);
  return async credential => {
    const { payload } = await jwtVerify(credential.idToken, keys, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: clientIds,
      currentDate: new Date(clock.now()),
    }).catch((error: unknown) => {
      // jose's errors carry the claims, address included, and must not be logged.
      throw error instanceof Refusal ? error : invalidToken();
    });
    const { data: claims } = claimsSchema.safeParse(payload);
    if (claims?.nonce !== expectedNonce(credential)) throw invalidToken();
    return {
      subject: claims.sub,
      email: vouchesForEmail(credential.provider, claims) ? claims.email : null,
      expiresAt: claims.exp * SECOND,
      clientId: claims.aud,
    };
  };
}
