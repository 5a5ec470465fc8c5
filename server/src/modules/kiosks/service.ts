import type { Dependencies } from '../../dependencies.ts';
import { issueKioskToken } from '../../http/access-token.ts';
import type { CurrentKiosk, CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { generateRandomDigits } from '../../lib/random-digits.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { hasProfessionalFeatures } from '../plans/plan.ts';
import { getEmployee } from '../staff/employee-service.ts';
import { selectActiveEmployees } from '../staff/profile-queries.ts';
import { isCorrectPin } from '../staff/profile-service.ts';
import { isKioskLocked, verifyAttempt } from './lockout.ts';
import { insertDailyCodeIfMissing, insertKiosk, selectActiveKiosks, updateKioskRow } from './queries.ts';
import type { KioskOverview, KioskState } from './schemas.ts';

const DAILY_CODE_DIGIT_COUNT = 6;

/** The first call for a date generates its code. */
export function getDailyCode({ database }: Dependencies, schoolId: string, date: string): Promise<string> {
  return insertDailyCodeIfMissing(database, { schoolId, date, code: generateRandomDigits(DAILY_CODE_DIGIT_COUNT) });
}

export async function getKioskOverview(dependencies: Dependencies, schoolId: string): Promise<KioskOverview> {
  const now = dependencies.clock.getTime();
  const date = getSchoolDate(now);
  const [kiosks, dailyCode] = await Promise.all([
    selectActiveKiosks(dependencies.database, schoolId),
    getDailyCode(dependencies, schoolId, date),
  ]);
  return { date, dailyCode, items: kiosks.map((kiosk) => ({ ...kiosk, isLocked: isKioskLocked(kiosk, now) })) };
}

export async function startKiosk(
  dependencies: Dependencies,
  user: CurrentUser,
  name: string,
): Promise<{ token: string }> {
  const { database, clock } = dependencies;
  const { pinHash, schoolId } = await getEmployee(dependencies, user, user.id);
  if (!pinHash) throw new ApiError('PIN_REQUIRED', `userId=${user.id} has no PIN with which to exit the kiosk`);
  const kiosk = await insertKiosk(database, { schoolId, name, createdAt: clock.getTime() });
  return issueKioskToken(dependencies, kiosk.id);
}

export async function revokeKiosk({ database, clock }: Dependencies, schoolId: string, kioskId: string): Promise<void> {
  const isRevoked = await updateKioskRow(database, schoolId, kioskId, { revokedAt: clock.getTime() });
  if (!isRevoked) throw new NotFoundError('kioskId', kioskId);
}

export async function getKioskState({ database, clock }: Dependencies, kiosk: CurrentKiosk): Promise<KioskState> {
  const now = clock.getTime();
  return {
    schoolName: kiosk.school.name,
    hasProfessionalFeatures: hasProfessionalFeatures(kiosk.school, now),
    lockedUntil: isKioskLocked(kiosk, now) ? kiosk.lockedUntil : null,
    staff: await selectActiveEmployees(database, kiosk.schoolId),
  };
}

/** Accepts the PIN of any active principal. */
export async function exitKiosk(dependencies: Dependencies, kiosk: CurrentKiosk, pin: string): Promise<void> {
  const employees = await selectActiveEmployees(dependencies.database, kiosk.schoolId);
  const principals = employees.filter((employee) => employee.role === 'principal');
  await verifyAttempt(dependencies, { kioskId: kiosk.id, userId: null }, async () => {
    const results = await Promise.all(principals.map((principal) => isCorrectPin(principal, pin)));
    return results.includes(true);
  });
  await revokeKiosk(dependencies, kiosk.schoolId, kiosk.id);
}
