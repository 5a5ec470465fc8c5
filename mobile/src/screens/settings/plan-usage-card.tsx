import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { School } from '@/api/types';
import { Card } from '@/components/card';
import { SpaceBetween } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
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
          <Fragment key={resource}>
            <SpaceBetween>
              <Text>{t(`settings.resources.${resource}`)}</Text>
              <Text variant="caption" color="textSecondary">
                {t('settings.usage', { usedCount, limit })}
              </Text>
            </SpaceBetween>
            <ProgressBar
              segments={[{ tone: usedCount >= limit ? 'error' : 'primary', count: usedCount }]}
              total={limit}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
