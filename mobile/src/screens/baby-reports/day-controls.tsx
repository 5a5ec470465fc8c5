import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchResult } from '@/api/types';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { DateButton } from '@/components/date-button';
import { useIsPrincipal } from '@/hooks/use-account';
import { useSubmitBabyReports } from '@/hooks/use-baby-reports';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { getSchoolDate, getSchoolTime } from '@/lib/clock';
import { showErrorToast, showToast } from '@/store/toast';

function isDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}

export interface SelectedDay {
  date: string;
  today: string;
  label: string;
  /** Set only if `date` is today. */
  currentTime: string | undefined;
  selectDate: (date: string) => void;
}

/** Starts at `initialDate` or the route's `date`. Without either it follows today, also past midnight. */
export function useSelectedDay(initialDate?: string): SelectedDay {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const routeDate = useLocalSearchParams<{ date?: string }>().date ?? '';
  const [selectedDate, selectDate] = useState(isDate(routeDate) ? routeDate : initialDate);
  const now = useCurrentTime();
  const today = getSchoolDate(now);
  const date = selectedDate ?? today;
  const isToday = date === today;
  return {
    date,
    today,
    label: isToday ? t('common.today') : formatDate(date, 'dayMonth'),
    currentTime: isToday ? getSchoolTime(now) : undefined,
    selectDate,
  };
}

export function DayButton({ day }: { day: SelectedDay }): ReactNode {
  const { t } = useTranslation();
  return (
    <DateButton label={t('babyReports.chooseDay')} date={day.date} maximumDate={day.today} onChange={day.selectDate} />
  );
}

export function AddonOffBanner(): ReactNode {
  const { t } = useTranslation();
  const action = useIsPrincipal() ? { label: t('settings.title'), onPress: () => router.push('/settings') } : undefined;
  return <Banner tone="accent" icon={Lock} message={t('errors.codes.BABY_ADDON_REQUIRED')} action={action} />;
}

export function SubmitReportsButton({
  date,
  childIds,
  label,
}: {
  date: string;
  childIds: string[];
  label: string;
}): ReactNode {
  const { t } = useTranslation();
  const submitReports = useSubmitBabyReports(date);

  function handleSubmitted({ completedIds }: BatchResult): void {
    showToast(t(completedIds.length > 0 ? 'reports.submittedToast' : 'errors.codes.INVALID_TRANSITION'));
  }

  return (
    <Button
      icon={Send}
      label={label}
      isLoading={submitReports.isPending}
      onPress={() => submitReports.mutate(childIds, { onSuccess: handleSubmitted, onError: showErrorToast })}
    />
  );
}
