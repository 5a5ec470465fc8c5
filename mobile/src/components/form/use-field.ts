import { type FieldPath, type FieldValues, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldErrorCode } from '@/api/types';

import type { FieldFrameProps } from './field-frame';

export interface FieldProps<Values extends FieldValues, Value> {
  form: UseFormReturn<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** A field is required unless this is set. */
  isOptional?: boolean;
  /** Checks a value that is not empty. */
  validate?: (value: Value) => FieldErrorCode | undefined;
}

interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  isInvalid: boolean;
  frameProps: FieldFrameProps;
}

function isEmptyValue(value: unknown): boolean {
  return value === undefined || value === null || (typeof value === 'string' && value.trim() === '');
}

/** An error's `message` is a `FieldErrorCode`, from here or from the server, and is translated when it is shown. */
export function useField<Values extends FieldValues, Value>({
  form,
  name,
  label,
  hint,
  isOptional,
  validate,
}: FieldProps<Values, Value>): Field<Value> {
  const { t } = useTranslation();

  function validateValue(value: Value): FieldErrorCode | undefined {
    if (isEmptyValue(value)) return isOptional ? undefined : 'required';
    return validate?.(value);
  }

  const { field, fieldState } = useController({ control: form.control, name, rules: { validate: validateValue } });
  const errorCode = fieldState.error?.message as FieldErrorCode | undefined;
  return {
    value: field.value,
    onChange: field.onChange,
    isInvalid: fieldState.invalid,
    frameProps: {
      label: isOptional ? t('common.optionalField', { label }) : label,
      hint,
      errorMessage: errorCode && t([`errors.fields.${errorCode}`, 'errors.fields.invalid']),
      fieldRef: field.ref,
    },
  };
}
