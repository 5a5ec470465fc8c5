import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScheduleDay, ScheduleItem, Shift } from '@/api/types';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormSheet } from '@/components/form/form-sheet';
import { Columns } from '@/components/layout';
import { useFormatters } from '@/hooks/use-language';
import { useDeleteShift, useSetShift } from '@/hooks/use-schedule';
import { joinDetails } from '@/lib/text';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { formatShift } from './shift-text';

const DEFAULT_SHIFT: Shift = { startTime: '07:00', endTime: '15:00' };

interface ShiftSheetProps {
  item: ScheduleItem;
  day: ScheduleDay;
  /** Their distinct times are offered as shortcuts. */
  weekShifts: Shift[];
  onClose: () => void;
}

export function ShiftSheet({ item, day, weekShifts, onClose }: ShiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const setShift = useSetShift(item.userId, day.date);
  const deleteShift = useDeleteShift(item.userId, day.date);
  const usualShift = item.days.find(({ shift }) => shift)?.shift ?? DEFAULT_SHIFT;
  const form = useForm({ defaultValues: day.shift ?? usualShift });
  const [startTime, endTime] = useWatch({ control: form.control, name: ['startTime', 'endTime'] });
  const shiftsByLabel = new Map(weekShifts.map((shift) => [formatShift(shift), shift]));
  const subtitle = joinDetails(item.name, formatDate(day.date, 'weekday'));

  function confirmRemoval(): void {
    requestConfirmation({
      title: t('schedule.removeTitle'),
      message: subtitle,
      confirmLabel: t('schedule.remove'),
      isDestructive: true,
      onConfirm: () => deleteShift.mutate(undefined, { onSuccess: onClose, onError: showErrorToast }),
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(day.shift ? 'schedule.edit' : 'schedule.add')}
      subtitle={subtitle}
      onSubmit={setShift.mutateAsync}
      onClose={onClose}
    >
      {shiftsByLabel.size > 0 && (
        <Chips
          options={[...shiftsByLabel.keys()].sort().map((label) => ({ value: label, label }))}
          value={formatShift({ startTime, endTime })}
          onChange={(label) => form.reset(shiftsByLabel.get(label), { keepDefaultValues: true })}
        />
      )}
      <Columns>
        <DateTimeField form={form} name="startTime" mode="time" label={t('schedule.startTime')} />
        <DateTimeField form={form} name="endTime" mode="time" label={t('schedule.endTime')} />
      </Columns>
      {day.shift && (
        <Button
          variant="dangerTonal"
          label={t('schedule.remove')}
          isLoading={deleteShift.isPending}
          onPress={confirmRemoval}
        />
      )}
    </FormSheet>
  );
}
