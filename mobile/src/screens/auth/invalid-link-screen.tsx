import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { MessageState } from '@/components/states/message-state';
import { resetNavigation } from '@/lib/navigation';

export function InvalidLinkScreen({ linkType }: { linkType: 'invite' | 'reset' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody>
        <MessageState
          icon={Unlink}
          tone="warning"
          title={t(`auth.${linkType}InvalidTitle`)}
          message={t(`auth.${linkType}InvalidMessage`)}
          action={{ label: t('auth.signIn'), onPress: resetNavigation }}
        />
      </ScrollBody>
    </Screen>
  );
}
