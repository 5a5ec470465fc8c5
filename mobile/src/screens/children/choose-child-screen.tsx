import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { QueryContent } from '@/components/states/query-content';
import { useAccount } from '@/hooks/use-account';
import { useChildren } from '@/hooks/use-children';

import { ChildList } from './child-list';
import { NoChildrenState } from './no-children-state';

/** The first step of a task about one child. The user's own class comes first. */
export function ChooseChildScreen({
  title,
  onSelect,
}: {
  title: string;
  onSelect: (child: ChildSummary) => void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useChildren();
  const ownClassId = useAccount().data?.classId;
  const getRank = (child: ChildSummary): number => (child.classId === ownClassId ? 0 : 1);
  return (
    <Screen header={<Header title={title} subtitle={t('children.choose')} />}>
      <QueryContent query={query}>
        {(items) => (
          <ChildList
            items={[...items].sort((first, second) => getRank(first) - getRank(second))}
            empty={<NoChildrenState />}
            onSelect={onSelect}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
