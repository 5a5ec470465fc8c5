import type { ClassRow } from '../../db/tables/classes.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  addMonthsToMonth,
  countMonthsBetween,
  getMonthOfDate,
  getMonthRange,
  getSchoolDate,
} from '../../lib/school-time.ts';
import { disambiguateClassNames } from '../classes/school-year.ts';
import { selectAllClasses } from './queries.ts';
import { computeRate, sumStatusCounts } from './rates.ts';
import type { AttendanceDashboard, AttendanceFilter } from './schemas.ts';
import { type DailyCounts, selectAbsentees, selectDailyCounts } from './statistics-queries.ts';

const CHART_MONTH_COUNT = 6;

/** The chart pages back from `currentMonth`, so selecting another of its months does not move the columns. */
function getLastChartMonth(month: string, currentMonth: string): string {
  const pageIndex = Math.floor(countMonthsBetween(month, currentMonth) / CHART_MONTH_COUNT);
  return addMonthsToMonth(currentMonth, -pageIndex * CHART_MONTH_COUNT);
}

function computeMonthRate(dailyCounts: DailyCounts[], month: string, classId: string | undefined): number | null {
  const rows = dailyCounts.filter((row) => getMonthOfDate(row.date) === month && (!classId || row.classId === classId));
  return computeRate(sumStatusCounts(rows));
}

function rankClasses(classes: ClassRow[], dailyCounts: DailyCounts[], month: string): AttendanceDashboard['classes'] {
  const markedClasses = classes.filter(({ id }) => computeMonthRate(dailyCounts, month, id) !== null);
  return disambiguateClassNames(markedClasses)
    .map(({ id: classId, name }) => ({ classId, name, rate: computeMonthRate(dailyCounts, month, classId) ?? 0 }))
    .sort((first, second) => second.rate - first.rate);
}

export async function getDashboard(
  { database, clock }: Dependencies,
  { schoolId }: CurrentUser,
  filter: AttendanceFilter,
): Promise<AttendanceDashboard> {
  const currentMonth = getMonthOfDate(getSchoolDate(clock.getTime()));
  const { month = currentMonth, classId } = filter;
  const lastMonth = getLastChartMonth(month, currentMonth);
  // The month before the chart is included for the first column's `rateChange`.
  const { startDate } = getMonthRange(addMonthsToMonth(lastMonth, -CHART_MONTH_COUNT));
  const [classes, dailyCounts, absentees] = await Promise.all([
    selectAllClasses(database, schoolId),
    selectDailyCounts(database, { schoolId, startDate, endDate: getMonthRange(lastMonth).endDate }),
    selectAbsentees(database, { schoolId, ...getMonthRange(month) }, classId),
  ]);
  if (classId && !classes.some(({ id }) => id === classId)) throw new NotFoundError('classId', classId);

  const rate = computeMonthRate(dailyCounts, month, classId);
  const previousRate = computeMonthRate(dailyCounts, addMonthsToMonth(month, -1), classId);
  const chartMonths = Array.from({ length: CHART_MONTH_COUNT }, (_month, index) =>
    addMonthsToMonth(lastMonth, -index),
  ).reverse();
  return {
    month,
    rate,
    rateChange: rate === null || previousRate === null ? null : rate - previousRate,
    months: chartMonths.map((chartMonth) => ({
      month: chartMonth,
      rate: computeMonthRate(dailyCounts, chartMonth, classId),
    })),
    classes: rankClasses(classes, dailyCounts, month),
    absentees,
  };
}
