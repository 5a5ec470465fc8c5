import { openURL } from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '@/lib/text';
import { showToast } from '@/store/toast';

import { IconButton } from './icon-button';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation();
  function startCall(): void {
    openURL(`tel:${phone}`).catch(() => showToast(t('common.cannotCall', { phone: formatPhoneNumber(phone) })));
  }
  return (
    <IconButton variant="tonal" tone="success" icon={Phone} label={t('common.call', { name })} onPress={startCall} />
  );
}
