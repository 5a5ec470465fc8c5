import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Leaves room for a field's hint or error between the focused input and the keyboard. */
const KEYBOARD_OFFSET = 56;

export function KeyboardScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...props}
    />
  );
}
