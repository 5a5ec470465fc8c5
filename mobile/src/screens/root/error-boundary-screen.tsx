import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageState } from '@/components/states/message-state';
import { colors, spacing } from '@/theme';

/** Replaces the root layout, so it can use none of that layout's providers. */
export function ErrorBoundaryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <MessageState
        icon={TriangleAlert}
        tone="warning"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, padding: spacing.page, backgroundColor: colors.page } });
