import type { ShiftRow } from '../../db/tables/staff.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, FieldError } from '../../http/errors.ts';
import { countMinutesBetween, sumAsHours } from '../../lib/durations.ts';
import { addDaysToDate, type DateRange, getWeekday, isDateInRange, listDates } from '../../lib/school-time.ts';
import { isSchoolDay, listClosedDays } from '../calendar/school-days.ts';
import { loadSchoolCalendar } from '../calendar/service.ts';
import { selectOverlappingLeave } from '../leave/queries.ts';
import { canSeeEmployee, getEmployee } from '../staff/employee-service.ts';
import { selectActiveEmployees } from '../staff/profile-queries.ts';
import { deleteShiftRow, insertMissingShifts, selectShifts, upsertShift } from './queries.ts';
import type { Schedule, ScheduleDay, Shift } from './schemas.ts';

const DAYS_PER_WEEK = 7;

/** The shifts and approved leave of a date range. */
interface SchedulePeriod {
  shifts: ShiftRow[];
  getDay(userId: string, date: string): ScheduleDay;
}

function getWeekRange(date: string): DateRange {
  const startDate = addDaysToDate(date, 1 - getWeekday(date));
  return { startDate, endDate: addDaysToDate(startDate, DAYS_PER_WEEK - 1) };
}

/** Leave hides a shift and does not delete it, so the shift returns if the leave is cancelled. */
async function loadSchedulePeriod(
  { database }: Dependencies,
  schoolId: string,
  range: DateRange,
): Promise<SchedulePeriod> {
  const [shifts, approvedLeave] = await Promise.all([
    selectShifts(database, schoolId, range),
    selectOverlappingLeave(database, schoolId, range, ['approved']),
  ]);
  function getDay(userId: string, date: string): ScheduleDay {
    const isOnLeave = approvedLeave.some((leave) => leave.userId === userId && isDateInRange(date, leave));
    const row = shifts.find((shift) => shift.userId === userId && shift.date === date);
    return { date, isOnLeave, shift: row && !isOnLeave ? { startTime: row.startTime, endTime: row.endTime } : null };
  }
  return { shifts, getDay };
}

export async function getScheduleDay(
  dependencies: Dependencies,
  { id, schoolId }: { id: string; schoolId: string },
  date: string,
): Promise<ScheduleDay> {
  return (await loadSchedulePeriod(dependencies, schoolId, { startDate: date, endDate: date })).getDay(id, date);
}

export async function getSchedule(dependencies: Dependencies, user: CurrentUser, weekDate: string): Promise<Schedule> {
  const week = getWeekRange(weekDate);
  const [calendar, period, employees] = await Promise.all([
    loadSchoolCalendar(dependencies, user.school),
    loadSchedulePeriod(dependencies, user.schoolId, week),
    selectActiveEmployees(dependencies.database, user.schoolId),
  ]);
  const dates = listDates(week).filter(
    (date) => calendar.openWeekdays.includes(getWeekday(date)) || period.shifts.some((shift) => shift.date === date),
  );
  const items = employees
    .filter(({ id }) => canSeeEmployee(user, id))
    .map(({ id, name }) => {
      const days = dates.map((date) => period.getDay(id, date));
      const minuteCounts = days.map(({ shift }) => (shift ? countMinutesBetween(shift.startTime, shift.endTime) : 0));
      return { userId: id, name, days, totalHours: sumAsHours(minuteCounts) };
    });
  const closedDays = listClosedDays(calendar, week, user.language).filter((day) => dates.includes(day.date));
  return { dates, closedDays, items };
}

export async function setShift(
  dependencies: Dependencies,
  user: CurrentUser,
  { userId, date }: Pick<ShiftRow, 'userId' | 'date'>,
  { startTime, endTime }: Shift,
): Promise<void> {
  const employee = await getEmployee(dependencies, user, userId);
  if (endTime <= startTime) {
    throw new FieldError('endTime', 'time_order', `endTime=${endTime} is not after startTime=${startTime}`);
  }
  if ((await getScheduleDay(dependencies, employee, date)).isOnLeave) {
    throw new ApiError('STAFF_ON_LEAVE', `userId=${userId} has approved leave on date=${date}`);
  }
  await upsertShift(dependencies.database, { schoolId: user.schoolId, userId, date, startTime, endTime });
}

export async function deleteShift(
  dependencies: Dependencies,
  user: CurrentUser,
  { userId, date }: Pick<ShiftRow, 'userId' | 'date'>,
): Promise<void> {
  await getEmployee(dependencies, user, userId);
  await deleteShiftRow(dependencies.database, userId, date);
}

/** Fills the week's empty days from the week before, except closed days and days of approved leave. */
export async function copyPreviousWeek(
  dependencies: Dependencies,
  { school }: CurrentUser,
  weekDate: string,
): Promise<{ copiedCount: number }> {
  const { database } = dependencies;
  const [calendar, period, previousShifts, employees] = await Promise.all([
    loadSchoolCalendar(dependencies, school),
    loadSchedulePeriod(dependencies, school.id, getWeekRange(weekDate)),
    selectShifts(database, school.id, getWeekRange(addDaysToDate(weekDate, -DAYS_PER_WEEK))),
    selectActiveEmployees(database, school.id),
  ]);
  const newShifts = previousShifts
    .filter(({ userId }) => employees.some((employee) => employee.id === userId))
    .map((shift) => ({ ...shift, date: addDaysToDate(shift.date, DAYS_PER_WEEK) }))
    .filter(({ userId, date }) => isSchoolDay(calendar, date) && !period.getDay(userId, date).isOnLeave);
  return { copiedCount: await insertMissingShifts(database, newShifts) };
}
