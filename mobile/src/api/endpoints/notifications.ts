import { type Page, revalidateResource, sendRequest } from '../request';
import type { NotificationFilter, UserNotification } from '../types';

export function listNotifications(cursor?: string): Promise<Page<UserNotification>> {
  return sendRequest('get', '/notifications', { query: { cursor } });
}

export async function countUnreadNotifications(): Promise<number> {
  return (await revalidateResource('/notifications/unread-count', {})).unreadCount;
}

export function markNotificationsRead(body: NotificationFilter): Promise<void> {
  return sendRequest('post', '/notifications/read', { body });
}
