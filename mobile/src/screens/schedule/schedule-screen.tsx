import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { PeriodNavigator } from '@/components/period-navigator';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { QueryContent } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { useIsPrincipal } from '@/hooks/use-account';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { useCopyPreviousWeek, useSchedule } from '@/hooks/use-schedule';
import { useCanManageStaff } from '@/hooks/use-staff';
import { getSchoolDate } from '@/lib/clock';
import { addDaysToDate, getWeekRange } from '@/lib/dates';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast, showToast } from '@/store/toast';

import { OwnWeek } from './own-week';
import { ScheduleGrid } from './schedule-grid';

function CopyWeekButton({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const copyPreviousWeek = useCopyPreviousWeek();

  function showResult(count: number): void {
    showToast(count === 0 ? t('schedule.nothingCopied') : t('schedule.copied', { count }));
  }

  function confirmCopy(): void {
    requestConfirmation({
      title: t('schedule.copyTitle'),
      message: t('schedule.copyMessage'),
      confirmLabel: t('schedule.copy'),
      onConfirm: () => copyPreviousWeek.mutate(date, { onSuccess: showResult, onError: showErrorToast }),
    });
  }

  return <IconButton icon={Copy} label={t('schedule.copy')} onPress={confirmCopy} />;
}

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const isPrincipal = useIsPrincipal();
  const canManageStaff = useCanManageStaff();
  const today = getSchoolDate(useCurrentTime());
  const week = getWeekRange(useLocalSearchParams<{ date?: string }>().date ?? today);
  const query = useSchedule(week.startDate);
  const ScheduleView = isPrincipal ? ScheduleGrid : OwnWeek;

  const header = (
    <>
      <Header title={t('schedule.title')} action={canManageStaff && <CopyWeekButton date={week.startDate} />} />
      <ReadOnlyPlanBanner />
      <PeriodNavigator
        title={formatDateRange(week)}
        previous={{
          label: t('schedule.previousWeek'),
          onPress: () => router.setParams({ date: addDaysToDate(week.startDate, -1) }),
        }}
        next={{
          label: t('schedule.nextWeek'),
          onPress: () => router.setParams({ date: addDaysToDate(week.endDate, 1) }),
        }}
      />
    </>
  );
  return (
    <Screen header={header} isFullWidth={isPrincipal}>
      <QueryContent query={query}>
        {(schedule) => <ScheduleView schedule={schedule} today={today} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
