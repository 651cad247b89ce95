// A Google service account: its key file, and the OAuth endpoint that trades
// a signed assertion for an access token.

import { randomUUID } from 'node:crypto';
import { HOUR, SECOND } from '@spanlight/shared';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import { sharedRsaPair, toPem } from './identity/keys';
import type { SimContext } from './part';

export const GOOGLE_PROJECT_ID = 'spanlight-sim';
const LIFETIME_SEC = HOUR / SECOND;

const requestSchema = z.object({
  grant_type: z.literal('urn:ietf:params:oauth:grant-type:jwt-bearer'),
  assertion: z.string(),
});

interface SimulatedGoogleAccount {
  /** The JSON that Google's console would give the operator. */
  keyFile: string;
  /** Whether this Authorization header holds an unexpired token of ours. */
  accepts(authorization: string | undefined): boolean;
}

export async function simulateGoogleAccount(
  { clock, url, router }: SimContext,
  name: string,
  scope: string
): Promise<SimulatedGoogleAccount> {
  const { privateKey, publicKey } = await sharedRsaPair();
  const path = `/google-accounts/${name}/token`;
  const email = `${name}@${GOOGLE_PROJECT_ID}.example.com`;
  const expiries = new Map<string | undefined, number>();

  async function errorIn(assertion: string): Promise<string | null> {
    try {
      const { payload } = await jwtVerify(assertion, publicKey, {
        algorithms: ['RS256'],
        issuer: email,
        audience: url + path,
        requiredClaims: ['exp'],
        maxTokenAge: LIFETIME_SEC,
        clockTolerance: '1 minute',
        currentDate: new Date(clock.now()),
      });
      const { iat = 0, exp = 0 } = payload;
      if (exp - iat > LIFETIME_SEC) return 'invalid_grant';
      return payload.scope === scope ? null : 'invalid_scope';
    } catch {
      return 'invalid_grant';
    }
  }

  router.post(path, async (request, reply) => {
    const { data } = requestSchema.safeParse(request.body);
    const error =
      data && request.is('urlencoded')
        ? await errorIn(data.assertion)
        : 'invalid_request';
    if (error) return void reply.status(400).json({ error });
    const token = `ya29.${randomUUID()}`;
    expiries.set(`Bearer ${token}`, clock.now() + HOUR);
    reply.json({
      access_token: token,
      token_type: 'Bearer',
      expires_in: LIFETIME_SEC,
    });
  });

  return {
    keyFile: JSON.stringify({
      type: 'service_account',
      project_id: GOOGLE_PROJECT_ID,
      client_email: email,
      private_key: toPem(privateKey),
      token_uri: url + path,
    }),
    accepts: authorization => clock.now() < (expiries.get(authorization) ?? 0),
  };
}
