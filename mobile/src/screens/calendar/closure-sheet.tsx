import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ClosureType, NewClosure } from '@/api/types';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Columns } from '@/components/layout';
import { useCreateClosure } from '@/hooks/use-calendar';

export function ClosureSheet({ type, onClose }: { type: ClosureType; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const createClosure = useCreateClosure();
  const isRange = type === 'closure';
  const form = useForm<NewClosure>({
    defaultValues: { type, name: '', startDate: '', ...(isRange && { endDate: '' }) },
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });

  return (
    <FormSheet
      form={form}
      title={t(`calendar.${type}.add`)}
      subtitle={t('calendar.closedHint')}
      onSubmit={createClosure.mutateAsync}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('calendar.name')}
        placeholder={t(`calendar.${type}.placeholder`)}
        hint={t('calendar.nameHint')}
      />
      <Columns>
        <DateTimeField
          form={form}
          name="startDate"
          mode="date"
          label={t(isRange ? 'common.firstDay' : 'calendar.date')}
        />
        {isRange && (
          <DateTimeField
            form={form}
            name="endDate"
            mode="date"
            label={t('common.lastDay')}
            minimumDate={startDate || undefined}
          />
        )}
      </Columns>
    </FormSheet>
  );
}
