import { and, count, desc, eq, inArray, lt, ne, not, or, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf, pickColumns } from '../../db/expressions.ts';
import { selectJsonRows } from '../../db/json-rows.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { children, guardianLinks } from '../../db/tables/children.ts';
import { type NotificationRow, notifications } from '../../db/tables/notifications.ts';
import { type SchoolRow, schools } from '../../db/tables/schools.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { isGuardianOfChild } from '../children/visibility.ts';
import { isHiddenReportId } from '../reports/restriction.ts';
import type { NotificationFilter } from './schemas.ts';

export type NewNotification = typeof notifications.$inferInsert;
type ListedNotification = Omit<NotificationRow, 'schoolId' | 'userId' | 'audience' | 'deduplicationKey'> & {
  childName: string | null;
};

const listedColumns = {
  ...pickColumns(notifications, [
    'id',
    'sequenceNumber',
    'notificationType',
    'refId',
    'childId',
    'params',
    'isRead',
    'createdAt',
  ]),
  childName: sql<string | null>`${children.firstName}`,
};

/** A condition on `notifications` joined to `users`: the recipient still has the role or guardian link. */
const hasAudienceRole = or(
  and(eq(notifications.audience, 'principal'), eq(users.role, 'principal')),
  and(eq(notifications.audience, 'staff'), inArray(users.role, STAFF_ROLES)),
  and(eq(notifications.audience, 'guardian'), isGuardianOfChild(notifications.userId, notifications.childId)),
);

const isRecipientInAudience = and(hasAudienceRole, not(isHiddenReportId(notifications.refId, users)));

const getNotificationPageQuery = cachePreparedQuery((database) => {
  const rows = selectJsonRows(listedColumns, {
    from: sql`${notifications} left join ${children} on ${eq(children.id, notifications.childId)}`,
    where: and(
      eq(notifications.userId, users.id),
      isRecipientInAudience,
      lt(notifications.sequenceNumber, sql.placeholder('cursor')),
    ),
    orderBy: [desc(notifications.sequenceNumber)],
    limit: PAGE_SIZE + 1,
  });
  return database
    .select({ rows })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_notification_page');
});

export async function selectNotificationPage(
  database: Database,
  userId: string,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<ListedNotification[]> {
  return getSingleRow(await getNotificationPageQuery(database).execute({ userId, cursor })).rows;
}

const getUnreadCountQuery = cachePreparedQuery((database) =>
  database
    .select({ unreadCount: count() })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(and(eq(notifications.userId, sql.placeholder('userId')), not(notifications.isRead), isRecipientInAudience))
    .prepare('count_unread_notifications'),
);

export async function countUnreadNotifications(database: Database, userId: string): Promise<number> {
  return getSingleRow(await getUnreadCountQuery(database).execute({ userId })).unreadCount;
}

export async function findDeliverableNotification(
  database: Database,
  notificationId: string,
): Promise<(ListedNotification & { user: UserRow; school: SchoolRow }) | undefined> {
  const [row] = await database
    .select({ ...listedColumns, user: users, school: schools })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(schools, eq(schools.id, notifications.schoolId))
    .leftJoin(children, eq(children.id, notifications.childId))
    .where(and(eq(notifications.id, notificationId), eq(users.status, 'active'), isRecipientInAudience));
  return row;
}

export async function setNotificationsRead(
  database: Database,
  userId: string,
  { id, refId }: NotificationFilter,
): Promise<void> {
  await database
    .update(notifications)
    .set({ isRead: true })
    .where(
      and(
        eq(notifications.userId, userId),
        not(notifications.isRead),
        id ? eq(notifications.id, id) : undefined,
        refId ? eq(notifications.refId, refId) : undefined,
      ),
    );
}

/** Skips a row whose `deduplicationKey` the user already has. */
export function insertNotifications(
  database: Database,
  rows: NewNotification[],
): Promise<{ notificationId: string }[]> {
  return database
    .insert(notifications)
    .values(rows)
    .onConflictDoNothing()
    .returning({ notificationId: notifications.id });
}

export function selectPrincipalIds(
  database: Database,
  schoolIds: string[],
): Promise<{ userId: string; schoolId: string }[]> {
  return database
    .select({ userId: users.id, schoolId: users.schoolId })
    .from(users)
    .where(and(isAnyOf(users.schoolId, schoolIds), eq(users.role, 'principal'), eq(users.status, 'active')));
}

/** Includes invited guardians, who find their notifications in the app once they accept. */
export function selectGuardianIds(
  database: Database,
  childIds: string[],
): Promise<{ userId: string; childId: string }[]> {
  return database
    .select({ userId: guardianLinks.userId, childId: guardianLinks.childId })
    .from(guardianLinks)
    .innerJoin(users, eq(users.id, guardianLinks.userId))
    .where(and(isAnyOf(guardianLinks.childId, childIds), ne(users.status, 'deactivated')));
}

export async function deleteNotificationsAbout(database: Database, childId: string, refId: string): Promise<void> {
  await database.delete(notifications).where(and(eq(notifications.childId, childId), eq(notifications.refId, refId)));
}

export function selectClassStaffIds(
  database: Database,
  schoolIds: string[],
): Promise<{ userId: string; classId: string | null }[]> {
  return database
    .select({ userId: users.id, classId: users.classId })
    .from(users)
    .where(and(isAnyOf(users.schoolId, schoolIds), inArray(users.role, STAFF_ROLES), eq(users.status, 'active')));
}

const getRecipientIdsQuery = cachePreparedQuery((database) =>
  database
    .select({ userId: notifications.userId, deduplicationKey: notifications.deduplicationKey })
    .from(notifications)
    .where(
      and(
        isAnyOf(notifications.childId, sql.placeholder('childIds')),
        isAnyOf(notifications.deduplicationKey, sql.placeholder('deduplicationKeys')),
      ),
    )
    .prepare('select_recipient_ids'),
);

export function selectRecipientIds(
  database: Database,
  childIds: string[],
  deduplicationKeys: string[],
): Promise<Pick<NotificationRow, 'userId' | 'deduplicationKey'>[]> {
  return getRecipientIdsQuery(database).execute({ childIds, deduplicationKeys });
}
