import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassSummary } from '@/api/types';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { TabHeader } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { QueryContent } from '@/components/states/query-content';
import { useIsPrincipal } from '@/hooks/use-account';
import { useChildren } from '@/hooks/use-children';
import { useClasses } from '@/hooks/use-classes';
import { combineQueries } from '@/hooks/use-screen-query';

import { ClassRow } from '../classes/class-row';
import { NoClassesState } from '../classes/no-classes-state';
import { ArchivedClassesRow } from '../classes/school-year-rows';
import { UnsentInvitesBanner } from '../invites/unsent-invites-banner';
import { RolloverDueBanner } from '../rollover/rollover-due-banner';
import { ChildList } from './child-list';
import { NoChildrenState } from './no-children-state';

function ClassList({ classes, onRefresh }: { classes: ClassSummary[]; onRefresh: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isPrincipal = useIsPrincipal();
  const principalPrompts = classes.some(({ childCount }) => childCount > 0) ? (
    <>
      <RolloverDueBanner classes={classes} />
      <UnsentInvitesBanner />
    </>
  ) : (
    <NoChildrenState />
  );
  const addClassAction = isPrincipal
    ? { label: t('classes.add'), onPress: () => router.push('/classes/new') }
    : undefined;
  const shortcuts = (
    <RowCard>
      <Row icon={Plus} title={t('children.add')} onPress={() => router.push('/children/new')} />
      <Row
        icon={Archive}
        tone="neutral"
        title={t('children.archivedTitle')}
        onPress={() => router.push('/children/archived')}
      />
      <ArchivedClassesRow />
    </RowCard>
  );
  return (
    <ListBody
      sections={[{ title: t('classes.title'), action: addClassAction, items: classes }]}
      getKey={(schoolClass) => schoolClass.id}
      renderItem={(schoolClass) => <ClassRow schoolClass={schoolClass} />}
      footer={classes.length > 0 && shortcuts}
      header={isPrincipal && principalPrompts}
      empty={!isPrincipal && <NoClassesState />}
      onRefresh={onRefresh}
    />
  );
}

export function ChildrenScreen(): ReactNode {
  const { t } = useTranslation();
  const query = combineQueries(useClasses(), useChildren());
  return (
    <Screen header={<TabHeader title={t('children.title')} />}>
      <QueryContent query={query}>
        {([classes, allChildren]) => (
          <ChildList
            items={allChildren}
            unfilteredBody={<ClassList classes={classes} onRefresh={query.refetch} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
