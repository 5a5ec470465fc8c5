import { compactDecrypt, CompactEncrypt } from 'jose';

import { computeSha256 } from '../../lib/hash.ts';

function deriveKey(secret: string): Buffer {
  return Buffer.from(computeSha256(`link-token:${secret}`), 'hex');
}

/** The e-mail job needs the token itself, and the job queue must not store it in plain text. */
export function encryptLinkToken(token: string, secret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(secret));
}

export async function decryptLinkToken(encryptedToken: string, secret: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedToken, deriveKey(secret));
  return Buffer.from(plaintext).toString();
}
