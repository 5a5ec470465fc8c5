import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApprovalQueue, BatchResult } from '@/api/types';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { TabHeader } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { useApproveBabyReports } from '@/hooks/use-baby-reports';
import { useApprovalQueue } from '@/hooks/use-reports';
import { showErrorToast, showToast } from '@/store/toast';
import { spacing } from '@/theme';

import { SubmittedAssessmentRow, SubmittedBabyReportRow, SubmittedIncidentRow } from './approval-queue-rows';

type Group = keyof ApprovalQueue;
type QueueItem = ApprovalQueue[Group][number];

const GROUPS: Group[] = ['incidents', 'assessments', 'babyReports'];
const GROUP_TITLE_KEYS = {
  incidents: 'incidents.title',
  assessments: 'assessments.progressReports',
  babyReports: 'babyReports.title',
} as const;
const EMPTY_QUEUE: ApprovalQueue = { incidents: [], assessments: [], babyReports: [] };

function ApproveSelectedButton({ reportIds, onApproved }: { reportIds: string[]; onApproved: () => void }): ReactNode {
  const { t } = useTranslation();
  const approveReports = useApproveBabyReports();

  function handleApproved({ completedIds, skippedIds }: BatchResult): void {
    const counts = { count: completedIds.length, skippedCount: skippedIds.length };
    showToast(t(skippedIds.length > 0 ? 'reports.approvedWithSkippedToast' : 'reports.approvedCountToast', counts));
    onApproved();
  }

  return (
    <View style={styles.footer}>
      <Button
        icon={Check}
        label={t('reports.approveSelected', { count: reportIds.length })}
        isLoading={approveReports.isPending}
        onPress={() => approveReports.mutate(reportIds, { onSuccess: handleApproved, onError: showErrorToast })}
      />
    </View>
  );
}

export function ApprovalQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const queueQuery = useApprovalQueue();
  const [chosenFilter, setChosenFilter] = useState<Group | 'all'>('all');
  const [tickedIds, setTickedIds] = useState<string[]>([]);

  const queue = queueQuery.data ?? EMPTY_QUEUE;
  const filledGroups = GROUPS.filter((group) => queue[group].length > 0);
  const filter = filledGroups.find((group) => group === chosenFilter) ?? 'all';
  const selectGroups = (value: Group | 'all'): Group[] => (value === 'all' ? filledGroups : [value]);
  const filterOptions = (['all', ...filledGroups] as const).map((value) => ({
    value,
    label: `${t(`reports.queueFilters.${value}`)} ${selectGroups(value).reduce((sum, group) => sum + queue[group].length, 0)}`,
  }));

  const babyReportIds = queue.babyReports.map(({ id }) => id);
  const selectedIds = babyReportIds.filter((id) => tickedIds.includes(id));
  const selectionAction =
    selectedIds.length < babyReportIds.length
      ? { label: t('reports.selectAll'), onPress: () => setTickedIds(babyReportIds) }
      : { label: t('reports.selectNone'), onPress: () => setTickedIds([]) };

  function renderItem(item: QueueItem): ReactNode {
    if ('severity' in item) return <SubmittedIncidentRow incident={item} />;
    if ('templateName' in item) return <SubmittedAssessmentRow assessment={item} />;
    const isSelected = selectedIds.includes(item.id);
    const toggledIds = isSelected ? selectedIds.filter((id) => id !== item.id) : [...selectedIds, item.id];
    return <SubmittedBabyReportRow report={item} isSelected={isSelected} onToggle={() => setTickedIds(toggledIds)} />;
  }

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('tabs.approve')} />
          {filledGroups.length > 1 && <Chips options={filterOptions} value={filter} onChange={setChosenFilter} />}
        </>
      }
      footer={
        selectedIds.length > 0 && <ApproveSelectedButton reportIds={selectedIds} onApproved={() => setTickedIds([])} />
      }
    >
      <QueryContent query={queueQuery}>
        {() => (
          <ListBody<QueueItem>
            key={filter}
            sections={selectGroups(filter).map((group) => ({
              title: t(GROUP_TITLE_KEYS[group]),
              action: group === 'babyReports' ? selectionAction : undefined,
              items: queue[group],
            }))}
            getKey={(item) => item.id}
            renderItem={renderItem}
            empty={
              <MessageState
                icon={Check}
                tone="success"
                title={t('reports.queueEmptyTitle')}
                message={t('reports.queueEmptyMessage')}
              />
            }
            onRefresh={queueQuery.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

// The margin clears the tab bar's raised button.
const styles = StyleSheet.create({ footer: { marginBottom: spacing.gap } });
