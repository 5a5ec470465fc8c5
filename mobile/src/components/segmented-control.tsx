import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '@/theme';

import type { SelectionProps } from './option';
import { useIsNarrowLayout } from './screen/window-size';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  label: string;
  isDisabled?: boolean;
}

/** A choice among a few options, all visible. More than three form two columns. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    void selectionAsync();
    onChange(selectedValue);
  }
  const equalBasis = options.length > 3 ? '40%' : '30%';
  const isNarrow = useIsNarrowLayout();
  const widthStyle = isNarrow ? styles.narrowSegment : ({ flexBasis: equalBasis } as const);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ icon: Icon, tone = 'primary', ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? tones[tone].onSolid : colors.textSecondary;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            style={[styles.segment, widthStyle, isSelected && { backgroundColor: tones[tone].solid }]}
            onPress={() => selectValue(option.value)}
          >
            {Icon && !isNarrow && <Icon size={15} strokeWidth={2.3} color={color} />}
            <Text variant={Icon ? 'tag' : 'label'} isCentered style={{ color }}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 3,
    paddingHorizontal: 2,
    paddingVertical: spacing.tiny,
    borderRadius: radii.small,
    backgroundColor: tones.neutral.container,
  },
  narrowSegment: { paddingHorizontal: spacing.small },
});
