import { useLocalSearchParams } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { QueryContent } from '@/components/states/query-content';
import { useClassAssessments } from '@/hooks/use-assessments';
import { formatFullName } from '@/lib/names';

import { ChildThumbnail } from '../children/child-thumbnail';
import { NoChildrenState } from '../children/no-children-state';
import { ClassTemplateSheet } from '../class-rating/class-template-sheet';
import { describeReportCounts } from './describe-report-counts';
import { ReportCountsBar } from './report-counts-bar';
import { TemplateSheet } from './template-sheet';
import { TermChips } from './term-chips';

export function ClassAssessmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ classId: string; term?: string }>();
  const [term, setTerm] = useState(params.term ? Number(params.term) : undefined);
  const [selectedChild, setSelectedChild] = useState<ChildSummary>();
  const [isClassSheetOpen, setIsClassSheetOpen] = useState(false);
  const query = useClassAssessments(params.classId, term);
  const header = (
    <>
      <Header title={query.data?.schoolClass.name} subtitle={t('assessments.title')} />
      <TermChips term={term ?? query.data?.term} onChange={setTerm} />
    </>
  );
  const footer = query.data && query.data.children.length > 0 && (
    <Button icon={UsersRound} label={t('assessments.rateClass')} onPress={() => setIsClassSheetOpen(true)} />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={query}>
        {({ children }) => (
          <ListBody
            sections={[{ items: children }]}
            getKey={(child) => child.id}
            renderItem={(child) => (
              <Row
                leading={<ChildThumbnail child={child} />}
                title={formatFullName(child)}
                subtitle={describeReportCounts(t, child.reportCounts)}
                onPress={() => setSelectedChild(child)}
              >
                {child.assessments.length > 0 && <ReportCountsBar counts={child.reportCounts} />}
              </Row>
            )}
            empty={<NoChildrenState classId={params.classId} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {selectedChild && <TemplateSheet child={selectedChild} term={term} onClose={() => setSelectedChild(undefined)} />}
      {isClassSheetOpen && query.data && (
        <ClassTemplateSheet classAssessments={query.data} onClose={() => setIsClassSheetOpen(false)} />
      )}
    </Screen>
  );
}
