import { router, useLocalSearchParams } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IncidentStage, IncidentSummary } from '@/api/types';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { IconButton } from '@/components/icon-button';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { type IncidentDraft, useUnsentIncidentDrafts } from '@/hooks/use-incident-draft';
import { type IncidentFilter, useIncidents } from '@/hooks/use-incidents';

import { IncidentFilterSheet } from './incident-filter-sheet';
import { IncidentDraftRow, IncidentRow } from './incident-rows';

const FILTER_STAGES: IncidentStage[] = ['unsigned', 'submitted', 'draft', 'acknowledged'];

function findStage(value: string | undefined): IncidentStage | undefined {
  return FILTER_STAGES.find((stage) => stage === value);
}

export function IncidentListScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ stage?: string }>();
  const [filter, setFilter] = useState<IncidentFilter>({ stage: findStage(params.stage) });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useIncidents(filter);
  const isReadOnlyPlan = useIsReadOnlyPlan();
  const unsentDrafts = useUnsentIncidentDrafts().filter((draft) => !query.data?.some(({ id }) => id === draft.id));
  const criterionCount = [filter.classId, filter.type, filter.severity].filter(Boolean).length;

  const header = (
    <>
      <Header
        title={t('incidents.title')}
        action={
          <IconButton
            icon={ListFilter}
            label={t('incidents.filter.title')}
            badgeCount={criterionCount}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <Chips<string>
        options={[
          { value: 'all', label: t('incidents.filter.all') },
          ...FILTER_STAGES.map((value) => ({ value, label: t(`incidents.stages.${value}`) })),
        ]}
        value={filter.stage ?? 'all'}
        onChange={(value) => setFilter({ ...filter, stage: findStage(value) })}
      />
      <ReadOnlyPlanBanner />
    </>
  );
  const empty =
    filter.stage || criterionCount > 0 ? (
      <MessageState
        icon={ListFilter}
        title={t('incidents.filter.emptyTitle')}
        message={t('incidents.filter.emptyMessage')}
        secondaryAction={{ label: t('common.seeAll'), onPress: () => setFilter({}) }}
      />
    ) : (
      <MessageState icon={Bandage} title={t('incidents.emptyTitle')} message={t('incidents.emptyMessage')} />
    );
  const summaryAction = { label: t('incidents.summary.link'), onPress: () => router.push('/incidents/summary') };
  return (
    <Screen
      header={header}
      footer={
        !isReadOnlyPlan && (
          <Button icon={Plus} label={t('incidents.new')} onPress={() => router.push('/incidents/new')} />
        )
      }
    >
      <QueryContent query={unsentDrafts.length > 0 ? { ...query, data: query.data ?? [] } : query}>
        {(items) => (
          <ListBody<IncidentSummary | IncidentDraft>
            sections={[
              { title: t('outbox.savedOnPhone'), items: unsentDrafts },
              { title: t('incidents.newestFirst'), action: summaryAction, items },
            ]}
            getKey={(item) => item.id}
            renderItem={(item) =>
              'stage' in item ? <IncidentRow incident={item} /> : <IncidentDraftRow draft={item} />
            }
            empty={empty}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
      {isSheetOpen && (
        <IncidentFilterSheet filter={filter} onChange={setFilter} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
