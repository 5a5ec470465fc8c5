import { and, between, eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { type ShiftRow, shifts } from '../../db/tables/staff.ts';
import type { DateRange } from '../../lib/school-time.ts';

export function selectShifts(database: Database, schoolId: string, range: DateRange): Promise<ShiftRow[]> {
  return database
    .select()
    .from(shifts)
    .where(and(eq(shifts.schoolId, schoolId), between(shifts.date, range.startDate, range.endDate)));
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
