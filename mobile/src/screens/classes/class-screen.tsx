import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassSummary } from '@/api/types';
import { Button } from '@/components/button';
import { MenuButton } from '@/components/menu-button';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryScreen } from '@/components/states/query-content';
import { useIsPrincipal } from '@/hooks/use-account';
import { useChildren } from '@/hooks/use-children';
import { useArchiveClass, useClass } from '@/hooks/use-classes';
import { combineQueries } from '@/hooks/use-screen-query';
import { navigateBack } from '@/lib/navigation';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { ChildList } from '../children/child-list';
import { describeClass } from './class-options';

function ClassMenu({ schoolClass: { id, name } }: { schoolClass: ClassSummary }): ReactNode {
  const { t } = useTranslation();
  const isPrincipal = useIsPrincipal();
  const archiveClass = useArchiveClass();

  function confirmRemoval(): void {
    requestConfirmation({
      title: t('classes.removeTitle', { name }),
      message: t('classes.removeMessage'),
      confirmLabel: t('classes.remove'),
      isDestructive: true,
      onConfirm: () => archiveClass.mutate(id, { onSuccess: navigateBack, onError: showErrorToast }),
    });
  }

  return (
    <MenuButton
      title={name}
      items={[
        {
          title: t('register.title'),
          icon: CalendarCheck,
          tone: 'success',
          onPress: () => router.push(`/classes/${id}/register`),
        },
        {
          title: t('assessments.title'),
          icon: ClipboardList,
          onPress: () => router.push(`/classes/${id}/assessments`),
        },
        {
          title: t('emergency.list'),
          icon: HeartPulse,
          tone: 'error',
          onPress: () => router.push(`/emergency-list?classId=${id}`),
        },
        isPrincipal && {
          title: t('classes.edit'),
          icon: Pencil,
          tone: 'neutral',
          onPress: () => router.push(`/classes/${id}/edit`),
        },
        isPrincipal && { title: t('classes.remove'), icon: Trash, tone: 'error', onPress: confirmRemoval },
      ]}
    />
  );
}

export function ClassScreen(): ReactNode {
  const { t } = useTranslation();
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const query = combineQueries(useClass(classId), useChildren());
  return (
    <QueryScreen query={query}>
      {([schoolClass, allChildren]) => (
        <Screen
          header={
            <Header
              title={schoolClass.name}
              subtitle={describeClass(t, schoolClass)}
              action={<ClassMenu schoolClass={schoolClass} />}
            />
          }
          footer={
            <Button
              icon={Plus}
              label={t('children.add')}
              onPress={() => router.push({ pathname: '/children/new', params: { classId } })}
            />
          }
        >
          <ChildList
            items={allChildren.filter((child) => child.classId === classId)}
            showsClassName={false}
            empty={
              <MessageState
                icon={Plus}
                title={t('children.emptyTitle')}
                message={t('classes.noChildrenMessage', { name: schoolClass.name })}
              />
            }
            onRefresh={query.refetch}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
