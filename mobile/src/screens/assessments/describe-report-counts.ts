import type { TFunction } from 'i18next';

import type { ReportCounts } from '@/api/types';
import { joinDetails } from '@/lib/text';

export function describeReportCounts(
  t: TFunction,
  { expectedCount, approvedCount, submittedCount, draftCount }: ReportCounts,
): string {
  const details = joinDetails(
    approvedCount > 0 && t('assessments.approvedCount', { approvedCount, expectedCount }),
    submittedCount > 0 && t('assessments.submittedCount', { submittedCount }),
    draftCount > 0 && t('assessments.draftCount', { count: draftCount }),
  );
  return details || t('assessments.notStarted');
}
