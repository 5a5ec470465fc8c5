import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { QuerySection } from '@/components/states/query-content';
import { useChildAssessments } from '@/hooks/use-assessments';

import { AssessmentRow } from './assessment-row';
import { TemplateSheet } from './template-sheet';

export function ChildReportsTab({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const query = useChildAssessments(child.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const newAction =
    child.status === 'active' ? { label: t('tabs.assess'), onPress: () => setIsSheetOpen(true) } : undefined;
  return (
    <>
      <SectionHeading title={t('assessments.progressReports')} action={newAction} />
      <QuerySection query={query}>
        {(assessments) => (
          <RowCard>
            {assessments.length === 0 && (
              <Row
                icon={ClipboardList}
                tone="neutral"
                title={t('assessments.emptyTitle')}
                subtitle={t('assessments.emptyMessage')}
                onPress={newAction?.onPress}
              />
            )}
            {assessments.map((assessment) => (
              <AssessmentRow key={assessment.id} assessment={assessment} />
            ))}
          </RowCard>
        )}
      </QuerySection>
      {query.hasNextPage && <Button variant="tonal" label={t('common.showMore')} onPress={query.loadNextPage} />}
      {isSheetOpen && <TemplateSheet child={child} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
