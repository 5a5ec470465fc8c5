import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { formatDate, getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { getMonthOfDate, getMonthRange, getSchoolDate, listDates } from '../../lib/school-time.ts';
import type { ClosedDay } from '../calendar/schemas.ts';
import { disambiguateClassNames } from '../classes/school-year.ts';
import { getOutputLanguage } from '../schools/language-policy.ts';
import type { CellType } from './cell-types.ts';
import { type ChildDay, loadAttendancePeriod } from './period.ts';
import type { EnrolledChild } from './period-query.ts';
import { countStatuses } from './rates.ts';
import type { AttendanceFilter, StatusCounts } from './schemas.ts';

export interface MonthlyRow {
  child: EnrolledChild;
  classId: string;
  /** One per date. Null is an unmarked school day. */
  cells: (CellType | null)[];
  counts: StatusCounts;
}

export interface MonthlyRegister {
  language: Language;
  title: string;
  dates: string[];
  closedDays: ClosedDay[];
  classes: { name: string; rows: MonthlyRow[] }[];
}

function isMarked(day: ChildDay, today: string): boolean {
  return day.status !== null && day.date <= today;
}

function getCellType(day: ChildDay, classId: string, today: string): CellType | null {
  if (isMarked(day, today)) {
    if (day.classId !== classId) return 'notEnrolled';
    return day.isAutomatic ? 'automatic' : day.status;
  }
  if (day.closedDay) return 'closed';
  return day.isEnrolled ? null : 'notEnrolled';
}

/** A child has a row in each class that marked the child, or without marks in the class of the month's first day. */
function buildChildRows(child: EnrolledChild, days: ChildDay[], today: string): MonthlyRow[] {
  const markedDays = days.filter((day) => isMarked(day, today));
  const classIds = new Set((markedDays.length > 0 ? markedDays : days.slice(0, 1)).map((day) => day.classId));
  return Array.from(classIds, (classId) => ({
    child,
    classId,
    cells: days.map((day) => getCellType(day, classId, today)),
    counts: countStatuses(markedDays.filter((day) => day.classId === classId)),
  }));
}

/** Without `classId`, covers every class that had children in the month. */
export async function loadMonthlyRegister(
  dependencies: Dependencies,
  { school, language: userLanguage }: CurrentUser,
  { month, classId }: AttendanceFilter,
): Promise<MonthlyRegister> {
  const today = getSchoolDate(dependencies.clock.getTime());
  const range = getMonthRange(month ?? getMonthOfDate(today));
  const language = getOutputLanguage(school, userLanguage);
  const attendance = await loadAttendancePeriod(dependencies, { school, language }, range);
  const { classes } = attendance;
  const selectedClass = classes.find(({ id }) => id === classId);
  if (classId && !selectedClass) throw new NotFoundError('classId', classId);

  const dates = listDates(range);
  const rows = attendance.children.flatMap((child) => {
    const days = dates.map((date) => attendance.getDay(child, date));
    return buildChildRows(child, days, today);
  });
  const listedClasses = (selectedClass ? [selectedClass] : classes).filter(({ id }) =>
    rows.some((row) => row.classId === id),
  );
  return {
    language,
    title: getTranslator(language)('attendance.title', { month: formatDate(range.startDate, 'MMMM yyyy', language) }),
    dates,
    closedDays: attendance.closedDays,
    classes: disambiguateClassNames(listedClasses).map(({ id, name }) => ({
      name,
      rows: rows.filter((row) => row.classId === id),
    })),
  };
}
