import { StatusBar } from 'expo-status-bar';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonAction } from '@/components/button';
import { Text } from '@/components/text';
import { colors, radii, sizes, spacing } from '@/theme';

import { CloseButton } from './scan-header';

interface RefusalScreenProps {
  message: string;
  action: ButtonAction;
  secondaryAction?: ButtonAction;
  isLoading?: boolean;
  onClose: () => void;
}

/** The red screen. It has no close button while `isLoading`. */
export function RefusalScreen({ message, action, secondaryAction, isLoading, onClose }: RefusalScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.column}>
        {!isLoading && <CloseButton onClose={onClose} />}
        <View role="alert" style={styles.message}>
          <View style={styles.icon}>
            <ShieldX size={84} strokeWidth={1.6} color={colors.onSolid} />
          </View>
          <Text role="heading" variant="figure" color="onSolid" isCentered>
            {t('pickups.notAuthorised')}
          </Text>
          <Text variant="rowTitle" color="onSolid" isCentered>
            {message}
          </Text>
        </View>
        <Button variant="onDanger" isLoading={isLoading} {...action} />
        {secondaryAction && <Button variant="onDangerSecondary" {...secondaryAction} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.error },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
  },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingBottom: spacing.page,
  },
  icon: { padding: 36, borderRadius: radii.round, backgroundColor: colors.onSolidOverlay },
});
