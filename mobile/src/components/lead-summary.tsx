import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from './button';
import { LeadCard } from './card';
import { SpaceBetween } from './layout';
import { LeadAction } from './lead-action';
import { ProgressRing } from './progress-ring';
import { Text } from './text';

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
      {action && <LeadAction {...action} />}
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
