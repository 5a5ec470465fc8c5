import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/stat-tile';

export function RedFlagTile({ redFlagCount }: { redFlagCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatTile
      icon={Flag}
      tone={redFlagCount > 0 ? 'error' : 'neutral'}
      value={redFlagCount}
      label={t('redFlags.title')}
      onPress={() => router.push('/red-flags')}
    />
  );
}
