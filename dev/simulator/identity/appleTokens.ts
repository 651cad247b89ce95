// Apple's token and revocation endpoints, as strict as the real ones about the
// client's secret and about how long and how often a code can be used.

import { randomUUID } from 'node:crypto';
import { MINUTE } from '@spanlight/shared';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import type { SimContext, SimPart } from '../part';
import { APPLE_TEAM_ID, APPLE_WEB_CLIENT } from './clients';
import { newAppleKeyPair, toPem } from './keys';

const KEY_ID = 'SIMSIGNIN1';
const CODE_LIFETIME = 5 * MINUTE;
const LONGEST_SECRET_SEC = 15_777_000;

const clientSchema = z.strictObject({
  client_id: z.string(),
  client_secret: z.string(),
});
type Client = z.infer<typeof clientSchema>;

const exchangeSchema = clientSchema.extend({
  grant_type: z.literal('authorization_code'),
  code: z.string(),
  redirect_uri: z.string().optional(),
});

const revocationSchema = clientSchema.extend({
  token: z.string(),
  token_type_hint: z.literal('refresh_token'),
});

interface Grant {
  subject: string;
  clientId: string;
  at: number;
}

interface SimulatedAppleTokens extends SimPart {
  urls: { tokenUrl: string; revokeUrl: string };
  issueCode(subject: string, clientId: string): string;
  revoked(): string[];
}

export function simulateAppleTokens({
  clock,
  url,
  router,
}: SimContext): SimulatedAppleTokens {
  const { privateKey, publicKey } = newAppleKeyPair();
  const codes = new Map<string, Grant>();
  const refreshTokens = new Map<string, Grant>();
  const revoked: string[] = [];

  function isGenuine(client: Client): Promise<boolean> {
    return jwtVerify(client.client_secret, publicKey, {
      algorithms: ['ES256'],
      issuer: APPLE_TEAM_ID,
      subject: client.client_id,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock.now()),
    }).then(
      ({ protectedHeader, payload: { iat = 0, exp = 0 } }) =>
        protectedHeader.kid === KEY_ID && exp - iat <= LONGEST_SECRET_SEC,
      () => false
    );
  }

  /** Returns the endpoint's address. `answer` refuses the grant with null. */
  function endpoint<Form extends Client>(
    name: string,
    schema: z.ZodType<Form>,
    answer: (form: Form) => object | null
  ): string {
    const path = `/identity/apple/${name}`;
    router.post(path, async (request, reply) => {
      const refuse = (error: string): void =>
        void reply.status(400).json({ error });
      const { data: form } = schema.safeParse(request.body);
      if (!form || !request.is('urlencoded')) return refuse('invalid_request');
      if (!(await isGenuine(form))) return refuse('invalid_client');
      const body = answer(form);
      if (!body) return refuse('invalid_grant');
      reply.json(body);
    });
    return url + path;
  }

  const tokenUrl = endpoint('token', exchangeSchema, form => {
    const grant = codes.get(form.code);
    codes.delete(form.code);
    const { id, redirectUrl } = APPLE_WEB_CLIENT;
    if (
      grant?.clientId !== form.client_id ||
      clock.now() >= grant.at + CODE_LIFETIME ||
      form.redirect_uri !== (grant.clientId === id ? redirectUrl : undefined)
    ) {
      return null;
    }
    const token = `r.${randomUUID()}`;
    refreshTokens.set(token, grant);
    return { refresh_token: token, token_type: 'Bearer' };
  });

  const revokeUrl = endpoint('revoke', revocationSchema, form => {
    const grant = refreshTokens.get(form.token);
    // Revoking a token that is already void succeeds.
    if (!grant) return {};
    if (grant.clientId !== form.client_id) return null;
    refreshTokens.delete(form.token);
    revoked.push(grant.subject);
    return {};
  });

  return {
    settings: {
      APPLE_TEAM_ID,
      APPLE_SIGN_IN_KEY_ID: KEY_ID,
      APPLE_SIGN_IN_KEY: toPem(privateKey),
      APPLE_SERVICE_ID: APPLE_WEB_CLIENT.id,
      APPLE_REDIRECT_URL: APPLE_WEB_CLIENT.redirectUrl,
    },
    urls: { tokenUrl, revokeUrl },
    issueCode(subject, clientId) {
      const code = `c.${randomUUID()}`;
      codes.set(code, { subject, clientId, at: clock.now() });
      return code;
    },
    revoked: () => [...revoked],
  };
}
