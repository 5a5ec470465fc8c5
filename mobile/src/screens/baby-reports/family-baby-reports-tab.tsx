import { router } from 'expo-router';
import Milk from 'lucide-react-native/icons/milk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BabyReportSummary, ChildSummary } from '@/api/types';
import { Row } from '@/components/row';
import { ListBody } from '@/components/screen/list-body';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { Tag } from '@/components/tag';
import { usePublishedBabyReports } from '@/hooks/use-baby-reports';
import { useFormatters } from '@/hooks/use-language';

import { HealthNoteTag } from './health-note-tag';
import { describeTotals } from './report-text';

function BabyReportRow({ report: { id, date, totals, isUnread } }: { report: BabyReportSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Row
      icon={Milk}
      title={formatDate(date, 'weekday')}
      subtitle={describeTotals(t, totals)}
      trailing={isUnread ? <Tag tone="primary" label={t('common.new')} /> : undefined}
      onPress={() => router.push(`/family/baby-reports/${id}`)}
    >
      {totals.healthNoteCount > 0 && <HealthNoteTag totals={totals} />}
    </Row>
  );
}

export function FamilyBabyReportsTab({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const query = usePublishedBabyReports(child.id);
  const emptyMessage = t(child.isInBabyClass ? 'family.noReportsMessage' : 'babyReports.onlyForBabies');
  return (
    <QueryContent query={query}>
      {(reports) => (
        <ListBody
          sections={[{ items: [...reports].sort((first, second) => second.date.localeCompare(first.date)) }]}
          getKey={(report) => report.id}
          renderItem={(report) => <BabyReportRow report={report} />}
          empty={<MessageState icon={Milk} title={t('babyReports.noReportsTitle')} message={emptyMessage} />}
          onRefresh={query.refetch}
          onEndReached={query.loadNextPage}
        />
      )}
    </QueryContent>
  );
}
