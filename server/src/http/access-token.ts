import { subtle, type webcrypto } from 'node:crypto';

import { addDays } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';

import type { UserRow } from '../db/tables/users.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './errors.ts';

const TOKEN_LIFETIME_DAYS = 30;

export interface AccessTokenClaims {
  /** The id of a kiosk if `isKiosk` is set, and otherwise of a user. */
  sub: string;
  isKiosk?: true;
  tokenVersion?: number;
}

const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

/** Given the secret's bytes, jose would import the key again for every token. */
function getSigningKey(jwtSecret: string): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(jwtSecret) ??
    subtle.importKey('raw', Buffer.from(jwtSecret), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
  keysBySecret.set(jwtSecret, key);
  return key;
}

async function signToken({ clock, settings }: Dependencies, claims: AccessTokenClaims): Promise<{ token: string }> {
  const now = clock.getTime();
  const token = await new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(now)
    .setExpirationTime(addDays(now, TOKEN_LIFETIME_DAYS))
    .sign(await getSigningKey(settings.jwtSecret));
  return { token };
}

export function issueAccessToken(
  dependencies: Dependencies,
  user: Pick<UserRow, 'id' | 'tokenVersion'>,
): Promise<{ token: string }> {
  return signToken(dependencies, { sub: user.id, tokenVersion: user.tokenVersion });
}

export function issueKioskToken(dependencies: Dependencies, kioskId: string): Promise<{ token: string }> {
  return signToken(dependencies, { sub: kioskId, isKiosk: true });
}

export async function verifyAccessToken({ clock, settings }: Dependencies, token: string): Promise<AccessTokenClaims> {
  try {
    const options = { algorithms: ['HS256'], currentDate: clock.getTime() };
    const { payload } = await jwtVerify<AccessTokenClaims>(token, await getSigningKey(settings.jwtSecret), options);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) throw new ApiError('UNAUTHENTICATED', `Invalid bearer token: ${error.code}`);
    throw error;
  }
}
