import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/card';
import { Header, TabHeader } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { QueryContent } from '@/components/states/query-content';
import { useTermProgress } from '@/hooks/use-assessments';

import { ClassRow } from '../classes/class-row';
import { NoClassesState } from '../classes/no-classes-state';
import { describeReportCounts } from './describe-report-counts';
import { LearningRows } from './learning-rows';
import { ReportCountsBar } from './report-counts-bar';
import { TermChips } from './term-chips';

function TermProgress({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [term, setTerm] = useState<number>();
  const query = useTermProgress(term);
  return (
    <Screen
      header={
        <>
          {header}
          <TermChips term={term ?? query.data?.term} onChange={setTerm} />
        </>
      }
    >
      <QueryContent query={query}>
        {({ classes }) => (
          <ListBody
            sections={[{ items: classes }]}
            getKey={(schoolClass) => schoolClass.id}
            renderItem={(schoolClass) => (
              <ClassRow
                schoolClass={schoolClass}
                subtitle={describeReportCounts(t, schoolClass.reportCounts)}
                trailing={undefined}
                onPress={() =>
                  router.push({ pathname: '/classes/[classId]/assessments', params: { classId: schoolClass.id, term } })
                }
              >
                <ReportCountsBar counts={schoolClass.reportCounts} />
              </ClassRow>
            )}
            empty={<NoClassesState />}
            footer={
              <RowCard>
                <LearningRows />
              </RowCard>
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

export function AssessTabScreen(): ReactNode {
  const { t } = useTranslation();
  return <TermProgress header={<TabHeader title={t('assessments.title')} />} />;
}

export function TermProgressScreen(): ReactNode {
  const { t } = useTranslation();
  return <TermProgress header={<Header title={t('assessments.title')} />} />;
}
