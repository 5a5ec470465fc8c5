import { addDays } from 'date-fns/addDays';
import { getUnixTime } from 'date-fns/getUnixTime';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

import type { UserRow } from '../db/tables/users.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './errors.ts';

const TOKEN_LIFETIME_DAYS = 30;
const CACHED_TOKEN_COUNT = 5000;

export interface AccessTokenClaims {
  /** The id of a kiosk if `isKiosk` is set, and otherwise of a user. */
  sub: string;
  isKiosk?: true;
  tokenVersion?: number;
}

type VerifiedClaims = AccessTokenClaims & { exp: number };

async function signToken({ clock, settings }: Dependencies, claims: AccessTokenClaims): Promise<{ token: string }> {
  const now = clock.getTime();
  const token = await new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(now)
    .setExpirationTime(addDays(now, TOKEN_LIFETIME_DAYS))
    .sign(Buffer.from(settings.jwtSecret));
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

async function verifyAccessToken({ clock, settings }: Dependencies, token: string): Promise<VerifiedClaims> {
  try {
    const options = { algorithms: ['HS256'], requiredClaims: ['exp'], currentDate: clock.getTime() };
    const { payload } = await jwtVerify<VerifiedClaims>(token, Buffer.from(settings.jwtSecret), options);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) throw new ApiError('UNAUTHENTICATED', `Invalid bearer token: ${error.code}`);
    throw error;
  }
}

/** Checks a token's signature once, and its expiry on every call. */
export function createTokenVerifier(dependencies: Dependencies): (token: string) => Promise<AccessTokenClaims> {
  const claimsByToken = new LRUCache<string, VerifiedClaims>({ max: CACHED_TOKEN_COUNT });
  return async (token) => {
    const cachedClaims = claimsByToken.get(token);
    if (cachedClaims && getUnixTime(dependencies.clock.getTime()) < cachedClaims.exp) return cachedClaims;
    const claims = await verifyAccessToken(dependencies, token);
    claimsByToken.set(token, claims);
    return claims;
  };
}
