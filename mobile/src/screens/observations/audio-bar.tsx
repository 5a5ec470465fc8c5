import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { colors, radii, spacing, type Tone } from '@/theme';

interface AudioBarProps {
  tone: Tone;
  /** The filled part of the bar, from 0 to 1. */
  fraction: number;
  timeText: string;
  button: ReactNode;
  accessory?: ReactNode;
}

export function AudioBar({ tone, fraction, timeText, button, accessory }: AudioBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {button}
      <View style={styles.progress}>
        <Text variant="time">{timeText}</Text>
        <ProgressBar segments={[{ tone, count: Math.min(1, Math.max(0, fraction)) }]} total={1} />
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.small,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  progress: { flex: 1, gap: 6, paddingHorizontal: spacing.gap },
});
