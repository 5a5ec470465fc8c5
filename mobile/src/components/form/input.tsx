import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, getMaximumFontScale, radii, spacing, typography } from '@/theme';

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** A button at the end of the input. */
  accessory?: ReactNode;
  isInvalid?: boolean;
  onBlur?: () => void;
}

export function Input({ icon: Icon, accessory, isInvalid, onBlur, ...props }: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }
  return (
    <View style={[inputStyles.box, isFocused && inputStyles.focused, isInvalid && inputStyles.invalid]}>
      {Icon && <Icon size={19} color={colors.textSecondary} />}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={getMaximumFontScale('body')}
        {...props}
        style={[inputStyles.input, props.multiline && inputStyles.multiline]}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
      />
      {accessory}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: spacing.tiny,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingRight: 10,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 132,
    paddingVertical: spacing.gap,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
