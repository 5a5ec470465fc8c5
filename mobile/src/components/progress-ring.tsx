import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/theme';

import { Text } from './text';

const SIZE = 82;
const STROKE_WIDTH = 9;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2, strokeWidth: STROKE_WIDTH, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ProgressRing({ fraction }: { fraction: number }): ReactNode {
  const percentage = Math.round(fraction * 100);
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE} aria-hidden>
          <Circle {...RING} stroke={colors.onSolidOverlay} />
          {fraction > 0 && (
            <Circle
              {...RING}
              stroke={colors.highlight}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant={percentage < 100 ? 'header' : 'rowTitle'}
        color="onSolid"
        maxFontSizeMultiplier={1}
      >{`${percentage}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
