import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import type { ButtonAction } from './button';
import { SpaceBetween } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** The button at the bottom of a lead card. */
export function LeadAction({ label, onPress }: ButtonAction): ReactNode {
  return (
    <Touchable style={styles.action} onPress={onPress}>
      <SpaceBetween>
        <Text variant="control" color="onSolid">
          {label}
        </Text>
        <ArrowRight size={18} color={colors.onSolid} />
      </SpaceBetween>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.small,
    backgroundColor: colors.onSolidOverlay,
  },
});
