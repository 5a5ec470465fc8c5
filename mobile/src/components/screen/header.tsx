import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnreadCount } from '@/hooks/use-notifications';
import { navigateBack } from '@/lib/navigation';

import { HEADER_BUTTON_SIZE, IconButton } from '../icon-button';
import { SpaceBetween } from '../layout';
import { Text } from '../text';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigateBack} />;
}

export function BellButton(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={t('notifications.bell', { unreadCount })}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}

/** The header of a pushed screen. */
export function Header({
  title,
  subtitle,
  action,
  backButton = <BackButton />,
}: {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
  backButton?: ReactNode;
}): ReactNode {
  return (
    <SpaceBetween>
      {backButton}
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant="header" isCentered maxFontSizeMultiplier={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textSecondary" isCentered>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </SpaceBetween>
  );
}

export function TabHeader({ title }: { title: string }): ReactNode {
  return (
    <SpaceBetween>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <BellButton />
    </SpaceBetween>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  action: { minWidth: HEADER_BUTTON_SIZE },
});
