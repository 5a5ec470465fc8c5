import { addYearsToDate, type DateRange, getWeekday, getYearOfDate, listDates } from '../../lib/school-time.ts';
import { isPublicHoliday, type SchoolCalendar } from '../calendar/school-days.ts';
import type { LeaveBalances } from './schemas.ts';

export const OPENING_BALANCES: LeaveBalances = { annual: 15, sick: 30, family: 3 };

const SICK_LEAVE_CYCLE_YEARS = 3;
const FRIDAY = 5;

/** Counts Monday to Friday without public holidays. A day on which only the school is closed still counts. */
export function countLeaveDays(calendar: SchoolCalendar, range: DateRange): number {
  return listDates(range).filter((date) => getWeekday(date) <= FRIDAY && !isPublicHoliday(calendar, date)).length;
}

/** The anniversary of 29 February is 28 February in a common year. */
function countAnniversaries(startDate: string, date: string): number {
  const yearCount = getYearOfDate(date) - getYearOfDate(startDate);
  return Math.max(0, addYearsToDate(startDate, yearCount) <= date ? yearCount : yearCount - 1);
}

/** Applies the anniversaries of `startDate` that fall after `accrualDate`, up to and including `today`. */
export function accrueBalances(
  { annual, sick, family, accrualDate }: LeaveBalances & { accrualDate: string },
  startDate: string,
  today: string,
): LeaveBalances {
  const previousCount = countAnniversaries(startDate, accrualDate);
  const currentCount = countAnniversaries(startDate, today);
  if (currentCount <= previousCount) return { annual, sick, family };
  const isNewSickCycle =
    Math.floor(currentCount / SICK_LEAVE_CYCLE_YEARS) > Math.floor(previousCount / SICK_LEAVE_CYCLE_YEARS);
  return {
    annual: annual + (currentCount - previousCount) * OPENING_BALANCES.annual,
    sick: isNewSickCycle ? OPENING_BALANCES.sick : sick,
    family: OPENING_BALANCES.family,
  };
}
