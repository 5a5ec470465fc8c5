import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportDocument } from '@/api/types';
import { Banner } from '@/components/banner';
import type { ReportReference } from '@/hooks/use-reports';

import { REPORT_STATUS_APPEARANCES } from './report-status-tag';

interface ReportStatusBannerProps {
  reportType: ReportReference['reportType'];
  report: Pick<ReportDocument, 'id' | 'status' | 'returnReason'>;
}

/** For an editor: why its report was returned, or why it is read-only. */
export function ReportStatusBanner({
  reportType,
  report: { id, status, returnReason },
}: ReportStatusBannerProps): ReactNode {
  const { t } = useTranslation();
  if (returnReason)
    return <Banner {...REPORT_STATUS_APPEARANCES.returned} title={t('reports.returnedTitle')} message={returnReason} />;
  return (
    <Banner
      {...REPORT_STATUS_APPEARANCES[status]}
      title={t(`reports.statuses.${status}`)}
      message={t('reports.readOnly')}
      action={{ label: t('reports.openPdf'), onPress: () => router.push(`/reports/${reportType}/${id}`) }}
    />
  );
}
