import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, FieldError, NotFoundError } from '../../http/errors.ts';
import { parseSchoolDateTime } from '../../lib/school-time.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { runWithEmployeeLock } from '../staff/employee-service.ts';
import type { Employee } from '../staff/profile-queries.ts';
import {
  deleteClockEventRow,
  findClockEvent,
  insertClockEvent,
  insertCorrection,
  selectClockEvents,
  type TimedClockEvent,
  updateClockEventRow,
} from './queries.ts';
import type { ClockEventChange, NewClockEvent } from './schemas.ts';

interface Correction {
  userId: string;
  date: string;
  previousTime?: string;
  time?: string;
  reason: string;
}

async function recordCorrection(transaction: Dependencies, user: CurrentUser, correction: Correction): Promise<void> {
  const authorship = { schoolId: user.schoolId, authorId: user.id, createdAt: transaction.clock.getTime() };
  await insertCorrection(transaction.database, { ...correction, ...authorship });
  await recordAuditEvents(transaction, user, [{ action: 'clock_event_corrected', refId: correction.userId }]);
}

/** Returns the instant of `date` and `time`, unless it is in the future or `employee` has an event in that minute. */
async function parseEventTime(
  { database, clock }: Dependencies,
  employee: Employee,
  date: string,
  time: string,
): Promise<Date> {
  const occurredAt = parseSchoolDateTime(date, time);
  if (occurredAt > clock.getTime()) {
    throw new FieldError('time', 'time_in_future', `date=${date} time=${time} is in the future`);
  }
  const events = await selectClockEvents(database, employee, { startDate: date, endDate: date });
  if (events.some((event) => event.time === time)) {
    throw new FieldError('time', 'time_recorded', `userId=${employee.id} has an event at date=${date} time=${time}`);
  }
  return occurredAt;
}

export function addClockEvent(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
  { date, time, reason }: NewClockEvent,
): Promise<{ id: string }> {
  return runWithEmployeeLock(dependencies, user, userId, async (transaction, employee) => {
    // Withdrawing an invite deletes the account, which must then have no hours.
    if (employee.status === 'invited') throw new ApiError('INVITE_NOT_ACCEPTED', `userId=${userId} has status=invited`);
    const occurredAt = await parseEventTime(transaction, employee, date, time);
    await recordCorrection(transaction, user, { userId, date, time, reason });
    return insertClockEvent(transaction.database, employee, { date, occurredAt, method: 'manual' });
  });
}

async function getClockEvent(
  { database }: Dependencies,
  user: CurrentUser,
  clockEventId: string,
): Promise<TimedClockEvent> {
  const event = await findClockEvent(database, user.schoolId, clockEventId);
  if (!event) throw new NotFoundError('clockEventId', clockEventId);
  return event;
}

/** Moves the event to `time`, or removes it if `time` is omitted. */
export async function correctClockEvent(
  dependencies: Dependencies,
  user: CurrentUser,
  clockEventId: string,
  { time, reason }: Partial<ClockEventChange> & { reason: string },
): Promise<void> {
  const { userId } = await getClockEvent(dependencies, user, clockEventId);
  await runWithEmployeeLock(dependencies, user, userId, async (transaction, employee) => {
    const { date, time: previousTime } = await getClockEvent(transaction, user, clockEventId);
    if (time) {
      const occurredAt = await parseEventTime(transaction, employee, date, time);
      await updateClockEventRow(transaction.database, clockEventId, { occurredAt, method: 'manual' });
    } else {
      await deleteClockEventRow(transaction.database, clockEventId);
    }
    await recordCorrection(transaction, user, { userId, date, previousTime, time, reason });
  });
}
