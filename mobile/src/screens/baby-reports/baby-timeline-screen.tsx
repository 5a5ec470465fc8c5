import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BabyEntry, ChildSummary } from '@/api/types';
import { Button } from '@/components/button';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent, QueryScreen } from '@/components/states/query-content';
import { useAccount } from '@/hooks/use-account';
import { createBabyEntryWriter, selectTimeline, useBabyDay } from '@/hooks/use-baby-reports';
import { useChild } from '@/hooks/use-children';
import { useMarkRecordRead } from '@/hooks/use-notifications';
import { refetchActiveQueries } from '@/hooks/use-screen-query';
import { getSchoolTime } from '@/lib/clock';
import { formatFullName } from '@/lib/names';
import { joinDetails } from '@/lib/text';
import { showErrorToast } from '@/store/toast';

import { DiscardDraftButton } from '../reports/discard-draft-button';
import { AddonOffBanner, DayButton, SubmitReportsButton, useSelectedDay } from './day-controls';
import { EntryRow } from './entry-row';
import { type EntrySelection, EntrySheet } from './entry-sheet';
import { isOpenSleep } from './report-text';
import { TimelineHeader } from './timeline-header';

function TimelineEditor({ child, initialDate }: { child: ChildSummary; initialDate?: string }): ReactNode {
  const { t } = useTranslation();
  const day = useSelectedDay(initialDate);
  const dayQuery = useBabyDay(day.date);
  const isEditable = useAccount().data?.babyAddon ?? false;
  const [selection, setSelection] = useState<EntrySelection>();
  const timeline = dayQuery.data && selectTimeline(dayQuery.data, child);
  const writer = createBabyEntryWriter(child, day.date);
  const childName = formatFullName(child);
  useMarkRecordRead(timeline?.report);

  /** Asks for the time if the sleep cannot have ended now. */
  function endSleep(entry: BabyEntry): void {
    const endTime = getSchoolTime();
    if (day.date !== day.today || endTime < entry.time) setSelection({ type: entry.type, entry });
    else writer.replaceEntry({ ...entry, value: { ...entry.value, endTime } }).catch(showErrorToast);
  }

  function renderEntry(entry: BabyEntry): ReactNode {
    if (!isEditable) return <EntryRow entry={entry} />;
    return (
      <EntryRow
        entry={entry}
        currentTime={day.currentTime}
        isPending={timeline?.pendingIds.includes(entry.id)}
        accessory={
          isOpenSleep(entry) && (
            <Button variant="tonal" label={t('babyReports.wokeUp')} onPress={() => endSleep(entry)} />
          )
        }
        onPress={() => setSelection({ type: entry.type, entry })}
      />
    );
  }

  // A queued entry would create the report again.
  const discardButton = timeline?.pendingIds.length === 0 && timeline.report?.allowedActions.includes('discard') && (
    <DiscardDraftButton report={{ reportType: 'baby-reports', reportId: timeline.report.id }} />
  );
  const subtitle = joinDetails(day.label, timeline && t(`reports.statuses.${timeline.status}`));
  return (
    <Screen
      header={<Header title={childName} subtitle={subtitle} action={<DayButton day={day} />} />}
      footer={
        timeline?.canSubmit && <SubmitReportsButton date={day.date} childIds={[child.id]} label={t('reports.submit')} />
      }
    >
      <QueryContent query={{ ...dayQuery, data: timeline }} skeleton="dashboard">
        {(loadedTimeline) => (
          <ListBody
            sections={[{ title: t('babyReports.timeline'), items: loadedTimeline.entries }]}
            getKey={(entry) => entry.id}
            renderItem={renderEntry}
            header={
              isEditable ? (
                <TimelineHeader child={child} timeline={loadedTimeline} onAdd={(type) => setSelection({ type })} />
              ) : (
                <AddonOffBanner />
              )
            }
            empty={
              <MessageState
                icon={Clock}
                title={t('babyReports.noEntries')}
                message={t('babyReports.noEntriesMessage')}
              />
            }
            footer={discardButton}
            onRefresh={refetchActiveQueries}
          />
        )}
      </QueryContent>
      {selection && (
        <EntrySheet {...selection} childName={childName} writer={writer} onClose={() => setSelection(undefined)} />
      )}
    </Screen>
  );
}

export function ChildTimeline({ childId, initialDate }: { childId: string; initialDate?: string }): ReactNode {
  const childQuery = useChild(childId);
  return (
    <QueryScreen query={childQuery} skeleton="dashboard">
      {(child) => <TimelineEditor child={child} initialDate={initialDate} />}
    </QueryScreen>
  );
}

export function BabyTimelineScreen(): ReactNode {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  return <ChildTimeline childId={childId} />;
}
