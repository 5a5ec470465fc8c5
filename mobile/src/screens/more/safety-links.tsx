import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';

export function SafetyLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('emergency.safety')} />
      <RowCard>
        <Row
          icon={HeartPulse}
          tone="error"
          title={t('emergency.list')}
          onPress={() => router.push('/emergency-list')}
        />
        <Row icon={DoorOpen} tone="accent" title={t('pickups.log')} onPress={() => router.push('/pickups')} />
      </RowCard>
    </>
  );
}
