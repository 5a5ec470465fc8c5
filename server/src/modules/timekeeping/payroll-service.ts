import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { getTranslator } from '../../i18n/translator.ts';
import { createCsvFile } from '../../lib/csv.ts';
import { MINUTES_PER_DAY, sumAsHours } from '../../lib/durations.ts';
import { groupBy } from '../../lib/group-by.ts';
import { addDaysToDate, type DateRange } from '../../lib/school-time.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { validateDateRange } from '../calendar/date-range.ts';
import { getOutputLanguage } from '../schools/language-policy.ts';
import { getEmployee } from '../staff/employee-service.ts';
import { type Employee, selectPayrollEmployees } from '../staff/profile-queries.ts';
import { getEventType, pairClockMinutes, pairClockTimes, type PairedDay, sumPairedDays } from './pairing.ts';
import { selectClockEvents, selectClockMinuteOffsets, selectCorrections } from './queries.ts';
import type { Payroll, PayrollItem, Timesheet } from './schemas.ts';

const MAX_RANGE_DAYS = 366;

/** Payroll software reads the employee number from the first column. */
const CSV_COLUMNS = ['employeeNumber', 'name', 'totalHours', 'dayCount', 'unpairedCount', 'unpairedEvents'] as const;

/** `dayIndex` counts from the first date of the pay period. */
type PayrollDay = PairedDay & { dayIndex: number };

/** South Africa has no daylight saving time, so every date has `MINUTES_PER_DAY`. */
function pairMinuteOffsets(minuteOffsets: number[]): PayrollDay[] {
  const sortedOffsets = minuteOffsets.toSorted((first, second) => first - second);
  const offsetsByDay = groupBy(sortedOffsets, (offset) => Math.floor(offset / MINUTES_PER_DAY));
  return Array.from(offsetsByDay, ([dayIndex, offsets]) => ({
    dayIndex,
    ...pairClockMinutes(offsets.map((offset) => offset % MINUTES_PER_DAY)),
  }));
}

function buildPayrollItem(
  { id, name, employeeNumber }: Employee,
  { startDate }: DateRange,
  days: PayrollDay[] = [],
): PayrollItem {
  const unpairedEvents = days.flatMap(({ dayIndex, unpairedTime }) =>
    unpairedTime ? [{ date: addDaysToDate(startDate, dayIndex), time: unpairedTime }] : [],
  );
  return {
    ...sumPairedDays(days),
    userId: id,
    name,
    employeeNumber,
    unpairedEvents,
    unpairedCount: unpairedEvents.length,
  };
}

/** Lists the active staff, and anyone else who has clock events in `range`. */
export async function getPayroll({ database }: Dependencies, schoolId: string, range: DateRange): Promise<Payroll> {
  validateDateRange(range, MAX_RANGE_DAYS);
  const rows = await selectClockMinuteOffsets(database, schoolId, range);
  const daysByUser = new Map(rows.map(({ userId, minuteOffsets }) => [userId, pairMinuteOffsets(minuteOffsets)]));
  const employees = await selectPayrollEmployees(database, schoolId, [...daysByUser.keys()]);
  return {
    items: employees.map((employee) => buildPayrollItem(employee, range, daysByUser.get(employee.id))),
    totalHours: sumPairedDays([...daysByUser.values()].flat()).totalHours,
  };
}

export async function exportPayrollCsv(
  dependencies: Dependencies,
  user: CurrentUser,
  range: DateRange,
): Promise<FileResponse> {
  const { items } = await getPayroll(dependencies, user.schoolId, range);
  await recordAuditEvents(dependencies, user, [{ action: 'payroll_exported' }]);
  const t = getTranslator(getOutputLanguage(user.school, user.language));
  const header = CSV_COLUMNS.map((column) => t(`staff.payrollColumns.${column}`));
  const body = items.map((item) => {
    const cells = {
      ...item,
      unpairedEvents: item.unpairedEvents.map(({ date, time }) => `${date} ${time}`).join(' | '),
    };
    return CSV_COLUMNS.map((column) => cells[column]);
  });
  return createCsvFile(t('staff.payrollTitle', { ...range }), [header, ...body]);
}

/** Lists the dates that have an event or a correction, newest first. */
export async function getTimesheet(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
  range: DateRange,
): Promise<Timesheet> {
  validateDateRange(range, MAX_RANGE_DAYS);
  const employee = await getEmployee(dependencies, user, userId);
  const [allEvents, allCorrections] = await Promise.all([
    selectClockEvents(dependencies.database, employee, range),
    selectCorrections(dependencies.database, userId, range),
  ]);
  const eventsByDate = groupBy(allEvents, (event) => event.date);
  const correctionsByDate = groupBy(allCorrections, (correction) => correction.date);
  const dates = [...new Set([...eventsByDate.keys(), ...correctionsByDate.keys()])].sort().reverse();

  const days = dates.map((date) => {
    const events = eventsByDate.get(date) ?? [];
    const pairedDay = pairClockTimes(events.map((event) => event.time));
    return {
      ...pairedDay,
      date,
      hours: sumAsHours([pairedDay.minuteCount]),
      events: events.map((event, index) => ({ ...event, eventType: getEventType(index) })),
      corrections: correctionsByDate.get(date) ?? [],
    };
  });
  return { ...sumPairedDays(days), name: employee.name, days };
}
