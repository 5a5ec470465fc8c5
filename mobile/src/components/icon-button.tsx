import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, type Tone, tones } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `raised` is the round button of a header. */
  variant?: 'raised' | 'tonal' | 'plain';
  tone?: Tone;
  badgeCount?: number;
}

export const HEADER_BUTTON_SIZE = 48;

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'raised',
  tone = 'primary',
  badgeCount = 0,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        variant === 'raised' && styles.raised,
        variant === 'tonal' && { backgroundColor: tones[tone].container },
      ]}
      onPress={() => onPress()}
    >
      <Icon size={22} color={tones[tone].foreground} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="tag" color="onSolid" maxFontSizeMultiplier={1.2}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  raised: {
    width: HEADER_BUTTON_SIZE,
    height: HEADER_BUTTON_SIZE,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
});
