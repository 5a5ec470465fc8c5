import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { useChildren } from '@/hooks/use-children';

import { ChildList } from './child-list';

export function ArchivedChildrenScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useChildren('archived');
  const empty = (
    <MessageState icon={Archive} title={t('children.archiveEmptyTitle')} message={t('children.archiveEmptyMessage')} />
  );
  return (
    <Screen header={<Header title={t('children.archivedTitle')} />}>
      <QueryContent query={query}>
        {(items) => <ChildList items={items} empty={empty} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
