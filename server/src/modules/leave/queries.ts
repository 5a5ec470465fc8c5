import { and, desc, eq, getTableColumns, gte, lte, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type LeaveBalanceRow, leaveBalances, leaveRequests, type LeaveRow } from '../../db/tables/leave.ts';
import { users } from '../../db/tables/users.ts';
import type { DateRange } from '../../lib/school-time.ts';
import type { PreparableQuery } from '../accounts/viewer.ts';
import type { LeaveFilter } from './schemas.ts';

export type NamedLeave = LeaveRow & { userName: string };

function selectNamedLeave(
  database: Database,
  schoolId: string | Placeholder,
  condition: SQL | undefined,
): PreparableQuery<NamedLeave> {
  return database
    .select({ ...getTableColumns(leaveRequests), userName: users.name })
    .from(leaveRequests)
    .innerJoin(users, eq(users.id, leaveRequests.userId))
    .where(and(eq(leaveRequests.schoolId, schoolId), condition))
    .orderBy(desc(leaveRequests.sequenceNumber))
    .limit(PAGE_SIZE + 1);
}

const getLeavePageQuery = cachePreparedQuery((database) => {
  const [userId, status, cursor] = ['userId', 'status', 'cursor'].map((name) => sql.placeholder(name));
  const matchesFilter = and(
    sql`(${userId}::uuid is null or ${leaveRequests.userId} = ${userId})`,
    sql`(${status}::text is null or ${leaveRequests.status} = ${status})`,
    sql`(${cursor}::bigint is null or ${leaveRequests.sequenceNumber} < ${cursor})`,
  );
  return selectNamedLeave(database, sql.placeholder('schoolId'), matchesFilter).prepare('select_leave_page');
});

export function selectLeavePage(
  database: Database,
  schoolId: string,
  { userId, status, cursor }: LeaveFilter,
): Promise<NamedLeave[]> {
  return getLeavePageQuery(database).execute({ schoolId, userId, status, cursor });
}

export async function findLeave(
  database: Database,
  schoolId: string,
  leaveId: string,
): Promise<NamedLeave | undefined> {
  const [leave] = await selectNamedLeave(database, schoolId, eq(leaveRequests.id, leaveId));
  return leave;
}

const getOverlappingLeaveQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(leaveRequests)
    .where(
      and(
        eq(leaveRequests.schoolId, sql.placeholder('schoolId')),
        isAnyOf(leaveRequests.status, sql.placeholder('statuses')),
        lte(leaveRequests.startDate, sql.placeholder('endDate')),
        gte(leaveRequests.endDate, sql.placeholder('startDate')),
      ),
    )
    .prepare('select_overlapping_leave'),
);

export function selectOverlappingLeave(
  database: Database,
  schoolId: string,
  { startDate, endDate }: DateRange,
  statuses: LeaveRow['status'][],
): Promise<LeaveRow[]> {
  return getOverlappingLeaveQuery(database).execute({ schoolId, startDate, endDate, statuses });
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
