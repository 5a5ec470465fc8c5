import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Checkbox } from '../checkbox';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} style={styles.row} onPress={() => onChange(!isChecked)}>
      <Checkbox isChecked={isChecked} />
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
