import { and, desc, eq, getTableColumns, gte, inArray, lt, lte, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type LeaveBalanceRow, leaveBalances, leaveRequests, type LeaveRow } from '../../db/tables/leave.ts';
import { users } from '../../db/tables/users.ts';
import type { DateRange } from '../../lib/school-time.ts';
import type { LeaveFilter } from './schemas.ts';

export type NamedLeave = LeaveRow & { userName: string };

function selectNamedLeave(database: Database, schoolId: string, condition: SQL | undefined): Promise<NamedLeave[]> {
  return database
    .select({ ...getTableColumns(leaveRequests), userName: users.name })
    .from(leaveRequests)
    .innerJoin(users, eq(users.id, leaveRequests.userId))
    .where(and(eq(leaveRequests.schoolId, schoolId), condition))
    .orderBy(desc(leaveRequests.sequenceNumber))
    .limit(PAGE_SIZE + 1);
}

export function selectLeavePage(
  database: Database,
  schoolId: string,
  { userId, status, cursor }: LeaveFilter,
): Promise<NamedLeave[]> {
  return selectNamedLeave(
    database,
    schoolId,
    and(
      userId ? eq(leaveRequests.userId, userId) : undefined,
      status ? eq(leaveRequests.status, status) : undefined,
      cursor ? lt(leaveRequests.sequenceNumber, cursor) : undefined,
    ),
  );
}

export async function findLeave(
  database: Database,
  schoolId: string,
  leaveId: string,
): Promise<NamedLeave | undefined> {
  const [leave] = await selectNamedLeave(database, schoolId, eq(leaveRequests.id, leaveId));
  return leave;
}

export function selectOverlappingLeave(
  database: Database,
  schoolId: string,
  { startDate, endDate }: DateRange,
  statuses: LeaveRow['status'][],
): Promise<LeaveRow[]> {
  return database
    .select()
    .from(leaveRequests)
    .where(
      and(
        eq(leaveRequests.schoolId, schoolId),
        inArray(leaveRequests.status, statuses),
        lte(leaveRequests.startDate, endDate),
        gte(leaveRequests.endDate, startDate),
      ),
    );
}

export async function insertLeave(database: Database, values: typeof leaveRequests.$inferInsert): Promise<LeaveRow> {
  return getSingleRow(await database.insert(leaveRequests).values(values).returning());
}

export async function updateLeaveRow(database: Database, leaveId: string, changes: Partial<LeaveRow>): Promise<void> {
  await database.update(leaveRequests).set(changes).where(eq(leaveRequests.id, leaveId));
}

export async function findLeaveBalances(database: Database, userId: string): Promise<LeaveBalanceRow | undefined> {
  const [row] = await database.select().from(leaveBalances).where(eq(leaveBalances.userId, userId));
  return row;
}

export async function upsertLeaveBalances(database: Database, row: LeaveBalanceRow): Promise<void> {
  await database.insert(leaveBalances).values(row).onConflictDoUpdate({ target: leaveBalances.userId, set: row });
}
