import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClassRatio } from '@/api/types';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing } from '@/theme';

/** Renders nothing unless one of `ratios` is breached. */
export function BreachBanner({ ratios, onPress }: { ratios: ClassRatio[]; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const breaches = ratios.filter((ratio) => ratio.isBreached);
  if (!breaches[0]) return null;
  const { className, childCount, staffCount, limit } = breaches[0];
  const counts = {
    children: t('children.count', { count: childCount }),
    adults: t('ratios.adults', { count: staffCount }),
    limit,
  };
  const message =
    breaches.length > 1 ? breaches.map((ratio) => ratio.className).join(', ') : t('ratios.breachMessage', counts);
  const content = (
    <View role="alert" style={styles.banner}>
      <TriangleAlert size={22} color={colors.onSolid} />
      <View style={styles.text}>
        <Text variant="rowTitle" color="onSolid">
          {t('ratios.breachTitle', { count: breaches.length, className })}
        </Text>
        <Text variant="caption" color="onSolid">
          {message}
        </Text>
      </View>
      {onPress && <ChevronRight size={20} color={colors.onSolid} />}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
    borderRadius: radii.medium,
    backgroundColor: colors.error,
  },
  text: { flex: 1 },
});
