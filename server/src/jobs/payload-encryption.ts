import { compactDecrypt, CompactEncrypt } from 'jose';

import { computeSha256 } from '../lib/hash.ts';

function deriveKey(secret: string): Buffer {
  return Buffer.from(computeSha256(`job-payload:${secret}`), 'hex');
}

/** For a value that a job needs and the queue must not store in plain text, such as a link token. */
export function encryptPayload(text: string, secret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(secret));
}

export async function decryptPayload(encryptedText: string, secret: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedText, deriveKey(secret));
  return Buffer.from(plaintext).toString();
}
