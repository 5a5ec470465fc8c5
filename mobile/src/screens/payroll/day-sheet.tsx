import type { TFunction } from 'i18next';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClockCorrection, ClockEvent, TimesheetDay } from '@/api/types';
import { Button } from '@/components/button';
import { DividedRows } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { useFormatters } from '@/hooks/use-language';
import { useCanManageStaff } from '@/hooks/use-staff';
import { joinDetails } from '@/lib/text';

import { CLOCK_EVENT_APPEARANCES } from './clock-event-appearances';
import { ClockEventSheet, RemoveEventSheet } from './correction-sheets';

type DayForm = { action: 'save'; event?: ClockEvent } | { action: 'remove'; event: ClockEvent };

function describeCorrection(t: TFunction, { previousTime, time }: ClockCorrection): string {
  if (!previousTime) return t('payroll.corrections.added', { time });
  return time
    ? t('payroll.corrections.changed', { previousTime, time })
    : t('payroll.corrections.removed', { previousTime });
}

export function DaySheet({
  userId,
  day,
  onClose,
}: {
  userId: string;
  day: TimesheetDay;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHours } = useFormatters();
  const canManageStaff = useCanManageStaff();
  const [form, setForm] = useState<DayForm | null>(null);
  const closeForm = (): void => setForm(null);

  function renderEventButtons(event: ClockEvent): ReactNode {
    return (
      <>
        <IconButton
          variant="tonal"
          icon={PencilLine}
          label={t('payroll.changeTime', { time: event.time })}
          onPress={() => setForm({ action: 'save', event })}
        />
        <IconButton
          variant="tonal"
          tone="error"
          icon={Trash}
          label={t('payroll.removeTime', { time: event.time })}
          onPress={() => setForm({ action: 'remove', event })}
        />
      </>
    );
  }

  if (form?.action === 'remove') return <RemoveEventSheet event={form.event} onClose={closeForm} />;
  if (form) return <ClockEventSheet userId={userId} date={day.date} event={form.event} onClose={closeForm} />;
  return (
    <Sheet
      title={formatDate(day.date, 'weekday')}
      subtitle={joinDetails(formatHours(day.hours), day.unpairedTime && t('payroll.noClockOut'))}
      onClose={onClose}
    >
      <DividedRows>
        {day.events.map((event) => (
          <Row
            key={event.id}
            {...CLOCK_EVENT_APPEARANCES[event.eventType]}
            title={t(`payroll.events.${event.eventType}`, { time: event.time })}
            subtitle={t(`kiosk.methods.${event.method}`)}
            accessory={canManageStaff && renderEventButtons(event)}
          />
        ))}
        {day.corrections.map((correction) => (
          <Row
            key={correction.id}
            icon={PencilLine}
            tone="neutral"
            title={describeCorrection(t, correction)}
            subtitle={joinDetails(correction.authorName, correction.reason)}
          />
        ))}
      </DividedRows>
      {canManageStaff && (
        <Button icon={Plus} label={t('payroll.addTime')} onPress={() => setForm({ action: 'save' })} />
      )}
    </Sheet>
  );
}
