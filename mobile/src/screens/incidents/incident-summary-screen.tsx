import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthlyIncidentSummary } from '@/api/types';
import { Card } from '@/components/card';
import { LabelledBar } from '@/components/labelled-bar';
import { MonthNavigator } from '@/components/period-navigator';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { SectionHeading } from '@/components/section-heading';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useExportIncidentSummary, useMonthlyIncidentSummary } from '@/hooks/use-incidents';
import { getSchoolDate } from '@/lib/clock';
import { getMonthOfDate } from '@/lib/dates';
import type { Tone } from '@/theme';

import { ExportButtons } from '../reports/export-actions';
import { IncidentRow } from './incident-rows';
import { STAGE_APPEARANCES } from './incident-tags';
import { TrendCard } from './trend-card';

interface BarChartProps {
  title: string;
  rows: { label: string; incidentCount: number; tone?: Tone }[];
  total: number;
}

function BarChart({ title, rows, total }: BarChartProps): ReactNode {
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        {rows.map(({ label, incidentCount, tone = 'primary' }) => (
          <LabelledBar
            key={label}
            label={label}
            valueText={String(incidentCount)}
            segments={[{ tone, count: incidentCount }]}
            total={total}
          />
        ))}
      </Card>
    </>
  );
}

function Breakdowns({
  summary: { incidentCount, stages, breakdowns },
}: {
  summary: MonthlyIncidentSummary;
}): ReactNode {
  const { t } = useTranslation();
  const stageRows = stages.map((row) => ({ ...row, tone: STAGE_APPEARANCES[row.stage].tone }));
  return (
    <>
      <BarChart title={t('incidents.summary.acknowledgement')} rows={stageRows} total={incidentCount} />
      {breakdowns.map(({ dimension, title, rows }) => (
        <BarChart key={dimension} title={title} rows={rows} total={incidentCount} />
      ))}
    </>
  );
}

function SummaryExportButtons({ summary }: { summary: MonthlyIncidentSummary }): ReactNode {
  const printPdf = useExportIncidentSummary('printPdf');
  const sharePdf = useExportIncidentSummary('shareFile');
  return <ExportButtons document={summary} printPdf={printPdf} sharePdf={sharePdf} />;
}

export function IncidentSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const currentMonth = getMonthOfDate(getSchoolDate(useCurrentTime()));
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const month = selectedMonth ?? currentMonth;
  const query = useMonthlyIncidentSummary(month);
  const header = (
    <>
      <Header title={t('incidents.summary.title')} />
      <MonthNavigator month={month} lastMonth={currentMonth} onChange={setSelectedMonth} />
    </>
  );
  return (
    <Screen header={header} footer={query.data && <SummaryExportButtons summary={query.data} />}>
      <QueryContent key={month} query={query} skeleton="dashboard">
        {(summary) => (
          <ListBody
            sections={[{ title: t('incidents.title'), items: summary.incidents }]}
            getKey={(incident) => incident.id}
            renderItem={(incident) => <IncidentRow incident={incident} />}
            header={
              <>
                <ReadOnlyPlanBanner />
                <TrendCard summary={summary} onSelectMonth={setSelectedMonth} />
                {summary.incidentCount > 0 && <Breakdowns summary={summary} />}
              </>
            }
            empty={
              <MessageState
                icon={Check}
                tone="success"
                title={t('incidents.summary.emptyTitle')}
                message={t('incidents.summary.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
