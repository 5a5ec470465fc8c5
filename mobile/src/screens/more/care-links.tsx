import { router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Milk from 'lucide-react-native/icons/milk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';

export function CareLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('tabs.groups.care')} />
      <RowCard>
        <Row icon={Milk} tone="warning" title={t('babyReports.title')} onPress={() => router.push('/baby-reports')} />
        <Row icon={Bandage} tone="error" title={t('incidents.title')} onPress={() => router.push('/incidents')} />
        <Row
          icon={ChartColumn}
          tone="accent"
          title={t('incidents.summary.title')}
          onPress={() => router.push('/incidents/summary')}
        />
      </RowCard>
    </>
  );
}
