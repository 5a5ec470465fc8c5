import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/states/message-state';

export function NoChildrenState({ classId }: { classId?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState
      icon={Plus}
      title={t('children.emptyTitle')}
      message={t('children.emptyMessage')}
      action={{
        label: t('children.add'),
        onPress: () => router.push({ pathname: '/children/new', params: { classId } }),
      }}
    />
  );
}
