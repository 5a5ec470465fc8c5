import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ClockEvent } from '@/api/types';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Columns } from '@/components/layout';
import { useFormatters } from '@/hooks/use-language';
import { useRemoveClockEvent, useSaveClockEvent } from '@/hooks/use-payroll';
import { getSchoolDate } from '@/lib/clock';

interface ClockEventSheetProps {
  userId: string;
  /** The form asks for a date if this is omitted. */
  date?: string;
  /** The event to correct. Without it, the form adds one. */
  event?: ClockEvent;
  onClose: () => void;
}

export function ClockEventSheet({ userId, date, event, onClose }: ClockEventSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const saveEvent = useSaveClockEvent(userId, event?.id);
  const form = useForm({ defaultValues: { date: date ?? '', time: event?.time ?? '', reason: '' } });
  return (
    <FormSheet
      form={form}
      title={t(event ? 'payroll.correctTime' : 'payroll.addTime')}
      subtitle={date && formatDate(date, 'weekday')}
      onSubmit={saveEvent.mutateAsync}
      onClose={onClose}
    >
      <Columns>
        {!date && (
          <DateTimeField form={form} name="date" mode="date" label={t('calendar.date')} maximumDate={getSchoolDate()} />
        )}
        <DateTimeField form={form} name="time" mode="time" label={t('payroll.time')} />
      </Columns>
      <TextField form={form} name="reason" label={t('attendance.reason')} hint={t('payroll.reasonHint')} />
    </FormSheet>
  );
}

export function RemoveEventSheet({ event, onClose }: { event: ClockEvent; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const removeEvent = useRemoveClockEvent(event.id);
  const form = useForm({ defaultValues: { reason: '' } });
  return (
    <FormSheet
      form={form}
      title={t('payroll.removeTime', { time: event.time })}
      submitLabel={t('payroll.remove')}
      onSubmit={({ reason }) => removeEvent.mutateAsync(reason)}
      onClose={onClose}
    >
      <TextField form={form} name="reason" label={t('attendance.reason')} hint={t('payroll.reasonHint')} />
    </FormSheet>
  );
}
