import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { School } from '@/api/types';
import { DividedRows } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { DateTimeField } from '@/components/form/date-time-field';
import { FieldFrame } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { useField } from '@/components/form/use-field';
import { Row } from '@/components/row';
import { useFormatters } from '@/hooks/use-language';
import { useUpdateSchool } from '@/hooks/use-school';
import { getReferenceDate, WEEKDAYS } from '@/lib/dates';

interface SchoolSheetProps {
  school: School;
  onClose: () => void;
}

export function OpenWeekdaysSheet({ school: { openWeekdays }, onClose }: SchoolSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const updateSchool = useUpdateSchool();
  const form = useForm({ defaultValues: { openWeekdays } });
  const { value, onChange, frameProps } = useField({
    form,
    name: 'openWeekdays',
    label: t('calendar.openDaysPrompt'),
    validate: (weekdays: number[]) => (weekdays.length === 0 ? 'required' : undefined),
  });

  function toggleWeekday(weekday: number): void {
    onChange(value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday].sort());
  }

  return (
    <FormSheet form={form} title={t('calendar.openDays')} onSubmit={updateSchool.mutateAsync} onClose={onClose}>
      <FieldFrame {...frameProps}>
        <DividedRows>
          {WEEKDAYS.map((weekday) => (
            <Row
              key={weekday}
              role="checkbox"
              aria-checked={value.includes(weekday)}
              title={formatDate(getReferenceDate(weekday), 'longWeekday')}
              trailing={<Checkbox isChecked={value.includes(weekday)} />}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </DividedRows>
      </FieldFrame>
    </FormSheet>
  );
}

export function CutoffSheet({ school: { absenceCutoff }, onClose }: SchoolSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateSchool = useUpdateSchool();
  const form = useForm({ defaultValues: { absenceCutoff } });
  return (
    <FormSheet form={form} title={t('calendar.cutoff')} onSubmit={updateSchool.mutateAsync} onClose={onClose}>
      <DateTimeField
        form={form}
        name="absenceCutoff"
        mode="time"
        label={t('calendar.cutoffPrompt')}
        hint={t('calendar.cutoffHint')}
      />
    </FormSheet>
  );
}
