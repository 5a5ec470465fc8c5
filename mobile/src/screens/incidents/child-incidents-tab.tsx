import { router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { QuerySection } from '@/components/states/query-content';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { useIncidentForm, useIncidents } from '@/hooks/use-incidents';

import { IncidentRow } from './incident-rows';
import { useOpenNewIncident } from './use-open-new-incident';

export function ChildIncidentsTab({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const query = useIncidents({ childId: child.id });
  const form = useIncidentForm().data;
  const isReadOnlyPlan = useIsReadOnlyPlan();
  const openNewIncident = useOpenNewIncident(router.push);
  const newAction =
    form && !isReadOnlyPlan && child.status === 'active'
      ? { label: t('common.new'), onPress: () => openNewIncident(child, form) }
      : undefined;
  return (
    <>
      <SectionHeading title={t('incidents.title')} action={newAction} />
      <QuerySection query={query}>
        {(incidents) => (
          <RowCard>
            {incidents.length === 0 && (
              <Row
                icon={Bandage}
                tone="neutral"
                title={t('incidents.emptyTitle')}
                subtitle={t('incidents.emptyMessage')}
                onPress={newAction?.onPress}
              />
            )}
            {incidents.map((incident) => (
              <IncidentRow key={incident.id} incident={incident} showsChild={false} />
            ))}
          </RowCard>
        )}
      </QuerySection>
      {query.hasNextPage && <Button variant="tonal" label={t('common.showMore')} onPress={query.loadNextPage} />}
    </>
  );
}
