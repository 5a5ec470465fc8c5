import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AbsenceReason, ChildSummary } from '@/api/types';
import { RowCard } from '@/components/card';
import { ChoiceField } from '@/components/form/choice-fields';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Row } from '@/components/row';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { useReportAbsence } from '@/hooks/use-attendance';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getSchoolDate } from '@/lib/clock';
import { formatFullName } from '@/lib/names';
import { showToast } from '@/store/toast';

import { createReasonOptions } from './attendance-status';

interface AbsenceFormValues {
  startDate: string;
  endDate: string;
  reason: AbsenceReason;
  note: string;
}

const MAX_NOTE_LENGTH = 300;

function AbsenceSheet({ child, onClose }: { child: ChildSummary; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const today = getSchoolDate(useCurrentTime());
  const reportAbsence = useReportAbsence(child.id);
  const form = useForm<AbsenceFormValues>({ defaultValues: { startDate: today, endDate: '', note: '' } });
  const startDate = useWatch({ control: form.control, name: 'startDate' });

  async function sendReport(values: AbsenceFormValues): Promise<void> {
    await reportAbsence.mutateAsync({ ...values, endDate: values.endDate || undefined });
    showToast(t('attendance.reportSent'));
  }

  return (
    <FormSheet
      form={form}
      title={t('attendance.reportAbsence')}
      subtitle={formatFullName(child)}
      submitLabel={t('attendance.sendReport')}
      onSubmit={sendReport}
      onClose={onClose}
    >
      <ChoiceField form={form} name="reason" label={t('attendance.reason')} options={createReasonOptions(t)} />
      <DateTimeField form={form} name="startDate" mode="date" label={t('common.firstDay')} minimumDate={today} />
      <DateTimeField
        form={form}
        name="endDate"
        mode="date"
        label={t('common.lastDay')}
        minimumDate={startDate}
        isOptional
      />
      <TextField form={form} name="note" label={t('attendance.note')} maxLength={MAX_NOTE_LENGTH} isOptional />
    </FormSheet>
  );
}

/** Renders nothing on Standard, or for a child who has left. */
export function ReportAbsenceCard({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnlyPlan();
  const [isOpen, setIsOpen] = useState(false);
  if (isReadOnly || child.status === 'archived') return null;
  return (
    <>
      <RowCard>
        <Row icon={CalendarX} tone="neutral" title={t('attendance.reportAbsence')} onPress={() => setIsOpen(true)} />
      </RowCard>
      {isOpen && <AbsenceSheet child={child} onClose={() => setIsOpen(false)} />}
    </>
  );
}
