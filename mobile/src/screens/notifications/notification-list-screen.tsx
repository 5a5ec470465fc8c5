import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserNotification } from '@/api/types';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { Text } from '@/components/text';
import { useFormatters } from '@/hooks/use-language';
import { useMarkNotificationsRead, useNotificationList, useUnreadCount } from '@/hooks/use-notifications';
import { joinDetails } from '@/lib/text';
import { showErrorToast } from '@/store/toast';
import { colors, radii } from '@/theme';

import { NOTIFICATION_TARGETS, type NotificationTarget } from './notification-targets';

/** For a type that a newer server has and this version of the app lacks. */
const UNKNOWN_TARGET: NotificationTarget = { icon: Bell, tone: 'neutral', getHref: () => '/' };

function NotificationRow({ notification, onRead }: { notification: UserNotification; onRead: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const { notificationType, title, body, isRead, createdAt } = notification;
  const { icon, tone, getHref } =
    notificationType in NOTIFICATION_TARGETS ? NOTIFICATION_TARGETS[notificationType] : UNKNOWN_TARGET;

  function openRecord(): void {
    if (!isRead) onRead();
    router.push(getHref(notification));
  }

  return (
    <Row
      icon={icon}
      tone={isRead ? 'neutral' : tone}
      title={title}
      subtitle={body}
      trailing={isRead ? undefined : <View style={styles.unreadDot} />}
      onPress={openRecord}
    >
      <Text variant="tag" color={isRead ? 'textSecondary' : 'primary'}>
        {joinDetails(!isRead && t('common.new'), formatElapsedTime(createdAt))}
      </Text>
    </Row>
  );
}

export function NotificationListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotificationList();
  const unreadCount = useUnreadCount();
  const { mutate: markRead } = useMarkNotificationsRead();
  const markAllButton = unreadCount > 0 && (
    <IconButton
      icon={CheckCheck}
      label={t('notifications.markAllRead')}
      onPress={() => markRead({}, { onError: showErrorToast })}
    />
  );
  return (
    <Screen header={<Header title={t('notifications.title')} action={markAllButton} />}>
      <QueryContent query={query}>
        {(items) => (
          <ListBody
            sections={[{ items }]}
            getKey={(notification) => notification.id}
            renderItem={(notification) => (
              <NotificationRow notification={notification} onRead={() => markRead({ id: notification.id })} />
            )}
            empty={
              <MessageState
                icon={Bell}
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  unreadDot: { width: 10, height: 10, margin: 5, borderRadius: radii.round, backgroundColor: colors.primary },
});
