import { openSettings } from 'expo-linking';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/store/toast';

import { Banner } from '../banner';

interface PermissionBannerProps {
  icon: LucideIcon;
  title: string;
  /** Why the permission is needed, and what the user can do without it. */
  message: string;
  /** False once the system no longer shows its prompt. */
  canAskAgain: boolean;
}

export function PermissionBanner({ canAskAgain, ...bannerProps }: PermissionBannerProps): ReactNode {
  const { t } = useTranslation();
  const action = canAskAgain
    ? undefined
    : { label: t('common.openSettings'), onPress: () => void openSettings().catch(showErrorToast) };
  return <Banner tone="warning" {...bannerProps} action={action} />;
}
