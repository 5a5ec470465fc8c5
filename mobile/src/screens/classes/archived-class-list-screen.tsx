import { router } from 'expo-router';
import FolderClock from 'lucide-react-native/icons/folder-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { useArchivedClasses } from '@/hooks/use-classes';

import { AGE_BAND_APPEARANCES } from './age-bands';

export function ArchivedClassListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useArchivedClasses();
  const years = [...new Set(query.data?.map(({ year }) => year))];
  return (
    <Screen header={<Header title={t('classes.archivedTitle')} />}>
      <QueryContent query={query}>
        {(classes) => (
          <ListBody
            sections={years.map((year) => ({
              title: String(year),
              items: classes.filter((schoolClass) => schoolClass.year === year),
            }))}
            getKey={({ id }) => id}
            renderItem={({ id, name, ageBand }) => (
              <Row
                {...AGE_BAND_APPEARANCES[ageBand]}
                title={name}
                subtitle={t(`classes.ageBands.${ageBand}`)}
                onPress={() => router.push(`/archived-classes/${id}`)}
              />
            )}
            empty={
              <MessageState
                icon={FolderClock}
                title={t('classes.archiveEmptyTitle')}
                message={t('classes.archiveEmptyMessage')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
