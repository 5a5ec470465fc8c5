import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language, ReportDocument } from '@/api/types';
import { Chips } from '@/components/chips';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { type ReportReference, useReportDocument } from '@/hooks/use-reports';
import { LANGUAGE_OPTIONS } from '@/i18n/i18n';
import { joinDetails } from '@/lib/text';

import { BabyReportPhotos } from '../baby-reports/baby-report-photos';
import { ApprovalActions } from './approval-actions';
import { ExportActions } from './export-actions';
import { ReportViewer } from './report-viewer';
import { ReviseButton } from './revise-button';

function renderActions(report: ReportReference, document: ReportDocument | undefined): ReactNode {
  if (document?.allowedActions.includes('approve')) return <ApprovalActions report={report} document={document} />;
  return document?.isExportable ? <ExportActions report={report} document={document} /> : null;
}

/** A report as staff see it: a preview in either language, and the actions that its status allows. */
export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const report = useLocalSearchParams<Pick<ReportReference, 'reportType' | 'reportId'>>();
  const [language, setLanguage] = useState<Language>();
  const query = useReportDocument(report, language);
  const document = query.data;
  const header = (
    <>
      <Header
        title={document?.childName}
        subtitle={
          document &&
          joinDetails(
            t(`reports.statuses.${document.status}`),
            document.version > 1 && t('reports.version', { version: document.version }),
          )
        }
        action={document?.allowedActions.includes('revise') && <ReviseButton report={report} />}
      />
      <Chips options={LANGUAGE_OPTIONS} value={language ?? document?.language} onChange={setLanguage} />
    </>
  );
  return (
    <Screen header={header} footer={renderActions(report, document)}>
      <ReportViewer
        query={query}
        header={report.reportType === 'baby-reports' && <BabyReportPhotos reportId={report.reportId} />}
      />
    </Screen>
  );
}
