import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone, tones } from '@/theme';

interface ProgressBarProps {
  segments: { tone: Tone; count: number }[];
  total: number;
}

/** Hidden from screen readers: the text beside it states the figures. */
export function ProgressBar({ segments, total }: ProgressBarProps): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      {segments.map(({ tone, count }) => (
        <View
          key={tone}
          style={{ width: `${(100 * count) / Math.max(total, 1)}%`, backgroundColor: tones[tone].solid }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
});
