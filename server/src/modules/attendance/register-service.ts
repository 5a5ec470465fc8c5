import type { ClassRow } from '../../db/tables/classes.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { addDaysToDate, getSchoolDate, listDates } from '../../lib/school-time.ts';
import { findClass, selectOpenClasses } from '../classes/queries.ts';
import { type AttendancePeriod, type ChildDay, loadAttendancePeriod } from './period.ts';
import { type EnrolledChild, selectEnrolledChildren } from './queries.ts';
import type { ClassRegister, RegisterOverview } from './schemas.ts';

/** How many days after today a phone that stays offline knows the closed days and reported absences. */
const OFFLINE_DAY_COUNT = 14;

/** An attendance period with every child who was enrolled during it. */
export interface SchoolAttendance extends AttendancePeriod {
  children: EnrolledChild[];
}

export async function loadSchoolAttendance(
  dependencies: Dependencies,
  reader: Pick<CurrentUser, 'school' | 'language'>,
  { startDate, endDate = startDate }: { startDate: string; endDate?: string },
): Promise<SchoolAttendance> {
  const [period, children] = await Promise.all([
    loadAttendancePeriod(dependencies, reader, { startDate, endDate }),
    selectEnrolledChildren(dependencies.database, reader.school.id, { startDate, endDate }),
  ]);
  return { ...period, children };
}

function buildRegister(attendance: SchoolAttendance, schoolClass: ClassRow, date: string): ClassRegister {
  return {
    classId: schoolClass.id,
    className: schoolClass.name,
    date,
    closedDay: attendance.closedDays.find((day) => day.date === date) ?? null,
    items: attendance.children.flatMap((child) => {
      const day = attendance.getDay(child, date);
      const isInClass = day.classId === schoolClass.id || day.activeClassId === schoolClass.id;
      return day.isEnrolled && isInClass ? [{ ...child, ...day }] : [];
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
  const range = { startDate: date, endDate: date };
  const [schoolClass, children] = await Promise.all([
    findClass(dependencies.database, user.schoolId, classId),
    selectEnrolledChildren(dependencies.database, user.schoolId, range, classId),
  ]);
  if (!schoolClass) throw new NotFoundError('classId', classId);
  const period = await loadAttendancePeriod(dependencies, user, { ...range, childIds: children.map(({ id }) => id) });
  return buildRegister({ ...period, children }, schoolClass, date);
}

export async function getRegisterOverview(dependencies: Dependencies, user: CurrentUser): Promise<RegisterOverview> {
  const today = getSchoolDate(dependencies.clock.getTime());
  const range = { startDate: today, endDate: addDaysToDate(today, OFFLINE_DAY_COUNT) };
  const [classes, attendance] = await Promise.all([
    selectOpenClasses(dependencies.database, user.schoolId),
    loadSchoolAttendance(dependencies, user, range),
  ]);
  const laterDates = listDates(range).slice(1);
  return {
    absenceCutoff: user.school.absenceCutoff,
    registers: classes.map((schoolClass) => buildRegister(attendance, schoolClass, today)),
    closedDays: attendance.closedDays,
    reportedAbsences: attendance.children
      .flatMap((child) => laterDates.map((date) => attendance.getDay(child, date)))
      .filter((day) => day.source === 'guardian'),
  };
}

/** Returns the children marked present or late on `date` and not collected, each with the class and time of the mark. */
export async function listPresentChildren(
  dependencies: Dependencies,
  reader: Pick<CurrentUser, 'school' | 'language'>,
  date: string,
): Promise<ChildDay[]> {
  const attendance = await loadSchoolAttendance(dependencies, reader, { startDate: date });
  return attendance.children
    .map((child) => attendance.getDay(child, date))
    .filter(({ status, pickup }) => (status === 'present' || status === 'late') && pickup === null);
}
