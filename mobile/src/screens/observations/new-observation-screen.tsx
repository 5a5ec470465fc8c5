import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { formatFullName } from '@/lib/names';

import { ChooseChildScreen } from '../children/choose-child-screen';
import { NewObservationSheet } from './new-observation-sheet';

/** The list stays open after a save, as a teacher often notes several children in a row. */
export function NewObservationScreen(): ReactNode {
  const { t } = useTranslation();
  const [child, setChild] = useState<ChildSummary>();
  return (
    <>
      <ChooseChildScreen title={t('observations.new')} onSelect={setChild} />
      {child && (
        <NewObservationSheet
          childId={child.id}
          childName={formatFullName(child)}
          mode="typed"
          onClose={() => setChild(undefined)}
        />
      )}
    </>
  );
}
