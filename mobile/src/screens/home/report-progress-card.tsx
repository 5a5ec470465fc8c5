import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffHome } from '@/api/types';
import { LeadSummary } from '@/components/lead-summary';
import { joinDetails } from '@/lib/text';

export function ReportProgressCard({
  home,
  className,
  onOpen,
}: {
  home: StaffHome;
  className?: string;
  onOpen: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { approvedCount, expectedCount, submittedCount, draftCount } = home.reportCounts;
  return (
    <LeadSummary
      label={joinDetails(className, t('assessments.termReports', { term: home.currentTerm.term }))}
      count={approvedCount}
      total={expectedCount}
      countSuffix={t('home.ofTotalDone', { expectedCount })}
      caption={t('home.openReports', { submittedCount, draftCount })}
      action={{ label: t('home.openAssessments'), onPress: onOpen }}
    />
  );
}
