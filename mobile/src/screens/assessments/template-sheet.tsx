import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssessmentSummary, ChildSummary, ClassAssessments, TemplateSummary } from '@/api/types';
import { DividedRows } from '@/components/card';
import { ErrorBanner } from '@/components/form/error-banner';
import { Sheet } from '@/components/sheet';
import { QuerySection } from '@/components/states/query-content';
import { useClassAssessments, useStartAssessment } from '@/hooks/use-assessments';
import { combineQueries } from '@/hooks/use-screen-query';
import { useTemplates } from '@/hooks/use-templates';
import { formatFullName } from '@/lib/names';

import { LibraryNotice } from '../templates/library-notice';
import { sortSuggestedFirst, TemplateRow } from '../templates/template-row';
import { AssessmentRow, openAssessment } from './assessment-row';

interface TemplateRowsProps {
  child: ChildSummary;
  templates: TemplateSummary[];
  classAssessments: ClassAssessments;
  onSelect: (assessment: AssessmentSummary) => void;
}

function TemplateRows({
  child,
  templates,
  classAssessments: { children, year, term },
  onSelect,
}: TemplateRowsProps): ReactNode {
  const startAssessment = useStartAssessment();
  const { assessments = [], suggestedAgeBand = child.ageBand } = children.find(({ id }) => id === child.id) ?? {};
  const unusedTemplates = sortSuggestedFirst(templates, suggestedAgeBand).filter(
    (template) => !assessments.some((assessment) => assessment.templateId === template.id),
  );
  return (
    <>
      <ErrorBanner error={startAssessment.error} />
      <DividedRows>
        {assessments.map((assessment) => (
          <AssessmentRow key={assessment.id} assessment={assessment} onSelect={onSelect} />
        ))}
        {unusedTemplates.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            suggestedAgeBand={suggestedAgeBand}
            isLoading={startAssessment.isPending && startAssessment.variables.templateId === template.id}
            onPress={() =>
              startAssessment.mutate(
                { childId: child.id, templateId: template.id, year, term },
                { onSuccess: onSelect },
              )
            }
          />
        ))}
      </DividedRows>
      <LibraryNotice />
    </>
  );
}

/** Lists a child's assessments of a term, then the templates from which another can be started. */
export function TemplateSheet({
  child,
  term,
  onClose,
}: {
  child: ChildSummary;
  term?: number;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const query = combineQueries(useTemplates(), useClassAssessments(child.classId, term));

  function selectAssessment(assessment: AssessmentSummary): void {
    onClose();
    openAssessment(assessment);
  }

  return (
    <Sheet
      title={formatFullName(child)}
      subtitle={query.data && t('assessments.chooseTemplate', { term: query.data[1].term })}
      onClose={onClose}
    >
      <QuerySection query={query}>
        {([templates, classAssessments]) => (
          <TemplateRows
            child={child}
            templates={templates}
            classAssessments={classAssessments}
            onSelect={selectAssessment}
          />
        )}
      </QuerySection>
    </Sheet>
  );
}
