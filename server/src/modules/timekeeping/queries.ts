import { and, between, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { getSingleRow } from '../../db/rows.ts';
import { clockCorrections, type ClockEventRow, clockEvents } from '../../db/tables/clock-events.ts';
import { users } from '../../db/tables/users.ts';
import { type DateRange, parseSchoolDateTime, SCHOOL_TIME_ZONE_NAME } from '../../lib/school-time.ts';
import type { Employee } from '../staff/profile-queries.ts';
import type { ClockCorrection } from './schemas.ts';

export type TimedClockEvent = ClockEventRow & { time: string };

const eventTime = sql<string>`to_char(${clockEvents.occurredAt} at time zone ${SCHOOL_TIME_ZONE_NAME}, 'HH24:MI')`;
const eventColumns = { ...getTableColumns(clockEvents), time: eventTime };

/** Aggregates `clock_events` rows into their `HH:mm` times, in order. */
export const orderedEventTimes = sql<
  string[]
>`coalesce(json_agg(${eventTime} order by ${clockEvents.occurredAt}), '[]')`;

function isEventInRange(schoolId: string, { startDate, endDate }: DateRange): SQL | undefined {
  return and(eq(clockEvents.schoolId, schoolId), between(clockEvents.date, startDate, endDate));
}

export function selectClockEvents(
  database: Database,
  employee: Employee,
  range: DateRange,
): Promise<TimedClockEvent[]> {
  return database
    .select(eventColumns)
    .from(clockEvents)
    .where(and(isEventInRange(employee.schoolId, range), eq(clockEvents.userId, employee.id)))
    .orderBy(clockEvents.occurredAt);
}

/** Returns each person's events, unordered, as whole minutes since the midnight at which `range` starts. */
export function selectClockMinuteOffsets(
  database: Database,
  schoolId: string,
  range: DateRange,
): Promise<{ userId: string; minuteOffsets: number[] }[]> {
  const startInstant = parseSchoolDateTime(range.startDate, '00:00');
  const minuteOffset = sql`floor(date_part('epoch', ${clockEvents.occurredAt} - ${startInstant}) / 60)::int`;
  return database
    .select({ userId: clockEvents.userId, minuteOffsets: sql<number[]>`json_agg(${minuteOffset})` })
    .from(clockEvents)
    .where(isEventInRange(schoolId, range))
    .groupBy(clockEvents.userId);
}

export async function findClockEvent(
  database: Database,
  schoolId: string,
  clockEventId: string,
): Promise<TimedClockEvent | undefined> {
  const [event] = await database
    .select(eventColumns)
    .from(clockEvents)
    .where(and(eq(clockEvents.schoolId, schoolId), eq(clockEvents.id, clockEventId)));
  return event;
}

export async function insertClockEvent(
  database: Database,
  { id: userId, schoolId }: Employee,
  values: Pick<ClockEventRow, 'date' | 'occurredAt' | 'method'>,
): Promise<ClockEventRow> {
  return getSingleRow(
    await database
      .insert(clockEvents)
      .values({ ...values, userId, schoolId })
      .returning(),
  );
}

export async function updateClockEventRow(
  database: Database,
  clockEventId: string,
  changes: Partial<ClockEventRow>,
): Promise<void> {
  await database.update(clockEvents).set(changes).where(eq(clockEvents.id, clockEventId));
}

export async function deleteClockEventRow(database: Database, clockEventId: string): Promise<void> {
  await database.delete(clockEvents).where(eq(clockEvents.id, clockEventId));
}

export function selectCorrections(
  database: Database,
  userId: string,
  { startDate, endDate }: DateRange,
): Promise<(ClockCorrection & { date: string })[]> {
  return database
    .select({ ...getTableColumns(clockCorrections), authorName: users.name })
    .from(clockCorrections)
    .innerJoin(users, eq(users.id, clockCorrections.authorId))
    .where(and(eq(clockCorrections.userId, userId), between(clockCorrections.date, startDate, endDate)))
    .orderBy(clockCorrections.createdAt);
}

export async function insertCorrection(
  database: Database,
  values: typeof clockCorrections.$inferInsert,
): Promise<void> {
  await database.insert(clockCorrections).values(values);
}
