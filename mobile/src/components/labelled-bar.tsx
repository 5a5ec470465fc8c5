import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpaceBetween } from './layout';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

/** One row of a horizontal bar chart. */
export function LabelledBar({
  label,
  valueText,
  ...barProps
}: { label: string; valueText: string } & ComponentProps<typeof ProgressBar>): ReactNode {
  return (
    <View accessible style={styles.row}>
      <SpaceBetween>
        <Text style={styles.label}>{label}</Text>
        <Text variant="label">{valueText}</Text>
      </SpaceBetween>
      <ProgressBar {...barProps} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 }, label: { flexBasis: 0, flexGrow: 1 } });
