import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { useRedFlags } from '@/hooks/use-red-flags';

import { RedFlagRow } from './red-flag-row';
import { RED_FLAG_STATUSES } from './red-flag-statuses';

const STATUS_FILTERS = ['unresolved', ...RED_FLAG_STATUSES] as const;

export function RedFlagListScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUS_FILTERS)[number]>('unresolved');
  const query = useRedFlags({ status });
  const header = (
    <>
      <Header title={t('redFlags.title')} />
      <Chips
        options={STATUS_FILTERS.map((value) => ({ value, label: t(`redFlags.statuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <Screen
      header={header}
      footer={<Button icon={Plus} label={t('redFlags.new')} onPress={() => router.push('/red-flags/new')} />}
    >
      <QueryContent query={query}>
        {(items) => (
          <ListBody
            sections={[{ items }]}
            getKey={(redFlag) => redFlag.id}
            renderItem={(redFlag) => <RedFlagRow redFlag={redFlag} showsChild />}
            empty={<MessageState icon={Flag} title={t('redFlags.emptyTitle')} message={t('redFlags.emptyMessage')} />}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
