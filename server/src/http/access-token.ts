import { addDays } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';

import type { UserRow } from '../db/tables/users.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './errors.ts';

const TOKEN_LIFETIME_DAYS = 30;

interface AccessTokenClaims {
  sub: string;
  tokenVersion: number;
}

export async function issueAccessToken(
  { clock, settings }: Dependencies,
  user: Pick<UserRow, 'id' | 'tokenVersion'>,
): Promise<{ token: string }> {
  const now = clock.getTime();
  const token = await new SignJWT({ tokenVersion: user.tokenVersion })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.id)
    .setIssuedAt(now)
    .setExpirationTime(addDays(now, TOKEN_LIFETIME_DAYS))
    .sign(Buffer.from(settings.jwtSecret));
  return { token };
}

export async function verifyAccessToken({ clock, settings }: Dependencies, token: string): Promise<AccessTokenClaims> {
  try {
    const options = { algorithms: ['HS256'], currentDate: clock.getTime() };
    const { payload } = await jwtVerify<AccessTokenClaims>(token, Buffer.from(settings.jwtSecret), options);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) throw new ApiError('UNAUTHENTICATED', `Invalid bearer token: ${error.code}`);
    throw error;
  }
}
