import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { computeSha256 } from '../../lib/hash.ts';

const WINDOW_SECONDS = 15 * 60;
const PASSWORD_ATTEMPT_LIMIT = 10;
const RESET_REQUEST_LIMIT = 5;

type Scope = 'address' | 'password' | 'reset';

function createLimiter({ pool, settings }: Dependencies, scope: Scope): RateLimiterPostgres {
  const limits = {
    address: settings.addressAttemptLimit,
    password: PASSWORD_ATTEMPT_LIMIT,
    reset: RESET_REQUEST_LIMIT,
  };
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: scope,
    points: limits[scope],
    duration: WINDOW_SECONDS,
  });
}

/** Counts one attempt by `subject`, an e-mail or IP address, which is stored hashed. */
export async function consumeAttempt(dependencies: Dependencies, scope: Scope, subject: string): Promise<void> {
  try {
    await createLimiter(dependencies, scope).consume(computeSha256(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError('RATE_LIMITED', `Too many attempts in scope=${scope}; retry after ${error.msBeforeNext} ms`);
  }
}

/** An attempt is counted before the password is checked, so parallel guesses cannot exceed the limit. */
export async function consumePasswordAttempt(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  await consumeAttempt(dependencies, 'address', ipAddress);
  await consumeAttempt(dependencies, 'password', email);
}

/** Refunds one attempt and keeps earlier failures, which may be guesses at this address's account at another school. */
export async function refundPasswordAttempt(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  await Promise.all([
    createLimiter(dependencies, 'address').reward(computeSha256(ipAddress)),
    createLimiter(dependencies, 'password').reward(computeSha256(email)),
  ]);
}
