// Random tokens, hashes and encryption: whatever keeps a stolen database from
// being of use.

import { createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

export interface Vault {
  seal(text: string): Promise<string>;
  unseal(sealed: string): Promise<string>;
  /** For values that could be guessed, which a plain hash would not hide. */
  keyedHash(...parts: string[]): string;
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function tokenHash(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function openVault(secret: string): Vault {
  const keyFor = (purpose: string): Uint8Array =>
    new Uint8Array(hkdfSync('sha256', secret, '', purpose, 32));
  const sealingKey = keyFor('sealing');
  const hashingKey = keyFor('hashing');
  return {
    seal: text =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(sealingKey),
    async unseal(sealed) {
      const { plaintext } = await compactDecrypt(sealed, sealingKey);
      return Buffer.from(plaintext).toString();
    },
    keyedHash: (...parts) =>
      createHmac('sha256', hashingKey)
        .update(JSON.stringify(parts))
        .digest('hex'),
  };
}
