import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { useRolloverPreview, useRunRollover } from '@/hooks/use-rollover';
import { refetchActiveQueries } from '@/hooks/use-screen-query';
import { navigateBack } from '@/lib/navigation';

import { createImportAction } from '../class-lists/import-action';
import { RolloverEditor } from './rollover-editor';
import { RolloverResult } from './rollover-result';

export function RolloverScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useRolloverPreview();
  const runRollover = useRunRollover();
  if (query.data?.plan && !runRollover.isSuccess) {
    return <RolloverEditor plan={query.data.plan} runRollover={runRollover} onRefresh={query.refetch} />;
  }

  const rollover = runRollover.data ?? query.data?.lastRollover;
  return (
    <Screen
      header={<Header title={t('rollover.title')} />}
      footer={rollover && <Button label={t('common.done')} onPress={navigateBack} />}
    >
      <QueryContent query={query} skeleton="dashboard">
        {() => (
          <ScrollBody onRefresh={refetchActiveQueries}>
            {rollover ? (
              <RolloverResult rollover={rollover} />
            ) : (
              <MessageState
                icon={CalendarSync}
                title={t('children.emptyTitle')}
                message={t('rollover.emptyMessage')}
                action={createImportAction(t)}
              />
            )}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
