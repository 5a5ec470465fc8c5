import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface ChartColumn {
  key: string;
  label: string;
  /** Null is drawn as a dash, to tell missing data from zero. */
  value: number | null;
  accessibilityLabel: string;
}

interface ColumnChartProps {
  columns: ChartColumn[];
  /** The value of a full-height column. Defaults to the largest value. */
  maxValue?: number;
  selectedKey: string;
  onSelect: (key: string) => void;
}

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

export function ColumnChart({ columns, maxValue, selectedKey, onSelect }: ColumnChartProps): ReactNode {
  const scale = MAX_BAR_HEIGHT / (maxValue ?? Math.max(1, ...columns.map(({ value }) => value ?? 0)));
  return (
    <View role="tablist" style={styles.chart}>
      {columns.map(({ key, label, value, accessibilityLabel }) => {
        const isSelected = key === selectedKey;
        const textProps = {
          variant: isSelected ? 'label' : 'caption',
          color: isSelected ? 'text' : 'textSecondary',
          maxFontSizeMultiplier: 1.3,
        } as const;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={accessibilityLabel}
            aria-selected={isSelected}
            style={styles.column}
            onPress={() => onSelect(key)}
          >
            <Text {...textProps}>{value ?? '–'}</Text>
            <View
              style={[
                styles.bar,
                isSelected && styles.selectedBar,
                { height: Math.max(MIN_BAR_HEIGHT, (value ?? 0) * scale) },
              ]}
            />
            <Text {...textProps}>{label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.tiny },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
  },
  bar: { alignSelf: 'stretch', borderRadius: radii.tiny, backgroundColor: colors.inputBorder },
  selectedBar: { backgroundColor: colors.primary },
});
