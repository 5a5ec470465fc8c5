import { hash } from '@node-rs/argon2';
import { addMinutes, subDays, subHours } from 'date-fns';

import { clockEvents } from '../../src/db/tables/clock-events.ts';
import type { ShiftRow } from '../../src/db/tables/staff.ts';
import type { CurrentUser } from '../../src/http/authentication.ts';
import {
  addDaysToDate,
  type DateRange,
  getSchoolDate,
  isDateInRange,
  parseSchoolDateTime,
} from '../../src/lib/school-time.ts';
import { listSchoolDays } from '../../src/modules/calendar/school-days.ts';
import { loadSchoolCalendar } from '../../src/modules/calendar/service.ts';
import { insertKiosk } from '../../src/modules/kiosks/queries.ts';
import type { NewLeave } from '../../src/modules/leave/schemas.ts';
import { approveLeave, requestLeave } from '../../src/modules/leave/service.ts';
import { insertQualification } from '../../src/modules/qualifications/queries.ts';
import { insertMissingShifts } from '../../src/modules/schedule/queries.ts';
import { upsertStaffProfile } from '../../src/modules/staff/profile-queries.ts';
import type { DevDependencies } from '../dependencies.ts';
import type { SeededSchool } from './school.ts';

const DEMO_PIN = '1234';
/** Badges and employee numbers count up from here, starting with the principal. */
const FIRST_BARCODE = 1001;
const HISTORY_DAYS = 62;
const PLANNED_DAYS = 45;
const SCHEDULED_DAYS = 7;

const EARLY_SHIFT = { startTime: '07:00', endTime: '15:00' };
const LATE_SHIFT = { startTime: '09:30', endTime: '17:30' };
/** Until she arrives, her class is over its ratio. */
const LATE_SHIFT_NAME = 'Fatima Adams';
const MISSED_CLOCK_OUT_NAME = 'Elna Venter';
const EXPIRING_FIRST_AID_NAME = 'Lerato Sithebe';

interface DemoLeave extends Pick<NewLeave, 'type' | 'note'> {
  name: string;
  /** In school days after the latest one. */
  offset: number;
  dayCount: number;
  isApproved: boolean;
}

const DEMO_LEAVE: DemoLeave[] = [
  { name: 'Pieter Marais', type: 'sick', offset: -14, dayCount: 1, isApproved: true },
  { name: 'Fatima Adams', type: 'family', offset: -2, dayCount: 1, isApproved: true },
  { name: 'Thandi Mokoena', type: 'annual', offset: 3, dayCount: 2, isApproved: true },
  { name: 'Pieter Marais', type: 'annual', offset: 11, dayCount: 3, isApproved: false, note: 'My sister’s wedding.' },
];

interface DemoCalendar {
  now: Date;
  today: string;
  schoolDays: string[];
  /** The index in `schoolDays` of today, or of the last school day before it. */
  latestIndex: number;
}

async function seedProfiles({ database }: DevDependencies, staff: CurrentUser[], today: string): Promise<void> {
  const pinHash = await hash(DEMO_PIN);
  for (const [index, member] of staff.entries()) {
    const barcode = String(FIRST_BARCODE + index);
    const startDate = addDaysToDate(today, -200 - 380 * (staff.length - index));
    await upsertStaffProfile(database, member, { employeeNumber: `SP${barcode}`, startDate, pinHash, barcode });

    const holder = { schoolId: member.schoolId, userId: member.id };
    const expiryDate = addDaysToDate(today, member.name === EXPIRING_FIRST_AID_NAME ? 18 : 200 + 70 * index);
    await insertQualification(database, { ...holder, name: 'First aid level 1', expiryDate });
    await insertQualification(database, { ...holder, name: 'ECD certificate, NQF 4' });
  }
}

/** Returns the ranges of the approved leave. */
async function seedLeave(
  dependencies: DevDependencies,
  principal: CurrentUser,
  member: CurrentUser,
  { now, schoolDays, latestIndex }: DemoCalendar,
): Promise<DateRange[]> {
  const approvedLeave: DateRange[] = [];
  for (const { name, offset, dayCount, isApproved, ...details } of DEMO_LEAVE) {
    const startDate = schoolDays[latestIndex + offset];
    if (name !== member.name || !startDate) continue;
    dependencies.clock.setTime(isApproved ? subDays(now, 40) : subHours(now, 30));
    const endDate = addDaysToDate(startDate, dayCount - 1);
    const { id } = await requestLeave(dependencies, member, { ...details, startDate, endDate });
    if (isApproved) approvedLeave.push(await approveLeave(dependencies, principal, id));
  }
  return approvedLeave;
}

/** Staff arrive a few minutes before each shift and leave a few minutes after it. */
function buildClockEvents(shifts: ShiftRow[], unpairedDate: string | undefined): (typeof clockEvents.$inferInsert)[] {
  return shifts.flatMap(({ schoolId, userId, date, startTime, endTime }, index) => {
    const variation = index * 7 + userId.charCodeAt(0);
    const arrival = addMinutes(parseSchoolDateTime(date, startTime), -(variation % 11));
    const departure = addMinutes(parseSchoolDateTime(date, endTime), variation % 17);
    const instants = date === unpairedDate ? [arrival] : [arrival, departure];
    return instants.map((occurredAt) => ({ schoolId, userId, date, occurredAt, method: 'pin' as const }));
  });
}

async function seedWorkdays(
  { database }: DevDependencies,
  { id: userId, schoolId, name }: CurrentUser,
  approvedLeave: DateRange[],
  { now, today, schoolDays, latestIndex }: DemoCalendar,
): Promise<void> {
  const lastDate = addDaysToDate(today, SCHEDULED_DAYS);
  const shifts = schoolDays
    .filter((date) => date <= lastDate && !approvedLeave.some((leave) => isDateInRange(date, leave)))
    .map((date) => ({ ...(name === LATE_SHIFT_NAME ? LATE_SHIFT : EARLY_SHIFT), schoolId, userId, date }));
  await insertMissingShifts(database, shifts);
  const events = buildClockEvents(shifts, name === MISSED_CLOCK_OUT_NAME ? schoolDays[latestIndex - 1] : undefined);
  await database.insert(clockEvents).values(events.filter((event) => event.occurredAt <= now));
}

export async function seedStaff(
  dependencies: DevDependencies,
  { principal, classes }: SeededSchool,
  now: Date,
): Promise<void> {
  const today = getSchoolDate(now);
  const range = { startDate: addDaysToDate(today, -HISTORY_DAYS), endDate: addDaysToDate(today, PLANNED_DAYS) };
  const schoolDays = listSchoolDays(await loadSchoolCalendar(dependencies, principal.school), range);
  const calendar = { now, today, schoolDays, latestIndex: schoolDays.findLastIndex((date) => date <= today) };
  const staff = [principal, ...classes.flatMap((seededClass) => seededClass.teachers)];

  await seedProfiles(dependencies, staff, today);
  for (const member of staff) {
    await seedWorkdays(dependencies, member, await seedLeave(dependencies, principal, member, calendar), calendar);
  }
  const createdAt = subDays(now, HISTORY_DAYS);
  await insertKiosk(dependencies.database, { schoolId: principal.schoolId, name: 'Front door', createdAt });
}
