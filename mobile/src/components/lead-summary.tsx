import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import type { ButtonAction } from './button';
import { LeadCard } from './card';
import { SpaceBetween } from './layout';
import { ProgressRing } from './progress-ring';
import { Text } from './text';
import { Touchable } from './touchable';

interface LeadSummaryProps {
  label: string;
  count: number;
  total: number;
  /** The words after the count, such as "of 66 here". */
  countSuffix: string;
  caption: string;
  action?: ButtonAction;
}

/** A lead card with one figure, its share of a total, and the next step. */
export function LeadSummary({ label, count, total, countSuffix, caption, action }: LeadSummaryProps): ReactNode {
  return (
    <LeadCard>
      <SpaceBetween>
        <View style={styles.text}>
          <Text variant="label" color="onSolid">
            {label}
          </Text>
          <View style={styles.figure}>
            <Text variant="figure" color="onSolid">
              {count}
            </Text>
            <Text variant="header" color="onSolid">
              {countSuffix}
            </Text>
          </View>
          <Text variant="caption" color="onSolidSecondary">
            {caption}
          </Text>
        </View>
        <ProgressRing fraction={total === 0 ? 0 : count / total} />
      </SpaceBetween>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <SpaceBetween>
            <Text variant="control" color="onSolid">
              {action.label}
            </Text>
            <ArrowRight size={18} color={colors.onSolid} />
          </SpaceBetween>
        </Touchable>
      )}
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.small,
    backgroundColor: colors.onSolidOverlay,
  },
});
