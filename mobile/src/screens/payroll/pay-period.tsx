import { router, useLocalSearchParams } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldErrorCode } from '@/api/types';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormSheet } from '@/components/form/form-sheet';
import { IconButton } from '@/components/icon-button';
import { Columns } from '@/components/layout';
import { PeriodNavigator } from '@/components/period-navigator';
import { Header } from '@/components/screen/header';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { getSchoolDate } from '@/lib/clock';
import { addDaysToDate, addMonthsToMonth, type DateRange, getMonthOfDate, getMonthRange } from '@/lib/dates';

const MAX_RANGE_DAYS = 366;

/** Returns the range in the route's parameters, or the current month. */
export function usePayPeriod(): DateRange {
  const { startDate, endDate } = useLocalSearchParams<{ startDate?: string; endDate?: string }>();
  const currentMonth = getMonthOfDate(getSchoolDate(useCurrentTime()));
  return startDate && endDate ? { startDate, endDate } : getMonthRange(currentMonth);
}

function setPayPeriod(range: DateRange): void {
  router.setParams({ ...range });
}

function PayPeriodSheet({ range, onClose }: { range: DateRange; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: range });

  function validateEndDate(endDate: string): FieldErrorCode | undefined {
    const startDate = form.getValues('startDate');
    if (endDate < startDate) return 'date_order';
    return endDate < addDaysToDate(startDate, MAX_RANGE_DAYS) ? undefined : 'too_long';
  }

  return (
    <FormSheet
      form={form}
      title={t('payroll.chooseDates')}
      subtitle={t('payroll.chooseDatesHint')}
      submitLabel={t('payroll.showHours')}
      onSubmit={setPayPeriod}
      onClose={onClose}
    >
      <Columns>
        <DateTimeField form={form} name="startDate" mode="date" label={t('common.firstDay')} />
        <DateTimeField form={form} name="endDate" mode="date" label={t('common.lastDay')} validate={validateEndDate} />
      </Columns>
    </FormSheet>
  );
}

/** A header that steps through calendar months, with a button for any other range. */
export function PayPeriodHeader({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const range = usePayPeriod();
  const [isChoosing, setIsChoosing] = useState(false);
  const month = getMonthOfDate(range.startDate);
  const monthRange = getMonthRange(month);
  const isWholeMonth = range.startDate === monthRange.startDate && range.endDate === monthRange.endDate;
  const rangeText = `${formatDate(range.startDate, 'short')} – ${formatDate(range.endDate, 'short')}`;
  const moveByMonths = (monthCount: number): void => setPayPeriod(getMonthRange(addMonthsToMonth(month, monthCount)));
  return (
    <>
      <Header
        title={title}
        subtitle={subtitle}
        action={
          <IconButton icon={CalendarRange} label={t('payroll.chooseDates')} onPress={() => setIsChoosing(true)} />
        }
      />
      <PeriodNavigator
        title={isWholeMonth ? formatDate(month, 'month') : rangeText}
        previous={{ label: t('common.previousMonth'), onPress: () => moveByMonths(-1) }}
        next={{ label: t('common.nextMonth'), onPress: () => moveByMonths(1) }}
      />
      {isChoosing && <PayPeriodSheet range={range} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
