import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { listLeave } from '../leave/service.ts';
import { hasProfessionalFeatures } from '../plans/plan.ts';
import { listExpiringQualifications } from '../qualifications/service.ts';
import { selectStaffPresence } from '../ratios/queries.ts';
import { getRatios } from '../ratios/service.ts';
import { getScheduleDay } from '../schedule/service.ts';
import { canSeeEmployee } from '../staff/employee-service.ts';
import { getEventType } from '../timekeeping/pairing.ts';
import type { StaffingOverview } from './schemas.ts';

async function findLastClockEvent(
  { database, clock }: Dependencies,
  user: CurrentUser,
): Promise<StaffingOverview['lastClockEvent']> {
  const staff = await selectStaffPresence(database, user.schoolId, clock.getTime());
  const clockTimes = staff.find((member) => member.userId === user.id)?.clockTimes ?? [];
  const time = clockTimes.at(-1);
  return time ? { time, eventType: getEventType(clockTimes.length - 1) } : null;
}

/** The staff cards of Home. Null on Standard, where none of them can be acted on. */
export async function getStaffingOverview(
  dependencies: Dependencies,
  user: CurrentUser,
): Promise<StaffingOverview | null> {
  const now = dependencies.clock.getTime();
  if (!hasProfessionalFeatures(user.school, now)) return null;
  const [workday, lastClockEvent, ratios, pendingLeave, qualifications] = await Promise.all([
    getScheduleDay(dependencies, user, getSchoolDate(now)),
    findLastClockEvent(dependencies, user),
    getRatios(dependencies, user),
    user.role === 'principal' ? listLeave(dependencies, user, { status: 'pending' }) : { items: [] },
    listExpiringQualifications(dependencies, user.schoolId),
  ]);
  return {
    workday,
    lastClockEvent,
    ratios: ratios.items,
    pendingLeave: pendingLeave.items,
    expiringQualifications: qualifications.filter(({ userId }) => canSeeEmployee(user, userId)),
  };
}
