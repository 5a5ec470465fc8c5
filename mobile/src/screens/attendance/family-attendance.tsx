import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AbsenceReport, ChildSummary } from '@/api/types';
import { ScrollBody } from '@/components/screen/scroll-body';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { useWithdrawAbsenceReport } from '@/hooks/use-attendance';
import { refetchActiveQueries } from '@/hooks/use-screen-query';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { FamilyChildScreen } from '../family/family-child-screen';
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
  return (
    <FamilyChildScreen title={t('attendance.title')}>
      {(child) => <FamilyAttendanceTab child={child} />}
    </FamilyChildScreen>
  );
}
