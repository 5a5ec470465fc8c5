import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/theme';

import { Overlay } from './overlay';
import { Text } from './text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  return (
    <Overlay role="dialog" label={title} justifyContent="flex-end" onClose={onClose}>
      <Animated.View
        entering={FadeInDown.duration(180)}
        style={[styles.sheet, { marginTop: insets.top + spacing.page }]}
      >
        <GestureDetector gesture={swipeDown}>
          <View collapsable={false} style={styles.heading}>
            <View style={styles.handle} />
            <Text role="heading" variant="header">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.card }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.extraLarge,
    borderTopRightRadius: radii.extraLarge,
    backgroundColor: colors.surface,
  },
  heading: { gap: 2, paddingHorizontal: spacing.page },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: spacing.card,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingTop: spacing.card },
});
