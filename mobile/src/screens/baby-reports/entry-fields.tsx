import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BabyEntryType } from '@/api/types';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/form/choice-fields';
import { DateTimeField } from '@/components/form/date-time-field';
import { TextField } from '@/components/form/text-field';
import { Columns } from '@/components/layout';
import type { Option } from '@/components/option';

import { type EntryFormValues, validateTemperature, validateVolume } from './entry-form';

const MAX_NOTE_LENGTH = 500;

export function EntryFields({ form, type }: { form: UseFormReturn<EntryFormValues>; type: BabyEntryType }): ReactNode {
  const { t } = useTranslation();
  const [feedType, endTime, temperature] = useWatch({
    control: form.control,
    name: ['feedType', 'endTime', 'temperature'],
  });

  function createOptions(group: 'feedTypes' | 'portions' | 'conditions' | 'moods'): Option<string>[] {
    const labels: Record<string, string> = t(`babyReports.${group}`, { returnObjects: true });
    return Object.entries(labels).map(([value, label]) => ({ value, label }));
  }

  return (
    <>
      {type === 'feed' && (
        <>
          <ChoiceField
            form={form}
            name="feedType"
            label={t('babyReports.fields.feedType')}
            options={createOptions('feedTypes')}
          />
          <ChoiceField
            form={form}
            name="portion"
            label={t('babyReports.fields.portion')}
            options={createOptions('portions')}
          />
        </>
      )}
      {type === 'nappy' && (
        <ChoiceField
          form={form}
          name="condition"
          label={t('babyReports.fields.condition')}
          options={createOptions('conditions')}
        />
      )}
      {type === 'mood' && (
        <ChoiceField form={form} name="mood" label={t('babyReports.fields.mood')} options={createOptions('moods')} />
      )}
      {type === 'health' && (
        <TextField
          form={form}
          name="temperature"
          label={t('babyReports.fields.temperature')}
          inputMode="decimal"
          maxLength={5}
          validate={validateTemperature}
          isOptional
        />
      )}
      <Columns>
        <DateTimeField
          form={form}
          name="time"
          mode="time"
          label={t(type === 'sleep' ? 'babyReports.fellAsleep' : 'babyReports.fields.time')}
        />
        {type === 'feed' && feedType !== 'solids' && (
          <TextField
            form={form}
            name="volumeMl"
            label={t('babyReports.fields.volumeMl')}
            inputMode="numeric"
            maxLength={3}
            validate={validateVolume}
            isOptional
          />
        )}
      </Columns>
      {type === 'sleep' && (
        <DateTimeField
          form={form}
          name="endTime"
          mode="time"
          label={t('babyReports.fields.endTime')}
          validate={(time) => (time < form.getValues('time') ? 'time_order' : undefined)}
          isOptional
        />
      )}
      {endTime !== '' && (
        <Button
          variant="link"
          label={t('babyReports.stillAsleep')}
          onPress={() => form.setValue('endTime', '', { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <TextField
        form={form}
        name="note"
        label={t('babyReports.fields.note')}
        maxLength={MAX_NOTE_LENGTH}
        isOptional={type !== 'health' || temperature.trim() !== ''}
      />
    </>
  );
}
