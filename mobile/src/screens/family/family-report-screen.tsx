import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { useFormatters, useInterfaceLanguage } from '@/hooks/use-language';
import { type ReportReference, useReportDocument } from '@/hooks/use-reports';
import { getSchoolDate } from '@/lib/clock';

import { ExportActions } from '../reports/export-actions';
import { ReportViewer } from '../reports/report-viewer';

export function FamilyReportScreen(): ReactNode {
  const { formatDate } = useFormatters();
  const report = useLocalSearchParams<Pick<ReportReference, 'reportType' | 'reportId'>>();
  const query = useReportDocument(report, useInterfaceLanguage());
  const document = query.data;
  const subtitle = document?.approvedAt ? formatDate(getSchoolDate(new Date(document.approvedAt))) : undefined;
  return (
    <Screen
      header={<Header title={document?.childName} subtitle={subtitle} />}
      footer={document && <ExportActions report={report} document={document} />}
    >
      <ReportViewer query={query} />
    </Screen>
  );
}
