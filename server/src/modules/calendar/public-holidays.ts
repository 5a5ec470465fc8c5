import type { calendar } from '../../i18n/en/calendar.ts';
import { addDaysToDate, getWeekday } from '../../lib/school-time.ts';

type HolidayKey = keyof typeof calendar.holidays;

export interface StatutoryHoliday {
  key: HolidayKey;
  date: string;
  /** True for the Monday after a holiday that falls on a Sunday. */
  isObserved: boolean;
}

const SUNDAY = 7;

const holidaysByYear = new Map<number, StatutoryHoliday[]>();

/** Gauss's algorithm for the Gregorian calendar, in Lichtenberg's form. */
function getEasterSunday(year: number): string {
  const century = Math.floor(year / 100);
  const skippedLeapDays = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25);
  const cycleYear = year % 19;
  const fullMoonOffset = (19 * cycleYear + lunarShift) % 30;
  const fullMoonDay = 21 + fullMoonOffset - Math.floor((fullMoonOffset + Math.floor(cycleYear / 11)) / 29);
  const fullMoonDate = addDaysToDate(`${year}-03-01`, fullMoonDay - 1);
  return addDaysToDate(fullMoonDate, SUNDAY - (getWeekday(fullMoonDate) % SUNDAY));
}

/** Returns the Monday that is also a holiday if `date` is a Sunday. */
export function getObservedDate(date: string): string | undefined {
  return getWeekday(date) === SUNDAY ? addDaysToDate(date, 1) : undefined;
}

function computeStatutoryHolidays(year: number): StatutoryHoliday[] {
  const easterSunday = getEasterSunday(year);
  const holidayDates: [HolidayKey, string][] = [
    ['newYearsDay', `${year}-01-01`],
    ['humanRightsDay', `${year}-03-21`],
    ['goodFriday', addDaysToDate(easterSunday, -2)],
    ['familyDay', addDaysToDate(easterSunday, 1)],
    ['freedomDay', `${year}-04-27`],
    ['workersDay', `${year}-05-01`],
    ['youthDay', `${year}-06-16`],
    ['womensDay', `${year}-08-09`],
    ['heritageDay', `${year}-09-24`],
    ['reconciliationDay', `${year}-12-16`],
    ['christmasDay', `${year}-12-25`],
    ['goodwillDay', `${year}-12-26`],
  ];
  const holidays = holidayDates.map(([key, date]) => ({ key, date, isObserved: false }));
  const observedHolidays = holidays.flatMap((holiday) => {
    const date = getObservedDate(holiday.date);
    return date && !holidays.some((other) => other.date === date) ? [{ ...holiday, date, isObserved: true }] : [];
  });
  return [...holidays, ...observedHolidays].sort((first, second) => first.date.localeCompare(second.date));
}

/** Returns the holidays of the Public Holidays Act in date order. */
export function getStatutoryHolidays(year: number): readonly StatutoryHoliday[] {
  const holidays = holidaysByYear.get(year) ?? computeStatutoryHolidays(year);
  holidaysByYear.set(year, holidays);
  return holidays;
}
