import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** Lays its children out side by side, with equal widths. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

/** Puts its children at the two ends of a line. */
export function SpaceBetween({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.spaceBetween}>{children}</View>;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.gap },
  column: { flex: 1 },
  spaceBetween: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.gap },
});
