import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { groupBy } from '../../lib/group-by.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { type AttendancePeriod, loadAttendancePeriod } from '../attendance/period.ts';
import { listPresentChildren } from '../attendance/register-service.ts';
import type { ClassSummary } from '../classes/schemas.ts';
import { getOpenClass, listClasses } from '../classes/service.ts';
import { getEmployee } from '../staff/employee-service.ts';
import { pairClockTimes } from '../timekeeping/pairing.ts';
import { selectStaffPresence, type StaffPresence, upsertClassAssignment } from './queries.ts';
import type { ClassRatio, Ratios, RatioStaffMember } from './schemas.ts';

export interface RatioInput {
  date: string;
  classes: ClassSummary[];
  period: AttendancePeriod;
  staffPresence: StaffPresence[];
}

function buildClassRatio(
  { id, name, ageBand }: ClassSummary,
  limit: number,
  childCount: number,
  staff: RatioStaffMember[],
): ClassRatio {
  const staffCount = staff.filter((member) => member.isClockedIn).length;
  return {
    classId: id,
    className: name,
    ageBand,
    childCount,
    staffCount,
    childrenPerStaff: childCount > 0 && staffCount > 0 ? Math.ceil(childCount / staffCount) : null,
    limit,
    isBreached: childCount > staffCount * limit,
    staff,
  };
}

export function buildRatios({ school }: CurrentUser, { date, classes, period, staffPresence }: RatioInput): Ratios {
  const staff = staffPresence.map((member) => ({
    ...member,
    isClockedIn: pairClockTimes(member.clockTimes).unpairedTime !== null,
    isMoved: member.classId !== member.usualClassId,
  }));
  const staffByClass = groupBy(staff, (member) => member.classId);
  const childrenByClass = groupBy(listPresentChildren(period, date), (child) => child.activeClassId);
  const items = classes.map((schoolClass) =>
    buildClassRatio(
      schoolClass,
      school.ratioRules[schoolClass.ageBand],
      childrenByClass.get(schoolClass.id)?.length ?? 0,
      staffByClass.get(schoolClass.id) ?? [],
    ),
  );
  return { date, items, unassignedStaff: staffByClass.get(null) ?? [] };
}

export async function getRatios(dependencies: Dependencies, user: CurrentUser): Promise<Ratios> {
  const now = dependencies.clock.getTime();
  const date = getSchoolDate(now);
  const [{ items: classes }, period, staffPresence] = await Promise.all([
    listClasses(dependencies, user),
    loadAttendancePeriod(dependencies, user, { startDate: date, endDate: date }),
    selectStaffPresence(dependencies.database, user.schoolId, now),
  ]);
  return buildRatios(user, { date, classes, period, staffPresence });
}

export async function assignClassForToday(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
  classId: string | null,
): Promise<void> {
  const { schoolId } = await getEmployee(dependencies, user, userId);
  if (classId) await getOpenClass(dependencies, user, classId);
  const date = getSchoolDate(dependencies.clock.getTime());
  await upsertClassAssignment(dependencies.database, { schoolId, userId, date, classId });
}
