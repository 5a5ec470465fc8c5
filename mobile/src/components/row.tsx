import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { type IconAppearance, IconTile } from './icon-tile';
import { useIsNarrowLayout } from './screen/window-size';
import { Text } from './text';
import { Touchable } from './touchable';

export interface RowProps extends Partial<IconAppearance>, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** A control of its own beside the row, outside the row's press target. */
  accessory?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  isLoading?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  icon,
  tone = 'primary',
  leading,
  trailing,
  accessory,
  children,
  isLoading,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const chevron = onPress && !accessory && <ChevronRight size={20} color={colors.textSecondary} />;
  const content = (
    <>
      {leading ?? (icon && !isNarrow && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      {isLoading ? <ActivityIndicator aria-hidden color={colors.primary} /> : (trailing ?? chevron)}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable {...accessibilityProps} disabled={isLoading} style={styles.row} onPress={() => onPress()}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  row: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
  details: { alignItems: 'flex-start', gap: spacing.tiny, paddingTop: spacing.tiny },
});
