import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../button';
import { Sheet } from '../sheet';
import { confirmDiscard } from './confirm-discard';
import { ErrorBanner } from './error-banner';
import type { FormProps } from './form-screen';
import { useFormSubmission } from './use-form-submission';

/** A sheet with a short form. It closes once `onSubmit` succeeds, and asks before closing with unsaved changes. */
export function FormSheet<Values extends FieldValues>({
  form,
  title,
  subtitle,
  submitLabel,
  isDestructive = false,
  onSubmit,
  onClose,
  children,
}: FormProps<Values> & { isDestructive?: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, error, hasUnsavedChanges } = useFormSubmission(form, async (values) => {
    await onSubmit(values);
    onClose();
  });
  return (
    <Sheet title={title} subtitle={subtitle} onClose={hasUnsavedChanges ? () => confirmDiscard(onClose) : onClose}>
      {children}
      <ErrorBanner error={error} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel ?? t('common.save')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
