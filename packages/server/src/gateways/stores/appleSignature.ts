// Checks that a JWS was signed by the App Store, through its x5c chain.

import { X509Certificate as PemCertificate } from 'node:crypto';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import {
  compactVerify,
  decodeJwt,
  decodeProtectedHeader,
  importX509,
} from 'jose';
import { z } from 'zod';
import { invalidProof } from './store';

// Apple's root also vouches for developers' keys. These mark the store's own.
const STORE_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .base64()
  .transform(der => new X509Certificate(Buffer.from(der, 'base64')));
// The chain's third certificate is ignored: only our copy of the root counts.
const chainSchema = z.tuple([certificateSchema, certificateSchema, z.string()]);
const datedSchema = z.object({ signedDate: z.number() });

/** Returns the payload, or throws a Refusal. */
type OpenSigned = (jws: string) => Promise<unknown>;

function fingerprintOf(pem: string): string | null {
  try {
    return new PemCertificate(pem).fingerprint256;
  } catch {
    return null;
  }
}

async function isGenuine(jws: string, root: X509Certificate): Promise<boolean> {
  const [leaf, intermediate] = chainSchema.parse(
    decodeProtectedHeader(jws).x5c
  );
  await compactVerify(jws, await importX509(leaf.toString(), 'ES256'), {
    algorithms: ['ES256'],
  });
  // A yearly subscription's proof can outlive the certificate that signed it.
  const date = new Date(datedSchema.parse(decodeJwt(jws)).signedDate);
  return (
    leaf.getExtension(STORE_SIGNER_OID) !== null &&
    intermediate.getExtension(INTERMEDIATE_OID) !== null &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
    (await intermediate.verify({ publicKey: root.publicKey, date })) &&
    (await leaf.verify({ publicKey: intermediate.publicKey, date }))
  );
}

export function appleSignatures(
  rootPem: string,
  rootFingerprint: string
): OpenSigned {
  if (fingerprintOf(rootPem) !== rootFingerprint) {
    throw new Error(
      `APPLE_ROOT_CERTIFICATE: must be Apple Root CA - G3, from https://www.apple.com/certificateauthority/, whose SHA-256 fingerprint is ${rootFingerprint}`
    );
  }
  // From the very bytes that were fingerprinted, whatever else the text holds.
  const root = new X509Certificate(new PemCertificate(rootPem).raw);
  return async jws => {
    if (await isGenuine(jws, root).catch(() => false)) return decodeJwt(jws);
    throw invalidProof('The App Store did not sign this.');
  };
}
