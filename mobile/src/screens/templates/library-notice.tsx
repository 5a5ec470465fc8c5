import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { spacing } from '@/theme';

export function LibraryNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSecondary" style={styles.notice}>
      {t('templates.libraryNotice')}
    </Text>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.tiny } });
