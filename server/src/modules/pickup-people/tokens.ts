import { randomBytes } from 'node:crypto';

const QR_TOKEN_PATTERN = /^[\dA-F]{32}$/;

/** 128 random bits. Upper case selects the alphanumeric QR mode, whose larger modules a cheap camera reads sooner. */
export function generateQrToken(): string {
  return randomBytes(16).toString('hex').toUpperCase();
}

export function isQrToken(text: string): boolean {
  return QR_TOKEN_PATTERN.test(text);
}
