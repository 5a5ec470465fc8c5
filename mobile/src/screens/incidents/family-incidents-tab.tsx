import { router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary, IncidentSummary } from '@/api/types';
import { Row } from '@/components/row';
import { ListBody } from '@/components/screen/list-body';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { useIncidents } from '@/hooks/use-incidents';

import { IncidentTags, useOccurrenceText } from './incident-rows';

function FamilyIncidentRow({ incident }: { incident: IncidentSummary }): ReactNode {
  const occurrenceText = useOccurrenceText(incident);
  return (
    <Row
      icon={Bandage}
      tone="error"
      title={incident.typeLabel ?? ''}
      subtitle={occurrenceText}
      onPress={() => router.push(`/family/incidents/${incident.id}`)}
    >
      <IncidentTags incident={incident} />
    </Row>
  );
}

export function FamilyIncidentsTab({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const query = useIncidents({ childId: child.id, version: 'published' });
  return (
    <QueryContent query={query}>
      {(items) => (
        <ListBody
          sections={[{ items }]}
          getKey={(incident) => incident.id}
          renderItem={(incident) => <FamilyIncidentRow incident={incident} />}
          empty={
            <MessageState
              icon={Check}
              tone="success"
              title={t('incidents.familyEmptyTitle')}
              message={t('incidents.familyEmptyMessage')}
            />
          }
          onRefresh={query.refetch}
          onEndReached={query.loadNextPage}
        />
      )}
    </QueryContent>
  );
}
