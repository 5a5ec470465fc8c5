import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { School } from '@/api/types';
import { Card } from '@/components/card';
import { LabelledBar } from '@/components/labelled-bar';
import { SpaceBetween } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';

const RESOURCES = ['children', 'teachers'] as const;

export function PlanUsageCard({ school: { plan, planLimits, usage, trialDaysLeft } }: { school: School }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SpaceBetween>
        <Text variant="header">{t(`settings.plans.${plan}`)}</Text>
        {plan === 'trial' && <Tag tone="accent" label={t('settings.trialDaysLeft', { count: trialDaysLeft })} />}
      </SpaceBetween>
      {RESOURCES.map((resource) => {
        const usedCount = usage[resource];
        const limit = planLimits[plan][resource];
        return (
          <LabelledBar
            key={resource}
            label={t(`settings.resources.${resource}`)}
            valueText={t('settings.usage', { usedCount, limit })}
            segments={[{ tone: usedCount >= limit ? 'error' : 'primary', count: usedCount }]}
            total={limit}
          />
        );
      })}
    </Card>
  );
}
