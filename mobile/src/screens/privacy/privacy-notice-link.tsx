import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';

export function PrivacyNoticeLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      icon={ShieldCheck}
      label={t('privacyNotice.title')}
      onPress={() => router.push('/privacy-notice')}
    />
  );
}
