import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { type IconAppearance, IconTile } from './icon-tile';
import { useIsNarrowLayout } from './screen/window-size';
import { Text } from './text';
import { Touchable } from './touchable';

interface GridAction extends IconAppearance {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionGrid({ actions }: { actions: GridAction[] }): ReactNode {
  const width = useIsNarrowLayout() ? '50%' : '33.33%';
  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon, tone, isDisabled, onPress }) => (
        <Touchable key={label} disabled={isDisabled} style={[styles.action, { width }]} onPress={onPress}>
          <View style={isDisabled && styles.disabled}>
            <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} isLarge />
          </View>
          <Text variant="label" color={isDisabled ? 'textSecondary' : 'text'} isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.card },
  action: { alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  disabled: { opacity: 0.5 },
});
