import { createPage, type Page } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { formatNotification } from '../../i18n/notification-text.ts';
import { countUnreadNotifications, selectNotificationPage, setNotificationsRead } from './queries.ts';
import type { NotificationFilter, UserNotification } from './schemas.ts';

export async function listNotifications(
  { database }: Dependencies,
  user: CurrentUser,
  cursor?: number,
): Promise<Page<UserNotification>> {
  const { items: rows, nextCursor } = createPage(await selectNotificationPage(database, user.id, cursor));
  const items = rows.map((row) => {
    const { id, notificationType, refId, childId, params, isRead, createdAt } = row;
    const { title, body } = formatNotification(row, user.language);
    return { id, notificationType, refId, childId, date: params.date?.toString(), title, body, isRead, createdAt };
  });
  return { items, nextCursor };
}

export async function getUnreadCount({ database }: Dependencies, user: CurrentUser): Promise<{ unreadCount: number }> {
  return { unreadCount: await countUnreadNotifications(database, user.id) };
}

export function markNotificationsRead(
  { database }: Dependencies,
  user: CurrentUser,
  filter: NotificationFilter,
): Promise<void> {
  return setNotificationsRead(database, user.id, filter);
}
