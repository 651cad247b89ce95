// The identity gateway against the simulated providers.

import { generateKeyPairSync } from 'node:crypto';
import { MINUTE, providerSchema, signInSchema } from '@spanlight/shared';
import fc from 'fast-check';
import { decodeJwt, decodeProtectedHeader, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { simulateIdentity } from '../../dev/simulator/identity';
import {
  APPLE_WEB_CLIENT,
  CLIENT_IDS,
} from '../../dev/simulator/identity/clients';
import {
  newAppleKeyPair,
  sharedRsaPair,
  toPem,
} from '../../dev/simulator/identity/keys';
import {
  createIdentityGateway,
  IDENTITY_AUTHORITIES,
} from '../../packages/server/src/gateways/identity';
import { gatewaySettings, postJson, startSimContext } from './simContext';

const stranger = generateKeyPairSync('rsa', { modulusLength: 2048 });
const publicPem = (await sharedRsaPair()).publicKey.export({
  type: 'spki',
  format: 'pem',
});

async function start(changes = {}) {
  const context = await startSimContext();
  const sim = await simulateIdentity(context);
  const settings = gatewaySettings({
    SECRET_KEY: 's'.repeat(32),
    ...sim.settings,
    ...changes,
  });
  const gateway = createIdentityGateway(
    settings,
    sim.authorities,
    context.clock
  );
  const appleCode = async () =>
    String((await sim.credentialFor('apple', 'ana')).authorizationCode);
  return { ...context, sim, settings, gateway, appleCode };
}

function expectRefusal(attempt, code = 'invalid_token') {
  return expect(attempt).rejects.toMatchObject({ code });
}

describe.each(providerSchema.options)('an ID token from %s', provider => {
  it('names the driver', async () => {
    const { url, gateway, clock } = await start();
    const reply = await postJson(`${url}/sign-in`, {
      provider,
      subject: 'ana',
    });
    expect(
      await gateway.verify(signInSchema.parse(await reply.json()))
    ).toEqual({
      subject: 'ana',
      email: 'ana@example.com',
      expiresAt: clock.now() + 10 * MINUTE,
      clientId: CLIENT_IDS[provider],
    });
  });

  it('is refused from the instant that it expires', async () => {
    const { sim, gateway, clock } = await start();
    const credential = await sim.credentialFor(provider, 'ana');
    clock.advance(10 * MINUTE - 1);
    expect((await gateway.verify(credential)).expiresAt).toBe(clock.advance(1));
    await expectRefusal(gateway.verify(credential));
  });

  it.each([
    ['signed by a stranger', { key: stranger.privateKey }],
    ['under an unknown key id', { header: { kid: 'other' } }],
    ['signed with another algorithm', { header: { alg: 'PS256' } }],
    [
      'with the public key as its HMAC secret',
      { header: { alg: 'HS256' }, key: Buffer.from(publicPem) },
    ],
    ['for another app', { claims: { aud: 'other.app' } }],
    [
      'shared with another app',
      { claims: { aud: [CLIENT_IDS[provider], 'other.app'] } },
    ],
    ['from another issuer', { claims: { iss: 'other' } }],
    ['for another nonce', { claims: { nonce: 'other' } }],
    ['without a nonce', { claims: { nonce: undefined } }],
    ['without an expiry', { claims: { exp: undefined } }],
    ['without a subject', { claims: { sub: undefined } }],
  ])('is refused %s', async (_name, tamper) => {
    const { sim, gateway } = await start();
    await expectRefusal(
      gateway.verify(await sim.credentialFor(provider, 'ana', tamper))
    );
  });

  it('is refused unsigned, or with its claims swapped', async () => {
    const { sim, gateway } = await start();
    const credential = await sim.credentialFor(provider, 'ana');
    const claims = { ...decodeJwt(credential.idToken), sub: 'ben' };
    const unsigned = new UnsecuredJWT(claims).encode();
    const swapped = credential.idToken
      .split('.')
      .with(1, unsigned.split('.')[1])
      .join('.');
    for (const idToken of [unsigned, swapped]) {
      await expectRefusal(gateway.verify({ ...credential, idToken }));
    }
  });

  it("is refused under production's issuers, given the simulator's settings", async () => {
    const { sim, settings, clock, router, url } = await start();
    const { issuers } = IDENTITY_AUTHORITIES[provider];
    const production = keysUrl =>
      createIdentityGateway(
        settings,
        { ...sim.authorities, [provider]: { issuers, keysUrl } },
        clock
      );
    const plain = await sim.credentialFor(provider, 'ana');
    const claims = { iss: issuers[0] };
    const posing = await sim.credentialFor(provider, 'ana', { claims });
    const genuine = await sim.credentialFor(provider, 'ana', {
      claims,
      key: stranger.privateKey,
    });
    // The stranger plays the real provider, and even uses the same key id.
    const { kid } = decodeProtectedHeader(plain.idToken);
    router.get('/real-keys', (_request, reply) => {
      reply.json({
        keys: [{ ...stranger.publicKey.export({ format: 'jwk' }), kid }],
      });
    });

    const real = production(`${url}/real-keys`);
    expect((await real.verify(genuine)).subject).toBe('ana');
    await expectRefusal(real.verify(plain));
    await expectRefusal(real.verify(posing));
    await expectRefusal(
      production(sim.authorities[provider].keysUrl).verify(plain)
    );
  });
});

describe('verifying', () => {
  it("refuses one provider's token as another's", async () => {
    const { sim, gateway } = await start();
    const claims = { aud: CLIENT_IDS.google };
    const credential = await sim.credentialFor('facebook', 'ana', { claims });
    await expectRefusal(gateway.verify({ ...credential, provider: 'google' }));
  });

  it("wants Apple's raw nonce, not the hash that the token shows", async () => {
    const { sim, gateway } = await start();
    const credential = await sim.credentialFor('apple', 'ana');
    const nonce = String(decodeJwt(credential.idToken).nonce);
    await expectRefusal(gateway.verify({ ...credential, nonce }));
  });

  it('refuses a token with any part replaced by junk', async () => {
    const { sim, gateway } = await start();
    const credential = await sim.credentialFor('google', 'ana');
    const header = fc
      .record(
        {
          alg: fc.constant('RS256'),
          kid: fc.jsonValue(),
          crit: fc.jsonValue(),
        },
        { requiredKeys: ['alg'] }
      )
      .map(value => JSON.stringify(value));
    const junk = fc
      .oneof(fc.string(), fc.json(), header)
      .map(text => Buffer.from(text).toString('base64url'));
    await fc.assert(
      fc.asyncProperty(fc.nat(2), fc.oneof(junk, fc.string()), (at, part) => {
        const idToken = credential.idToken.split('.').with(at, part).join('.');
        return expectRefusal(gateway.verify({ ...credential, idToken })).then(
          () => true
        );
      })
    );
  });

  it.each([
    ['apple', { email_verified: 'true' }, 'ana@example.com'],
    ['apple', { email_verified: 'false' }, null],
    ['google', { email_verified: false }, null],
    ['google', { email_verified: undefined }, null],
    ['google', { email: 'a@example.com, b@example.com' }, null],
    ['facebook', { email: undefined }, null],
  ] as const)(
    'reads the address from %s with %j as %s',
    async (provider, claims, email) => {
      const { sim, gateway } = await start();
      const credential = await sim.credentialFor(provider, 'ana', { claims });
      expect((await gateway.verify(credential)).email).toBe(email);
    }
  );

  it('is unavailable until it has the keys, and then keeps them', async () => {
    const { sim, gateway } = await start();
    const credential = await sim.credentialFor('google', 'ana');
    sim.fail('keys', true);
    await expectRefusal(gateway.verify(credential), 'unavailable');
    sim.fail('keys', false);
    await gateway.verify(credential);
    sim.fail('keys', true);
    expect((await gateway.verify(credential)).subject).toBe('ana');
  });

  it('is unavailable for a provider without its settings', async () => {
    const { sim, gateway } = await start({
      APPLE_SIGN_IN_KEY: '',
      GOOGLE_CLIENT_IDS: ',',
    });
    expect(gateway.providers).toEqual(['facebook']);
    await expectRefusal(
      gateway.verify(await sim.credentialFor('google', 'ana')),
      'unavailable'
    );
    await expectRefusal(gateway.exchangeAppleCode('code'), 'unavailable');
    await expectRefusal(gateway.revokeAppleToken('token'), 'unavailable');
  });
});

describe("Apple's refresh token", () => {
  it.each([CLIENT_IDS.apple, APPLE_WEB_CLIENT.id])(
    'is taken and revoked as %s',
    async aud => {
      const { sim, gateway, clock } = await start();
      const credential = await sim.credentialFor('apple', 'ana', {
        claims: { aud },
      });
      const { clientId } = await gateway.verify(credential);
      const token = await gateway.exchangeAppleCode(
        String(credential.authorizationCode),
        clientId
      );
      clock.advance(1_000_000 * MINUTE);
      await gateway.revokeAppleToken(token);
      await gateway.revokeAppleToken(token);
      expect(sim.revoked()).toEqual(['ana']);
    }
  );

  it('is not given for a code that is used or 5 minutes old', async () => {
    const { gateway, clock, appleCode } = await start();
    const [used, old] = [await appleCode(), await appleCode()];
    await gateway.exchangeAppleCode(used);
    await expect(gateway.exchangeAppleCode(used)).rejects.toThrow('400');
    clock.advance(5 * MINUTE);
    await expect(gateway.exchangeAppleCode(old)).rejects.toThrow('400');
  });

  it.each([
    ['APPLE_SIGN_IN_KEY', toPem(newAppleKeyPair().privateKey)],
    ['APPLE_SIGN_IN_KEY_ID', 'OTHERKEY01'],
    ['APPLE_TEAM_ID', 'OTHERTEAM1'],
  ])('is not given with the wrong %s', async (name, value) => {
    const { gateway, appleCode } = await start({ [name]: value });
    await expect(gateway.exchangeAppleCode(await appleCode())).rejects.toThrow(
      '400'
    );
  });

  it('can be revoked after a failed try', async () => {
    const { sim, gateway, appleCode } = await start();
    const token = await gateway.exchangeAppleCode(await appleCode());
    sim.fail('revoke', true);
    await expect(gateway.revokeAppleToken(token)).rejects.toThrow('503');
    expect(sim.revoked()).toEqual([]);
    sim.fail('revoke', false);
    await gateway.revokeAppleToken(token);
    expect(sim.revoked()).toEqual(['ana']);
  });
});
