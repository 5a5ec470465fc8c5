import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { colors, gradients, radii, shadows, sizes, spacing, tones } from '@/theme';

const BAR_HEIGHT = 70;
const RAISED_OFFSET = 20;
export const TAB_BAR_HEIGHT = BAR_HEIGHT + spacing.small;

export interface TabItem {
  /** The tab's route name, unless the item has its own `onPress`. */
  name: string;
  label: string;
  icon: LucideIcon;
  isRaised?: boolean;
  onPress?: () => void;
}

function TabButton({ label, icon: Icon, isRaised, isSelected, onPress }: TabItem & { isSelected: boolean }): ReactNode {
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={[styles.tab, isRaised ? styles.raisedTab : isSelected && styles.selectedTab]}
      onPress={onPress}
    >
      {isRaised ? (
        <View style={styles.raisedIcon}>
          <Icon size={26} color={colors.text} />
        </View>
      ) : (
        <Icon size={23} color={colors[color]} />
      )}
      <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({
  items,
  selectedName,
  onSelect,
}: {
  items: TabItem[];
  selectedName?: string;
  onSelect: (name: string) => void;
}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <LinearGradient
        pointerEvents="none"
        colors={gradients.pageFade}
        style={[styles.fade, { height: insets.bottom + TAB_BAR_HEIGHT }]}
      />
      <View
        role="tablist"
        pointerEvents="box-none"
        style={[styles.container, { bottom: insets.bottom + spacing.small }]}
      >
        <View style={styles.bar} />
        {items.map((item) => (
          <TabButton
            key={item.name}
            onPress={() => onSelect(item.name)}
            {...item}
            isSelected={item.name === selectedName}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // The container includes the raised button, as Android delivers no touch outside a parent's bounds.
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.gap + 6,
    paddingBottom: 6,
  },
  bar: {
    position: 'absolute',
    left: spacing.gap,
    right: spacing.gap,
    bottom: 0,
    height: BAR_HEIGHT,
    borderRadius: radii.extraLarge,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    paddingHorizontal: spacing.tiny,
    height: BAR_HEIGHT - 12,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: spacing.small,
    borderRadius: radii.large,
  },
  selectedTab: { backgroundColor: tones.primary.container },
  raisedTab: { height: BAR_HEIGHT + RAISED_OFFSET - 6, gap: 0 },
  raisedIcon: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.highlight,
    boxShadow: shadows.control,
  },
});
