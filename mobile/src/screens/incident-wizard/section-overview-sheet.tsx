import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Minus from 'lucide-react-native/icons/minus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IncidentSection } from '@/api/types';
import { DividedRows } from '@/components/card';
import { type IconAppearance, IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';

import { DiscardDraftButton } from '../reports/discard-draft-button';
import type { SectionState } from './form-rules';

export interface WizardStep {
  section: IncidentSection;
  /** `blocking` replaces `missing` once a submission was blocked. */
  state: SectionState | 'blocking';
}

const STATE_APPEARANCES: Record<WizardStep['state'], IconAppearance> = {
  complete: { icon: Check, tone: 'success' },
  missing: { icon: PencilLine, tone: 'warning' },
  blocking: { icon: CircleAlert, tone: 'error' },
  optional: { icon: Minus, tone: 'neutral' },
};

interface SectionOverviewSheetProps {
  incidentId: string;
  steps: WizardStep[];
  onSelect: (stepIndex: number) => void;
  onClose: () => void;
}

export function SectionOverviewSheet({ incidentId, steps, onSelect, onClose }: SectionOverviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const count = steps.filter(({ state }) => state === 'missing' || state === 'blocking').length;

  function selectStep(stepIndex: number): void {
    onClose();
    onSelect(stepIndex);
  }

  return (
    <Sheet
      title={t('incidents.wizard.overview')}
      subtitle={count > 0 ? t('incidents.wizard.missingCount', { count }) : t('incidents.wizard.ready')}
      onClose={onClose}
    >
      <DividedRows>
        {steps.map(({ section, state }, index) => (
          <Row
            key={section.key}
            leading={<IconTile {...STATE_APPEARANCES[state]} />}
            title={`${index + 1}. ${section.title}`}
            subtitle={t(`incidents.wizard.states.${state}`)}
            onPress={() => selectStep(index)}
          />
        ))}
      </DividedRows>
      <DiscardDraftButton report={{ reportType: 'incidents', reportId: incidentId }} />
    </Sheet>
  );
}
