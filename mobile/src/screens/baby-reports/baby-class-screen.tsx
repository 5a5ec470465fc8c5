import { router } from 'expo-router';
import Milk from 'lucide-react-native/icons/milk';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { Chips } from '@/components/chips';
import type { Option } from '@/components/option';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { useAccount } from '@/hooks/use-account';
import { selectTimeline, useBabyDay } from '@/hooks/use-baby-reports';
import { useChildren } from '@/hooks/use-children';
import { combineQueries } from '@/hooks/use-screen-query';
import { joinDetails } from '@/lib/text';

import { BabyRow } from './baby-row';
import { AddonOffBanner, DayButton, SubmitReportsButton, useSelectedDay } from './day-controls';

function listClassOptions(babies: ChildSummary[]): Option<string>[] {
  const namesById = new Map(babies.map(({ classId, className }) => [classId, className]));
  return Array.from(namesById, ([value, label]) => ({ value, label })).sort((first, second) =>
    first.label.localeCompare(second.label),
  );
}

export function BabyClassScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  const day = useSelectedDay();
  const childrenQuery = useChildren();
  const dayQuery = useBabyDay(day.date);
  const query = combineQueries(childrenQuery, dayQuery);
  const [selectedClassId, setSelectedClassId] = useState(account?.classId);

  const allBabies = childrenQuery.data?.filter((child) => child.isInBabyClass) ?? [];
  const classOptions = listClassOptions(allBabies);
  const shownClass = classOptions.find(({ value }) => value === selectedClassId) ?? classOptions[0];
  const babies = allBabies.filter(({ classId }) => classId === shownClass?.value);
  const readyIds = babies
    .filter((child) => dayQuery.data && selectTimeline(dayQuery.data, child).canSubmit)
    .map(({ id }) => id);

  function openTimeline(childId: string): void {
    const date = day.date === day.today ? undefined : day.date;
    router.push({ pathname: '/children/[childId]/baby-report', params: { childId, date } });
  }

  const header = (
    <>
      <Header
        title={t('babyReports.title')}
        subtitle={joinDetails(shownClass?.label, day.label)}
        action={<DayButton day={day} />}
      />
      {classOptions.length > 1 && (
        <Chips options={classOptions} value={shownClass?.value} onChange={setSelectedClassId} />
      )}
    </>
  );
  const submitLabel = t('babyReports.submitCount', { count: readyIds.length });
  return (
    <Screen
      header={header}
      footer={readyIds.length > 0 && <SubmitReportsButton date={day.date} childIds={readyIds} label={submitLabel} />}
    >
      <QueryContent query={query}>
        {([, babyDay]) => (
          <ListBody
            sections={[{ title: t('babyReports.lastEntries'), items: babies }]}
            getKey={(child) => child.id}
            renderItem={(child) => (
              <BabyRow child={child} timeline={selectTimeline(babyDay, child)} onPress={() => openTimeline(child.id)} />
            )}
            header={!account?.babyAddon && <AddonOffBanner />}
            empty={
              <MessageState
                icon={Milk}
                title={t('babyReports.noBabiesTitle')}
                message={t('babyReports.noBabiesMessage')}
                action={{ label: t('babyReports.seeClasses'), onPress: () => router.dismissTo('/children') }}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
