import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES } from '../../lib/enums.ts';
import {
  notificationFilterSchema,
  notificationListSchema,
  notificationQuerySchema,
  unreadCountSchema,
} from './schemas.ts';
import { getUnreadCount, listNotifications, markNotificationsRead } from './service.ts';

export function registerNotificationRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/notifications',
    {
      operationId: 'listNotifications',
      roles: ALL_ROLES,
      query: notificationQuerySchema,
      response: notificationListSchema,
    },
    ({ user, query }) => listNotifications(dependencies, user, query.cursor),
  );
  router.get(
    '/notifications/unread-count',
    { operationId: 'getUnreadCount', roles: ALL_ROLES, response: unreadCountSchema },
    ({ user }) => getUnreadCount(dependencies, user),
  );
  router.post(
    '/notifications/read',
    { operationId: 'markNotificationsRead', roles: ALL_ROLES, body: notificationFilterSchema },
    ({ user, body }) => markNotificationsRead(dependencies, user, body),
  );
}
