import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, shadows, sizes, spacing, tones } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { color: 'onSolid', isCompact: false, style: { backgroundColor: colors.primary, boxShadow: shadows.card } },
  danger: { color: 'onSolid', isCompact: false, style: { backgroundColor: colors.error } },
  secondary: {
    color: 'primary',
    isCompact: false,
    style: { backgroundColor: colors.surface, boxShadow: shadows.control },
  },
  onDanger: { color: 'error', isCompact: false, style: { backgroundColor: colors.surface } },
  onDangerSecondary: { color: 'onSolid', isCompact: false, style: { backgroundColor: colors.onSolidShade } },
  tonal: { color: 'primary', isCompact: true, style: { backgroundColor: tones.primary.container } },
  dangerTonal: { color: 'error', isCompact: true, style: { backgroundColor: tones.error.container } },
  link: { color: 'primary', isCompact: true, style: { paddingHorizontal: spacing.tiny } },
} satisfies Record<string, { color: ColorName; isCompact: boolean; style: ViewStyle }>;

export interface ButtonAction {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  icon: Icon,
  onPress,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const { isCompact, style } = VARIANTS[variant];
  const color = isDisabled ? 'textSecondary' : VARIANTS[variant].color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, isCompact && styles.compact, style, isDisabled && styles.disabled]}
      onPress={() => onPress()}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        Icon && <Icon size={19} color={colors[color]} />
      )}
      <Text variant={isCompact ? 'control' : 'rowTitle'} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.medium,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.small },
  disabled: { backgroundColor: colors.track, boxShadow: [] },
});
