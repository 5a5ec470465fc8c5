import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';

import { ChooseChildScreen } from '../children/choose-child-screen';
import { TemplateSheet } from './template-sheet';

export function NewAssessmentScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedChild, setSelectedChild] = useState<ChildSummary>();
  return (
    <>
      <ChooseChildScreen title={t('assessments.new')} onSelect={setSelectedChild} />
      {selectedChild && <TemplateSheet child={selectedChild} onClose={() => setSelectedChild(undefined)} />}
    </>
  );
}
