import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyChild } from '@/api/types';
import { ListBody } from '@/components/screen/list-body';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { useChildAssessments } from '@/hooks/use-assessments';

import { FamilyAssessmentRow } from './family-assessment-row';

export function FamilyReportsTab({ child }: { child: FamilyChild }): ReactNode {
  const { t } = useTranslation();
  const query = useChildAssessments(child.id, 'approved');
  return (
    <QueryContent query={query}>
      {(items) => (
        <ListBody
          sections={[{ title: t('assessments.progressReports'), items }]}
          getKey={(assessment) => assessment.id}
          renderItem={(assessment) => <FamilyAssessmentRow assessment={assessment} />}
          empty={
            <MessageState icon={FileText} title={t('assessments.emptyTitle')} message={t('family.noReportsMessage')} />
          }
          onRefresh={query.refetch}
          onEndReached={query.loadNextPage}
        />
      )}
    </QueryContent>
  );
}
