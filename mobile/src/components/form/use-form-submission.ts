import { useState } from 'react';
import { type FieldPath, type FieldValues, get, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { RequestError } from '@/api/request-error';

interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
  hasUnsavedChanges: boolean;
}

/** Returns whether `error` named at least one field of `form`. */
function showFieldErrors<Values extends FieldValues>(form: UseFormReturn<Values>, error: unknown): boolean {
  const fieldErrors = error instanceof RequestError ? (error.details?.fields ?? []) : [];
  const formFieldErrors = fieldErrors.filter(({ path }) => get(form.getValues(), path) !== undefined);
  formFieldErrors.forEach(({ path, code }, index) => {
    form.setError(path as FieldPath<Values>, { message: code }, { shouldFocus: index === 0 });
  });
  return formFieldErrors.length > 0;
}

/** Validates the form and calls `onSubmit`. If that throws, the input is kept and the error is shown. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => unknown,
): FormSubmission {
  const { isSubmitting, isDirty } = useFormState({ control: form.control });
  const [result, setResult] = useState<{ isSaved: boolean; error?: unknown }>({ isSaved: false });

  async function submitValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    setResult({ isSaved: false });
    try {
      await onSubmit(values);
      setResult({ isSaved: true });
    } catch (error) {
      if (!showFieldErrors(form, error)) setResult({ isSaved: false, error });
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit(submitValues)();
  }

  return {
    submitForm,
    isSubmitting,
    error: result.error,
    hasUnsavedChanges: isDirty && !isSubmitting && !result.isSaved,
  };
}
