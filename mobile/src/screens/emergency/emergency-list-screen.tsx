import { router, useLocalSearchParams } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/chips';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { useClasses } from '@/hooks/use-classes';
import { useEmergencyProfiles, useExportEmergencyList } from '@/hooks/use-emergency';
import { combineQueries } from '@/hooks/use-screen-query';

import { NoClassesState } from '../classes/no-classes-state';
import { ExportButtons } from '../reports/export-actions';
import { EmergencyListRow } from './emergency-list-row';

/** Without a `classId`, it opens on the first class, which for a teacher is their own. */
export function EmergencyListScreen(): ReactNode {
  const { t } = useTranslation();
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  const query = combineQueries(useClasses(), useEmergencyProfiles());
  const printPdf = useExportEmergencyList('printPdf');
  const sharePdf = useExportEmergencyList('shareFile');
  const [classes, profiles] = query.data ?? [[], []];
  const schoolClass = classes.find(({ id }) => id === classId) ?? classes[0];
  const items = profiles.filter((profile) => profile.classId === schoolClass?.id);

  const header = (
    <>
      <Header title={t('emergency.list')} subtitle={schoolClass?.name} />
      {classes.length > 1 && (
        <Chips
          options={classes.map(({ id, name }) => ({ value: id, label: name }))}
          value={schoolClass?.id}
          onChange={(id) => router.setParams({ classId: id })}
        />
      )}
    </>
  );
  const footer = schoolClass && items.length > 0 && (
    <ExportButtons document={schoolClass} printPdf={printPdf} sharePdf={sharePdf} />
  );
  const empty = schoolClass ? (
    <MessageState icon={HeartPulse} title={t('children.emptyTitle')} message={t('emergency.emptyMessage')} />
  ) : (
    <NoClassesState />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={query}>
        {() => (
          <ListBody
            key={schoolClass?.id}
            sections={[{ items }]}
            getKey={(profile) => profile.id}
            renderItem={(profile) => <EmergencyListRow profile={profile} />}
            empty={empty}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
