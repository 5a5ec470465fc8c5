import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { listLeave } from '../leave/service.ts';
import { hasProfessionalFeatures } from '../plans/plan.ts';
import { listExpiringQualifications } from '../qualifications/service.ts';
import { selectStaffPresence, type StaffPresence } from '../ratios/queries.ts';
import { buildRatios, type RatioInput } from '../ratios/service.ts';
import { getScheduleDay } from '../schedule/service.ts';
import { canSeeEmployee } from '../staff/employee-service.ts';
import { getEventType } from '../timekeeping/pairing.ts';
import type { StaffingOverview } from './schemas.ts';

function findLastClockEvent(staffPresence: StaffPresence[], userId: string): StaffingOverview['lastClockEvent'] {
  const clockTimes = staffPresence.find((member) => member.userId === userId)?.clockTimes ?? [];
  const time = clockTimes.at(-1);
  return time ? { time, eventType: getEventType(clockTimes.length - 1) } : null;
}

/** The staff cards of Home. Null on Standard, where none of them can be acted on. */
export async function getStaffingOverview(
  dependencies: Dependencies,
  user: CurrentUser,
  { date, classes, period }: Omit<RatioInput, 'staffPresence'>,
): Promise<StaffingOverview | null> {
  const now = dependencies.clock.getTime();
  if (!hasProfessionalFeatures(user.school, now)) return null;
  const [workday, staffPresence, pendingLeave, qualifications] = await Promise.all([
    getScheduleDay(dependencies, user, date),
    selectStaffPresence(dependencies.database, user.schoolId, now),
    user.role === 'principal' ? listLeave(dependencies, user, { status: 'pending' }) : { items: [] },
    listExpiringQualifications(dependencies, user.schoolId),
  ]);
  return {
    workday,
    lastClockEvent: findLastClockEvent(staffPresence, user.id),
    ratios: buildRatios(user, { date, classes, period, staffPresence }).items,
    pendingLeave: pendingLeave.items,
    expiringQualifications: qualifications.filter(({ userId }) => canSeeEmployee(user, userId)),
  };
}
