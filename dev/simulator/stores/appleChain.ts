// A certificate chain shaped like the App Store's, made at start-up.

import { webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const DER_NULL = new Uint8Array([5, 0]);

const GENUINE = {
  leafOid: '1.2.840.113635.100.6.11.1',
  intermediateOid: '1.2.840.113635.100.6.2.1',
  intermediateIsCa: true,
  // The simulated clock can jump far ahead.
  notAfter: new Date('2200-01-01'),
};

interface AppleChain {
  rootPem: string;
  /** Leaf, intermediate and root. */
  x5c: string[];
  sign(payload: JWTPayload, x5c?: string[]): Promise<string>;
}

interface Holder {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

/** `flaws` make a chain that the server must refuse. */
export async function createAppleChain(
  flaws: Partial<typeof GENUINE> = {}
): Promise<AppleChain> {
  const shape = { ...GENUINE, ...flaws };

  async function issue(
    name: string,
    namedCurve: string,
    extensions: Extension[],
    issuer?: Holder
  ): Promise<Holder> {
    const { publicKey, privateKey } = await webcrypto.subtle.generateKey(
      { name: 'ECDSA', namedCurve },
      false,
      ['sign', 'verify']
    );
    const subject = `CN=Simulated App Store ${name}`;
    const certificate = await X509CertificateGenerator.create({
      subject,
      issuer: issuer?.certificate.subject ?? subject,
      notBefore: new Date('2000-01-01'),
      notAfter: shape.notAfter,
      extensions,
      publicKey,
      signingKey: issuer?.privateKey ?? privateKey,
      signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    });
    return { certificate, privateKey };
  }

  const marks = (isCa: boolean, oid: string): Extension[] => [
    new BasicConstraintsExtension(isCa),
    new Extension(oid, false, DER_NULL),
  ];
  const root = await issue('Root', 'P-384', [
    new BasicConstraintsExtension(true),
  ]);
  const intermediate = await issue(
    'Intermediate',
    'P-384',
    marks(shape.intermediateIsCa, shape.intermediateOid),
    root
  );
  const leaf = await issue(
    'Signer',
    'P-256',
    marks(false, shape.leafOid),
    intermediate
  );
  const chain = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64')
  );

  return {
    rootPem: root.certificate.toString('pem'),
    x5c: chain,
    sign: (payload, x5c = chain) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
