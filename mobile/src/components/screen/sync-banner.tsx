import { router, useRoute } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutboxCounts } from '@/hooks/use-outbox';
import { useIsOnline } from '@/store/connection';

import { Banner } from '../banner';

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pendingCount, rejectedCount } = useOutboxCounts();
  const isUnsentScreen = useRoute().name === 'unsent';

  if (!isOnline) {
    const message = pendingCount > 0 ? t('outbox.offlineWithPending', { count: pendingCount }) : t('outbox.offline');
    return <Banner tone="warning" icon={CloudOff} message={message} />;
  }
  if (rejectedCount === 0 || isUnsentScreen) return null;
  return (
    <Banner
      tone="error"
      icon={CloudAlert}
      message={t('outbox.rejectedCount', { count: rejectedCount })}
      action={{ label: t('outbox.review'), onPress: () => router.push('/unsent') }}
    />
  );
}
