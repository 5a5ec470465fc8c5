import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { MessageState } from '@/components/states/message-state';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody>
        <MessageState
          icon={Search}
          title={t('errors.notFoundTitle')}
          message={t('errors.notFoundMessage')}
          action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
        />
      </ScrollBody>
    </Screen>
  );
}
