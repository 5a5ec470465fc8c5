import { and, between, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { type ShiftRow, shifts } from '../../db/tables/staff.ts';
import type { DateRange } from '../../lib/school-time.ts';

const getShiftsQuery = cachePreparedQuery((database) => {
  const isInRange = between(shifts.date, sql.placeholder('startDate'), sql.placeholder('endDate'));
  return database
    .select()
    .from(shifts)
    .where(and(eq(shifts.schoolId, sql.placeholder('schoolId')), isInRange))
    .prepare('select_shifts');
});

export function selectShifts(database: Database, schoolId: string, range: DateRange): Promise<ShiftRow[]> {
  return getShiftsQuery(database).execute({ schoolId, ...range });
}

export async function upsertShift(database: Database, row: ShiftRow): Promise<void> {
  await database
    .insert(shifts)
    .values(row)
    .onConflictDoUpdate({ target: [shifts.userId, shifts.date], set: row });
}

/** Keeps any shift that a person already has on a date, and returns the number inserted. */
export async function insertMissingShifts(database: Database, rows: ShiftRow[]): Promise<number> {
  if (rows.length === 0) return 0;
  return (await database.insert(shifts).values(rows).onConflictDoNothing()).rowCount ?? 0;
}

export async function deleteShiftRow(database: Database, userId: string, date: string): Promise<void> {
  await database.delete(shifts).where(and(eq(shifts.userId, userId), eq(shifts.date, date)));
}
