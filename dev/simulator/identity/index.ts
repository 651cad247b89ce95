// The three sign-in providers. They sign real ID tokens, under issuer names
// and keys of their own that a production server does not know.

import { createHash, randomUUID, type KeyObject } from 'node:crypto';
import {
  MINUTE,
  providerSchema,
  SECOND,
  type Credential,
  type Provider,
} from '@spanlight/shared';
import { SignJWT, type JWTHeaderParameters, type JWTPayload } from 'jose';
import { z } from 'zod';
import type {
  IdentityAuthorities,
  TokenIssuer,
} from '../../../packages/server/src/gateways/identity/authorities';
import type { SimContext, SimPart } from '../part';
import { simulateAppleTokens } from './appleTokens';
import { CLIENT_IDS } from './clients';
import { sharedRsaPair } from './keys';

const KEY_ID = 'sim-identity';
const TOKEN_LIFETIME_SEC = (10 * MINUTE) / SECOND;

const signInRequestSchema = z.object({
  provider: providerSchema,
  subject: z.string().regex(/^[ -~]{1,255}$/),
});

/** What to change in a token before it is signed. */
interface Tampering {
  claims?: JWTPayload;
  header?: Partial<JWTHeaderParameters>;
  key?: KeyObject | Uint8Array;
}

interface SimulatedIdentity extends SimPart {
  authorities: IdentityAuthorities;
  credentialFor(
    provider: Provider,
    subject: string,
    tamper?: Tampering
  ): Promise<Credential>;
  /** The subjects whose Apple token has been revoked, oldest first. */
  revoked(): string[];
  /** Makes that endpoint reply 503 until it is called with false. */
  fail(endpoint: 'keys' | 'token' | 'revoke', isFailing: boolean): void;
}

export async function simulateIdentity(
  context: SimContext
): Promise<SimulatedIdentity> {
  const { clock, url, router } = context;
  const { privateKey, publicKey } = await sharedRsaPair();
  const failing = new Map<string, boolean>();

  router.all('/identity/:provider/:endpoint', (request, reply, next) => {
    if (failing.get(request.params.endpoint)) reply.sendStatus(503);
    else next();
  });
  const apple = simulateAppleTokens(context);

  const issuerOf = (provider: Provider): string =>
    `${url}/identity/${provider}`;
  const authorityOf = (provider: Provider): TokenIssuer => ({
    issuers: [issuerOf(provider)],
    keysUrl: `${issuerOf(provider)}/keys`,
  });

  async function credentialFor(
    provider: Provider,
    subject: string,
    tamper: Tampering = {}
  ): Promise<Credential> {
    const isApple = provider === 'apple';
    const nonce = randomUUID();
    const iat = Math.floor(clock.now() / SECOND);
    const claims: JWTPayload = {
      iss: issuerOf(provider),
      aud: CLIENT_IDS[provider],
      sub: subject,
      iat,
      exp: iat + TOKEN_LIFETIME_SEC,
      nonce: isApple ? createHash('sha256').update(nonce).digest('hex') : nonce,
      email: `${subject}@example.com`,
      ...(provider !== 'facebook' && { email_verified: true }),
      ...tamper.claims,
    };
    const idToken = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID, ...tamper.header })
      .sign(tamper.key ?? privateKey);
    const authorizationCode = isApple
      ? apple.issueCode(subject, String(claims.aud))
      : undefined;
    return { provider, idToken, nonce, authorizationCode };
  }

  router.get('/identity/:provider/keys', (_request, reply) => {
    const key = publicKey.export({ format: 'jwk' });
    reply.json({ keys: [{ ...key, kid: KEY_ID, alg: 'RS256', use: 'sig' }] });
  });

  router.post('/sign-in', async (request, reply) => {
    const { provider, subject } = signInRequestSchema.parse(request.body);
    reply.json(await credentialFor(provider, subject));
  });

  return {
    settings: {
      ...apple.settings,
      APP_ID: CLIENT_IDS.apple,
      GOOGLE_CLIENT_IDS: CLIENT_IDS.google,
      FACEBOOK_APP_ID: CLIENT_IDS.facebook,
    },
    authorities: {
      apple: { ...authorityOf('apple'), ...apple.urls },
      google: authorityOf('google'),
      facebook: authorityOf('facebook'),
    },
    credentialFor,
    revoked: apple.revoked,
    fail: (endpoint, isFailing) => void failing.set(endpoint, isFailing),
  };
}
