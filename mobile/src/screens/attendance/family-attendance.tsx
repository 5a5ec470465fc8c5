import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AbsenceReport, ChildSummary } from '@/api/types';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QueryContent } from '@/components/states/query-content';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { useWithdrawAbsenceReport } from '@/hooks/use-attendance';
import { useFamilyHome } from '@/hooks/use-home';
import { refetchActiveQueries, selectListItem } from '@/hooks/use-screen-query';
import { formatFullName } from '@/lib/names';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { ChildAttendanceTab } from './child-attendance-tab';
import { ReportAbsenceCard } from './report-absence-card';

export function FamilyAttendanceTab({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnlyPlan();
  const withdrawReport = useWithdrawAbsenceReport();

  function confirmWithdrawal(report: AbsenceReport): void {
    requestConfirmation({
      title: t('attendance.withdrawTitle'),
      message: t('attendance.withdrawMessage', { name: child.firstName }),
      confirmLabel: t('attendance.withdraw'),
      isDestructive: true,
      onConfirm: () => withdrawReport.mutate(report.id, { onError: showErrorToast }),
    });
  }

  return (
    <ScrollBody onRefresh={refetchActiveQueries}>
      <ChildAttendanceTab child={child} onWithdraw={isReadOnly ? undefined : confirmWithdrawal} />
      <ReportAbsenceCard child={child} />
    </ScrollBody>
  );
}

/** The target of a guardian's attendance notification. */
export function FamilyAttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const homeQuery = useFamilyHome();
  const query = selectListItem({ ...homeQuery, data: homeQuery.data?.children }, childId);
  return (
    <Screen header={<Header title={t('attendance.title')} subtitle={query.data && formatFullName(query.data)} />}>
      <QueryContent query={query}>{(child) => <FamilyAttendanceTab child={child} />}</QueryContent>
    </Screen>
  );
}
