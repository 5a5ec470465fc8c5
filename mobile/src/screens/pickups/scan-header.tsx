import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { Header } from '@/components/screen/header';

export function CloseButton({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={X} label={t('common.close')} onPress={onClose} />;
}

export function ScanHeader({ subtitle, onClose }: { subtitle?: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return <Header title={t('pickups.title')} subtitle={subtitle} backButton={<CloseButton onClose={onClose} />} />;
}
