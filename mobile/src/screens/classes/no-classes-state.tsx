import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/states/message-state';
import { useIsPrincipal } from '@/hooks/use-account';

export function NoClassesState(): ReactNode {
  const { t } = useTranslation();
  const isPrincipal = useIsPrincipal();
  return (
    <MessageState
      icon={Plus}
      title={t('classes.emptyTitle')}
      message={t(isPrincipal ? 'classes.emptyMessage' : 'classes.emptyMessageForTeacher')}
      action={isPrincipal ? { label: t('classes.add'), onPress: () => router.push('/classes/new') } : undefined}
    />
  );
}
