import { type ReactNode, useRef } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { FieldFrame } from './field-frame';
import { Input, type InputProps } from './input';
import { type FieldProps, useField } from './use-field';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values, string>, Omit<InputProps, 'ref'> {
  /** The field to which the return key moves. */
  nextName?: FieldPath<Values>;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  isOptional,
  validate,
  nextName,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const { value, onChange, isInvalid, frameProps } = useField({ form, name, label, hint, isOptional, validate });
  const returnKeyProps: InputProps = nextName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) }
    : { returnKeyType: inputProps.multiline ? 'default' : 'done' };
  return (
    <FieldFrame {...frameProps} onFocusRequest={() => inputRef.current?.focus()}>
      <Input
        ref={inputRef}
        aria-label={label}
        value={value}
        isInvalid={isInvalid}
        onChangeText={onChange}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}
