import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../button';
import { Header } from '../screen/header';
import { Screen } from '../screen/screen';
import { ScrollBody } from '../screen/scroll-body';
import { confirmDiscard } from './confirm-discard';
import { ErrorBanner } from './error-banner';
import { useFormSubmission } from './use-form-submission';

export interface FormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  title: string;
  subtitle?: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Saves the values and leaves the form. */
  onSubmit: (values: Values) => unknown;
  children: ReactNode;
}

/** A screen with one form and its submit button. Leaving it with unsaved changes asks first. */
export function FormScreen<Values extends FieldValues>({
  form,
  title,
  subtitle,
  submitLabel,
  onSubmit,
  children,
}: FormProps<Values>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submitForm, isSubmitting, error, hasUnsavedChanges } = useFormSubmission(form, onSubmit);
  usePreventRemove(hasUnsavedChanges, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={submitLabel ?? t('common.save')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<Header title={title} subtitle={subtitle} />} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
