import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/text-field';
import { appendParagraph } from '@/lib/text';

const MAX_OBSERVATION_LENGTH = 8000;

export interface ObservationValues {
  text: string;
  /** A form value, so that an unsaved recording counts as an unsaved change. */
  hasRecording: boolean;
}

export function appendTranscript(form: UseFormReturn<ObservationValues>, transcript: string): void {
  form.setValue('text', appendParagraph(form.getValues('text'), transcript), { shouldDirty: true });
}

export function ObservationField({
  form,
  hasRecording,
}: {
  form: UseFormReturn<ObservationValues>;
  hasRecording: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name="text"
      label={t('observations.prompt')}
      hint={t('observations.staffOnly')}
      placeholder={t('observations.placeholder')}
      multiline
      isOptional={hasRecording}
      validate={(text) => (text.length > MAX_OBSERVATION_LENGTH ? 'too_long' : undefined)}
    />
  );
}
