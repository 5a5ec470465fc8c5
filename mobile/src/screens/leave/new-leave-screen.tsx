import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NewLeave } from '@/api/types';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { ChoiceField } from '@/components/form/choice-fields';
import { DateTimeField } from '@/components/form/date-time-field';
import { ErrorBanner } from '@/components/form/error-banner';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { useFormatters } from '@/hooks/use-language';
import { type LeavePeriod, useLeavePreview, useRequestLeave } from '@/hooks/use-leave';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/store/toast';

import { LEAVE_TYPE_APPEARANCES, LEAVE_TYPES } from './leave-appearances';

function DayCountPreview({ period }: { period: LeavePeriod }): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { data: preview, error } = useLeavePreview(period);
  if (error) return <ErrorBanner error={error} />;
  if (!preview) return <Banner tone="neutral" icon={CalendarCheck} message={t('leave.counting')} />;
  if (preview.dayCount === 0)
    return <Banner tone="warning" icon={TriangleAlert} message={t('errors.codes.NO_LEAVE_DAYS')} />;

  const title = t('leave.workingDays', { count: preview.dayCount });
  if (preview.remainingBalance < 0) {
    const message = t('leave.exceedsBalance', { balance: formatDecimal(preview.balance) });
    return <Banner tone="error" icon={TriangleAlert} title={title} message={message} />;
  }
  const message = t('leave.remainingBalance', { balance: formatDecimal(preview.remainingBalance) });
  return <Banner tone="primary" icon={CalendarCheck} title={title} message={message} />;
}

export function NewLeaveScreen(): ReactNode {
  const { t } = useTranslation();
  const requestLeave = useRequestLeave();
  const form = useForm<NewLeave>({ defaultValues: { type: 'annual', startDate: '', endDate: '', note: '' } });
  const [type, startDate, endDate] = useWatch({ control: form.control, name: ['type', 'startDate', 'endDate'] });

  // One day of leave then needs only its first day, and the dates cannot be out of order.
  useEffect(() => {
    if (endDate < startDate) form.setValue('endDate', startDate, { shouldValidate: true });
  }, [form, startDate, endDate]);

  async function sendRequest(values: NewLeave): Promise<void> {
    await requestLeave.mutateAsync(values);
    showToast(t('leave.requestSent'));
    navigateBack();
  }

  return (
    <FormScreen form={form} title={t('leave.request')} submitLabel={t('leave.send')} onSubmit={sendRequest}>
      <ReadOnlyPlanBanner />
      <Card>
        <ChoiceField
          form={form}
          name="type"
          label={t('leave.type')}
          hint={t(`leave.typeHints.${type}`)}
          options={LEAVE_TYPES.map((value) => ({
            value,
            icon: LEAVE_TYPE_APPEARANCES[value].icon,
            label: t(`leave.shortTypes.${value}`),
          }))}
        />
        <DateTimeField form={form} name="startDate" mode="date" label={t('common.firstDay')} />
        <DateTimeField
          form={form}
          name="endDate"
          mode="date"
          label={t('common.lastDay')}
          hint={t('leave.countHint')}
          minimumDate={startDate || undefined}
        />
        {startDate !== '' && startDate <= endDate && <DayCountPreview period={{ type, startDate, endDate }} />}
        <TextField form={form} name="note" label={t('leave.note')} isOptional />
      </Card>
    </FormScreen>
  );
}
