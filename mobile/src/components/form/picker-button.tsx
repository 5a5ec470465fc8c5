import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme';

import { Text } from '../text';
import { Touchable } from '../touchable';
import { inputStyles } from './input';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  icon: LucideIcon;
  isInvalid: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({ label, valueText, icon: Icon, isInvalid, onPress }: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const text = valueText ?? t('common.choose');
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      style={[inputStyles.box, styles.button, isInvalid && inputStyles.invalid]}
      onPress={onPress}
    >
      <Text color={valueText ? 'text' : 'textSecondary'}>{text}</Text>
      <Icon size={19} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'space-between', gap: 0, paddingLeft: spacing.gap, paddingRight: spacing.small },
});
