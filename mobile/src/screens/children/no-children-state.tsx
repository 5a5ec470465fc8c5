import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/states/message-state';
import { useIsPrincipal } from '@/hooks/use-account';

import { createImportAction } from '../class-lists/import-action';

export function NoChildrenState({ classId }: { classId?: string }): ReactNode {
  const { t } = useTranslation();
  const isPrincipal = useIsPrincipal();
  const addAction = {
    label: t('children.add'),
    onPress: () => router.push({ pathname: '/children/new', params: { classId } }),
  };
  return (
    <MessageState
      icon={Plus}
      title={t('children.emptyTitle')}
      message={t(isPrincipal ? 'classLists.emptyMessage' : 'children.emptyMessage')}
      action={isPrincipal ? createImportAction(t) : addAction}
      secondaryAction={isPrincipal ? addAction : undefined}
    />
  );
}
