import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useUnsentInvites } from '@/hooks/use-invites';

/** For a principal only. It renders nothing unless an imported guardian has no invite yet. */
export function UnsentInvitesBanner(): ReactNode {
  const { t } = useTranslation();
  const count = useUnsentInvites().data?.length;
  if (!count) return null;
  return (
    <Banner
      tone="accent"
      icon={Mail}
      message={t('invites.unsentCount', { count })}
      action={{ label: t('invites.inviteParents'), onPress: () => router.push('/unsent-invites') }}
    />
  );
}
