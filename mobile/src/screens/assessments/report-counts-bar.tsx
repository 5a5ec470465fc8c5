import type { ReactNode } from 'react';

import type { ReportCounts } from '@/api/types';
import { ProgressBar } from '@/components/progress-bar';

import { REPORT_STATUS_APPEARANCES } from '../reports/report-status-tag';

export function ReportCountsBar({ counts }: { counts: ReportCounts }): ReactNode {
  const segments = [
    { tone: REPORT_STATUS_APPEARANCES.approved.tone, count: counts.approvedCount },
    { tone: REPORT_STATUS_APPEARANCES.submitted.tone, count: counts.submittedCount },
    { tone: REPORT_STATUS_APPEARANCES.draft.tone, count: counts.draftCount },
  ];
  return <ProgressBar segments={segments} total={counts.expectedCount} />;
}
