import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { QuerySection } from '@/components/states/query-content';
import { useIncidents } from '@/hooks/use-incidents';

import { IncidentRow } from './incident-rows';

export function ChildIncidentsTab({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const query = useIncidents({ childId: child.id });
  return (
    <>
      <QuerySection query={query}>
        {(incidents) => (
          <RowCard>
            {incidents.length === 0 && (
              <Row
                icon={Bandage}
                tone="neutral"
                title={t('incidents.emptyTitle')}
                subtitle={t('incidents.emptyMessage')}
              />
            )}
            {incidents.map((incident) => (
              <IncidentRow key={incident.id} incident={incident} />
            ))}
          </RowCard>
        )}
      </QuerySection>
      {query.hasNextPage && <Button variant="tonal" label={t('common.showMore')} onPress={query.loadNextPage} />}
    </>
  );
}
