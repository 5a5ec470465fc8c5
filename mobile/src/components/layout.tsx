import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useIsNarrowLayout } from './screen/window-size';

/** Lays its children out side by side, with equal widths. In a narrow layout, those that do not fit wrap. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const columnStyle = useIsNarrowLayout() ? styles.wrappingColumn : styles.column;
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

/** Puts its children at the two ends of a line. */
export function SpaceBetween({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.spaceBetween}>{children}</View>;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  column: { flex: 1 },
  wrappingColumn: { flexGrow: 1, maxWidth: '100%' },
  spaceBetween: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.gap },
});
