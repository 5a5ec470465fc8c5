import { LinearGradient } from 'expo-linear-gradient';
import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, gradients, radii, shadows, spacing } from '@/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactNode {
  return <View style={[styles.card, style]}>{children}</View>;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** Puts a divider between its children. */
export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

/** A card of a few rows. For a list that can grow, use `ListBody`. */
export function RowCard({ children, style }: CardProps): ReactNode {
  return (
    <Card style={[styles.rowCard, style]}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

/** The blue card with which a screen leads. Its text uses the `onSolid` colours. */
export function LeadCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <LinearGradient colors={gradients.leadCard} start={[0, 0]} end={[1, 1]} style={styles.leadCard}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  rowCard: { paddingVertical: 0 },
  leadCard: { gap: spacing.card, padding: spacing.page, borderRadius: radii.large, boxShadow: shadows.card },
  divider: { height: 1, backgroundColor: colors.divider },
});
