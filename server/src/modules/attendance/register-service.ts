import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { addDaysToDate, type DateRange, getSchoolDate, listDates } from '../../lib/school-time.ts';
import { type AttendancePeriod, type ChildDay, loadAttendancePeriod } from './period.ts';
import type { PeriodClass } from './period-query.ts';
import type { ClassRegister, RegisterOverview } from './schemas.ts';

/** How many days after today a phone that stays offline knows the closed days and reported absences. */
const OFFLINE_DAY_COUNT = 14;

function getOverviewRange(today: string): DateRange {
  return { startDate: today, endDate: addDaysToDate(today, OFFLINE_DAY_COUNT) };
}

function buildRegister(period: AttendancePeriod, schoolClass: PeriodClass, date: string): ClassRegister {
  return {
    classId: schoolClass.id,
    className: schoolClass.name,
    date,
    closedDay: period.closedDays.find((day) => day.date === date) ?? null,
    items: period.children.flatMap((child) => {
      const { firstName, lastName, photoUrl, allergies } = child;
      const day = period.getDay(child, date);
      const isInClass = day.classId === schoolClass.id || day.activeClassId === schoolClass.id;
      // Spreading `day` into a new object for each child measurably slows a register.
      return day.isEnrolled && isInClass ? [Object.assign(day, { firstName, lastName, photoUrl, allergies })] : [];
    }),
  };
}

/** Also serves an archived class, whose past registers remain readable. */
export async function getRegister(
  dependencies: Dependencies,
  user: CurrentUser,
  classId: string,
  date = getSchoolDate(dependencies.clock.getTime()),
): Promise<ClassRegister> {
  const period = await loadAttendancePeriod(dependencies, user, { startDate: date, endDate: date, classId });
  const schoolClass = period.classes.find(({ id }) => id === classId);
  if (!schoolClass) throw new NotFoundError('classId', classId);
  return buildRegister(period, schoolClass, date);
}

/** Loads the period that `buildRegisterOverview` needs. */
export function loadOverviewPeriod(
  dependencies: Dependencies,
  user: CurrentUser,
  today: string,
): Promise<AttendancePeriod> {
  return loadAttendancePeriod(dependencies, user, getOverviewRange(today));
}

export function buildRegisterOverview(
  period: AttendancePeriod,
  { school }: CurrentUser,
  today: string,
): RegisterOverview {
  const laterDates = listDates(getOverviewRange(today)).slice(1);
  return {
    absenceCutoff: school.absenceCutoff,
    registers: period.classes
      .filter((schoolClass) => !schoolClass.isArchived)
      .map((schoolClass) => buildRegister(period, schoolClass, today)),
    closedDays: period.closedDays,
    reportedAbsences: period.children.flatMap((child) =>
      laterDates.map((date) => period.getDay(child, date)).filter((day) => day.source === 'guardian'),
    ),
  };
}

/** Returns the children marked present or late on `date` and not collected, each with the class and time of the mark. */
export function listPresentChildren(period: AttendancePeriod, date: string): ChildDay[] {
  return period.children
    .map((child) => period.getDay(child, date))
    .filter(({ status, pickup }) => (status === 'present' || status === 'late') && pickup === null);
}
