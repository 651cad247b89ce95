// Which certificate chains pass for the App Store's.

import { X509Certificate } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAppleChain } from '../../dev/simulator/stores/appleChain';
import {
  createStoreGateways,
  STORE_AUTHORITIES,
} from '../../packages/server/src/gateways/stores';
import { appleSignatures } from '../../packages/server/src/gateways/stores/appleSignature';
import { gatewaySettings } from './simContext';

const payload = { signedDate: Date.parse('2020-06-01'), expiresDate: 1 };
const refused = { code: 'invalid_proof' };
const trusting = ({ rootPem }) =>
  appleSignatures(rootPem, new X509Certificate(rootPem).fingerprint256);
const encode = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

describe("the App Store's signature", () => {
  it('holds after the certificate that made it has expired', async () => {
    const chain = await createAppleChain({ notAfter: new Date('2021-01-01') });
    expect(await trusting(chain)(await chain.sign(payload))).toEqual(payload);
  });

  it.each([
    ["a developer's certificate", { leafOid: '1.2.840.113635.100.6.1.2' }],
    [
      "another of the root's authorities",
      { intermediateOid: '1.2.840.113635.100.6.2.14' },
    ],
    ['an issuer that is no authority', { intermediateIsCa: false }],
    ['a certificate that had expired', { notAfter: new Date('2020-01-01') }],
  ])('is refused from %s', async (_name, flaws) => {
    const chain = await createAppleChain(flaws);
    await expect(
      trusting(chain)(await chain.sign(payload))
    ).rejects.toMatchObject(refused);
  });

  it.each([0, 1, 2, 3])(
    "is refused from a stranger's key with %i of its own certificates",
    async count => {
      const [store, stranger] = await Promise.all([
        createAppleChain(),
        createAppleChain(),
      ]);
      const x5c = [...stranger.x5c.slice(0, count), ...store.x5c.slice(count)];
      await expect(
        trusting(store)(await stranger.sign(payload, x5c))
      ).rejects.toMatchObject(refused);
    }
  );

  it('is refused when edited, unsigned or malformed', async () => {
    const chain = await createAppleChain();
    const [header, body, signature] = (await chain.sign(payload)).split('.');
    for (const jws of [
      `${header}.${encode({ ...payload, expiresDate: 2 })}.${signature}`,
      `${encode({ alg: 'none', x5c: chain.x5c })}.${body}.`,
      await chain.sign(payload, chain.x5c.slice(0, 2)),
      await chain.sign(payload, ['AAAA', 'AAAA', 'AAAA']),
      await chain.sign({}),
      'not-a-jws',
    ]) {
      await expect(trusting(chain)(jws)).rejects.toMatchObject(refused);
    }
  });
});

describe('production settings', () => {
  const start = environment =>
    createStoreGateways(gatewaySettings(environment), STORE_AUTHORITIES, Date);

  it('leave both stores off when they are missing', () => {
    expect(start({})).toEqual({ apple: null, google: null });
  });

  it("can name no root but Apple's", async () => {
    const { rootPem } = await createAppleChain();
    for (const pem of [rootPem, '-----BEGIN CERTIFICATE----- torn']) {
      expect(() => start({ APPLE_ROOT_CERTIFICATE: pem })).toThrow(
        'APPLE_ROOT_CERTIFICATE: must be Apple Root CA - G3'
      );
    }
  });
});
