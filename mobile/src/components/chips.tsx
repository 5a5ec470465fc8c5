import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/theme';

import type { SelectionProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

/** How much of the preceding chips stays visible, to show that the row scrolls. */
const LEADING_WIDTH = 56;

/** A scrolling row of filters or tabs. It extends into the page margins and keeps the selected chip in view. */
export function Chips<Value extends string | number>({ options, value, onChange }: SelectionProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[String(value)] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_WIDTH) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          style={[styles.chip, option.value === value && styles.selected]}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
          }
          onPress={() => onChange(option.value)}
        >
          <Text variant="control" color={option.value === value ? 'onSolid' : 'text'}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page, marginVertical: -spacing.gap },
  content: { gap: spacing.small, paddingHorizontal: spacing.page, paddingVertical: spacing.gap },
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
