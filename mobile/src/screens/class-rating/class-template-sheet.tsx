import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassAssessments } from '@/api/types';
import { DividedRows } from '@/components/card';
import { Sheet } from '@/components/sheet';
import { QuerySection } from '@/components/states/query-content';
import { useTemplates } from '@/hooks/use-templates';

import { sortSuggestedFirst, TemplateRow } from '../templates/template-row';

export function ClassTemplateSheet({
  classAssessments: { schoolClass, term },
  onClose,
}: {
  classAssessments: ClassAssessments;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useTemplates();

  function openClassRating(templateId: string): void {
    onClose();
    router.push({ pathname: '/classes/[classId]/ratings', params: { classId: schoolClass.id, templateId, term } });
  }

  return (
    <Sheet title={schoolClass.name} subtitle={t('assessments.chooseTemplate', { term })} onClose={onClose}>
      <QuerySection query={query}>
        {(templates) => (
          <DividedRows>
            {sortSuggestedFirst(templates, schoolClass.ageBand).map((template) => (
              <TemplateRow
                key={template.id}
                template={template}
                suggestedAgeBand={schoolClass.ageBand}
                onPress={() => openClassRating(template.id)}
              />
            ))}
          </DividedRows>
        )}
      </QuerySection>
    </Sheet>
  );
}
