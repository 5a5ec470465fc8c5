import { type Href, router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BabyReport } from '@/api/types';
import { IconButton } from '@/components/icon-button';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { QueryScreen } from '@/components/states/query-content';
import { useBabyReport } from '@/hooks/use-baby-reports';
import { useFormatters } from '@/hooks/use-language';
import { useMarkRecordRead } from '@/hooks/use-notifications';
import { refetchActiveQueries } from '@/hooks/use-screen-query';

import { ApprovalActions } from '../reports/approval-actions';
import { SupersededBanner } from '../reports/report-viewer';
import { ChildTimeline } from './baby-timeline-screen';
import { EntryRow } from './entry-row';
import { TotalsCard } from './totals-card';

function ReadOnlyReport({
  report,
  pdfHref,
  footer,
}: {
  report: BabyReport;
  pdfHref: Href;
  footer?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  useMarkRecordRead(report);
  const pdfButton = <IconButton icon={FileText} label={t('reports.openPdf')} onPress={() => router.push(pdfHref)} />;
  return (
    <Screen
      header={<Header title={report.childName} subtitle={formatDate(report.date, 'weekday')} action={pdfButton} />}
      footer={footer}
    >
      <ListBody
        sections={[{ title: t('babyReports.timeline'), items: report.entries }]}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <EntryRow entry={entry} />}
        header={
          <>
            {report.isSuperseded && <SupersededBanner />}
            <TotalsCard totals={report.totals} />
          </>
        }
        onRefresh={refetchActiveQueries}
      />
    </Screen>
  );
}

/** Opens the timeline of an editable report, and otherwise shows the report as a parent will see it. */
export function StaffBabyReportScreen(): ReactNode {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const query = useBabyReport(reportId);

  function renderReport(report: BabyReport): ReactNode {
    if (report.allowedActions.includes('edit'))
      return <ChildTimeline childId={report.childId} initialDate={report.date} />;
    const footer = report.allowedActions.includes('approve') && (
      <ApprovalActions report={{ reportType: 'baby-reports', reportId }} document={report} />
    );
    return <ReadOnlyReport report={report} pdfHref={`/reports/baby-reports/${reportId}`} footer={footer} />;
  }

  return (
    <QueryScreen query={query} skeleton="dashboard">
      {renderReport}
    </QueryScreen>
  );
}

export function FamilyBabyReportScreen(): ReactNode {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const query = useBabyReport(reportId);
  return (
    <QueryScreen query={query} skeleton="dashboard">
      {(report) => <ReadOnlyReport report={report} pdfHref={`/family/reports/baby-reports/${reportId}`} />}
    </QueryScreen>
  );
}
