import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import type { KioskRow } from '../../db/tables/kiosks.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { countFailures, deleteFailures, insertFailure, selectKioskForUpdate, updateKioskRow } from './queries.ts';

const FAILURE_LIMIT = 5;
const FAILURE_WINDOW_MINUTES = 15;
const LOCK_MINUTES = 5;

export function isKioskLocked({ lockedUntil }: KioskRow, now: Date): boolean {
  return lockedUntil !== null && lockedUntil > now;
}

function createLockedError({ id, lockedUntil }: KioskRow): ApiError {
  return new ApiError('KIOSK_LOCKED', `kioskId=${id} is locked after failureCount=${FAILURE_LIMIT}`, { lockedUntil });
}

export function assertKioskUnlocked(kiosk: KioskRow, now: Date): void {
  if (isKioskLocked(kiosk, now)) throw createLockedError(kiosk);
}

/** Returns the error with which to answer. Locking the kiosk restarts the count. */
async function recordFailure(
  { database, clock }: Dependencies,
  kiosk: KioskRow,
  userId: string | null,
): Promise<ApiError> {
  const { id: kioskId, schoolId } = kiosk;
  const now = clock.getTime();
  await deleteFailures(database, kioskId, { failedBefore: subMinutes(now, FAILURE_WINDOW_MINUTES) });
  await insertFailure(database, { schoolId, kioskId, userId, failedAt: now });
  const failureCount = await countFailures(database, kioskId);
  if (failureCount < FAILURE_LIMIT) {
    return new ApiError('INVALID_PIN', `pin or dailyCode does not match; failureCount=${failureCount}`);
  }
  const lockedUntil = addMinutes(now, LOCK_MINUTES);
  await updateKioskRow(database, schoolId, kioskId, { lockedUntil });
  await deleteFailures(database, kioskId);
  return createLockedError({ ...kiosk, lockedUntil });
}

/**
 * Throws unless the kiosk is unlocked and `checkSecret` passes, and counts a failed check against `userId`.
 * Attempts run one at a time, so parallel guesses cannot exceed the limit.
 */
export async function verifyAttempt(
  dependencies: Dependencies,
  { kioskId, userId }: { kioskId: string; userId: string | null },
  checkSecret: () => boolean | Promise<boolean>,
): Promise<void> {
  // The error is thrown after the commit, as a rollback would discard the failure.
  const error = await runInTransaction(dependencies, async (transaction) => {
    const kiosk = await selectKioskForUpdate(transaction.database, kioskId);
    assertKioskUnlocked(kiosk, transaction.clock.getTime());
    return (await checkSecret()) ? undefined : recordFailure(transaction, kiosk, userId);
  });
  if (error) throw error;
}
