// Signing keys for the simulated services, made at start-up and never stored.

import {
  generateKeyPair,
  generateKeyPairSync,
  type KeyObject,
  type KeyPairKeyObjectResult,
} from 'node:crypto';
import { promisify } from 'node:util';

let rsaPair: Promise<KeyPairKeyObjectResult> | undefined;

/**
 * RSA keys are slow to make, so a process has one pair. Its holders stay
 * distinct because every verifier also checks the issuer and the audience.
 */
export function sharedRsaPair(): Promise<KeyPairKeyObjectResult> {
  rsaPair ??= promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  return rsaPair;
}

/** A pair of the kind that Apple's developer account issues, for ES256. */
export function newAppleKeyPair(): KeyPairKeyObjectResult {
  return generateKeyPairSync('ec', { namedCurve: 'P-256' });
}

export function toPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}
