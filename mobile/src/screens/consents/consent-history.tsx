import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConsentDecision } from '@/api/types';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { Tag } from '@/components/tag';
import { useFormatters } from '@/hooks/use-language';

function DecisionRow({ decision }: { decision: ConsentDecision }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { userName, isPaper, isGranted, isInEffect, createdAt } = decision;
  return (
    <Row
      icon={isGranted ? Check : X}
      tone={isGranted ? 'success' : 'error'}
      title={t(isGranted ? 'consents.granted' : 'consents.refused')}
      subtitle={`${isPaper ? t('consents.onPaper', { name: userName }) : userName}\n${formatInstant(createdAt)}`}
    >
      {!isInEffect && <Tag tone="neutral" label={t('consents.noLongerApplies')} />}
    </Row>
  );
}

export function ConsentHistory({ history }: { history: ConsentDecision[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('consents.history')} />
      <RowCard>
        {history.length === 0 && (
          <Row icon={Clock} tone="neutral" title={t('consents.emptyTitle')} subtitle={t('consents.emptyMessage')} />
        )}
        {history.map((decision, index) => (
          <DecisionRow key={index} decision={decision} />
        ))}
      </RowCard>
    </>
  );
}
