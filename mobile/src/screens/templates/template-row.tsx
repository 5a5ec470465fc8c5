import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgeBand, TemplateSummary } from '@/api/types';
import { Row, type RowProps } from '@/components/row';
import { Tag } from '@/components/tag';

import { AGE_BAND_APPEARANCES } from '../classes/age-bands';

export function sortSuggestedFirst(templates: TemplateSummary[], suggestedAgeBand: AgeBand): TemplateSummary[] {
  const getRank = (template: TemplateSummary): number => (template.ageBand === suggestedAgeBand ? 0 : 1);
  return [...templates].sort((first, second) => getRank(first) - getRank(second));
}

interface TemplateRowProps extends Pick<RowProps, 'isLoading' | 'onPress'> {
  template: TemplateSummary;
  suggestedAgeBand?: AgeBand;
}

export function TemplateRow({
  template: { name, ageBand, skillCount },
  suggestedAgeBand,
  ...rowProps
}: TemplateRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      {...rowProps}
      {...(ageBand ? AGE_BAND_APPEARANCES[ageBand] : { icon: ClipboardList })}
      title={name}
      subtitle={t('assessments.skillCount', { count: skillCount })}
    >
      {ageBand === suggestedAgeBand && <Tag tone="accent" label={t('assessments.suggested')} />}
    </Row>
  );
}
