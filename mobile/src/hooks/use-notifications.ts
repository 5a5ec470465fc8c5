import { type QueryKey, queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { countUnreadNotifications, listNotifications, markNotificationsRead } from '@/api/endpoints/notifications';
import type { NotificationFilter, UserNotification } from '@/api/types';
import { invalidateScreenQueries, queryClient } from '@/lib/query-client';
import { useIsSignedIn } from '@/store/session';

import type { Mutation, PagedQuery } from './types';
import { usePagedQuery, useScreenQuery } from './use-screen-query';

const POLL_INTERVAL_MS = 30_000;
const UNREAD_COUNT_QUERY_KEY: QueryKey = ['unread-count'];

async function fetchUnreadCount(): Promise<number> {
  const unreadCount = await countUnreadNotifications();
  // A new notification means that a record changed, possibly one that is on screen.
  if (unreadCount > (queryClient.getQueryData<number>(UNREAD_COUNT_QUERY_KEY) ?? unreadCount))
    invalidateScreenQueries();
  return unreadCount;
}

const unreadCountQuery = queryOptions({
  queryKey: UNREAD_COUNT_QUERY_KEY,
  queryFn: fetchUnreadCount,
  meta: { isUnaffectedByWrites: true },
});

/** Polls while the app is in the foreground. */
export function useNotificationPolling(): void {
  useQuery({
    ...unreadCountQuery,
    enabled: useIsSignedIn(),
    refetchInterval: POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

export function useUnreadCount(): number {
  return useScreenQuery(unreadCountQuery).data ?? 0;
}

export function useNotificationList(): PagedQuery<UserNotification> {
  return usePagedQuery(['notifications'], listNotifications);
}

export function useMarkNotificationsRead(): Mutation<NotificationFilter> {
  return useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_QUERY_KEY }),
  });
}

/** Marks the notifications about a record as read while a screen shows that record. */
export function useMarkRecordRead(record: { id: string; isUnread: boolean } | undefined): void {
  const { mutate } = useMarkNotificationsRead();
  const unreadId = record?.isUnread ? record.id : undefined;
  useEffect(() => {
    if (unreadId) mutate({ refId: unreadId });
  }, [unreadId, mutate]);
}
