import { and, desc, eq, getTableColumns, gt, isNotNull, isNull, lt, lte, ne, not, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { hasRow } from '../../db/expressions.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type DeletionRequestRow, deletionRequests } from '../../db/tables/deletions.ts';
import { notifications } from '../../db/tables/notifications.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import type { RequestFilter } from './schemas.ts';

export type RequestWithRequester = DeletionRequestRow & { requester: UserRow };

const REQUEST_COLUMNS = { ...getTableColumns(deletionRequests), requester: users };
const isRequester = eq(users.id, deletionRequests.userId);

function selectRequests(database: Database, condition: SQL | undefined): Promise<RequestWithRequester[]> {
  return database
    .select(REQUEST_COLUMNS)
    .from(deletionRequests)
    .innerJoin(users, isRequester)
    .where(condition)
    .orderBy(deletionRequests.sequenceNumber);
}

export async function findRequest(
  database: Database,
  schoolId: string,
  requestId: string,
): Promise<RequestWithRequester | undefined> {
  const [request] = await selectRequests(
    database,
    and(eq(deletionRequests.schoolId, schoolId), eq(deletionRequests.id, requestId)),
  );
  return request;
}

export async function findRequestOfUser(database: Database, userId: string): Promise<DeletionRequestRow | undefined> {
  const [request] = await selectRequests(database, eq(deletionRequests.userId, userId));
  return request;
}

export function selectOpenRequestsDueBy(database: Database, date: string): Promise<RequestWithRequester[]> {
  return selectRequests(database, and(isNull(deletionRequests.completionDate), lte(deletionRequests.dueDate, date)));
}

/** Open requests come in order of due date, and completed ones newest first. */
export function selectRequestPage(
  database: Database,
  schoolId: string,
  { status = 'open', cursor }: RequestFilter,
): Promise<RequestWithRequester[]> {
  const { completionDate, sequenceNumber } = deletionRequests;
  const isOnPage =
    status === 'open'
      ? and(isNull(completionDate), cursor ? gt(sequenceNumber, cursor) : undefined)
      : and(isNotNull(completionDate), cursor ? lt(sequenceNumber, cursor) : undefined);
  return database
    .select(REQUEST_COLUMNS)
    .from(deletionRequests)
    .innerJoin(users, isRequester)
    .where(and(eq(deletionRequests.schoolId, schoolId), isOnPage))
    .orderBy(status === 'open' ? sequenceNumber : desc(sequenceNumber))
    .limit(PAGE_SIZE + 1);
}

/** Counts the active principals other than `user` who have not asked for deletion. */
export async function countRemainingPrincipals(database: Database, user: UserRow): Promise<number> {
  return database.$count(
    users,
    and(
      eq(users.schoolId, user.schoolId),
      eq(users.role, 'principal'),
      eq(users.status, 'active'),
      ne(users.id, user.id),
      not(hasRow(deletionRequests, isRequester)),
    ),
  );
}

export async function insertRequest(
  database: Database,
  values: typeof deletionRequests.$inferInsert,
): Promise<DeletionRequestRow> {
  return getSingleRow(await database.insert(deletionRequests).values(values).returning());
}

export async function setCompletionDate(database: Database, requestId: string, completionDate: string): Promise<void> {
  await database.update(deletionRequests).set({ completionDate }).where(eq(deletionRequests.id, requestId));
}

/** Also deletes the notifications that open the request. */
export async function deleteRequest(database: Database, { id, schoolId }: DeletionRequestRow): Promise<void> {
  await database.delete(notifications).where(and(eq(notifications.schoolId, schoolId), eq(notifications.refId, id)));
  await database.delete(deletionRequests).where(eq(deletionRequests.id, id));
}
