import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Scale from 'lucide-react-native/icons/scale';
import Tablet from 'lucide-react-native/icons/tablet';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { useAccount, useIsPrincipal } from '@/hooks/use-account';

/** The staff features' group of rows on More. */
export function TeamMenuSection(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  const isPrincipal = useIsPrincipal();
  if (!account) return null;
  return (
    <>
      <SectionHeading title={t('staff.team')} />
      <RowCard>
        <Row icon={Scale} tone="error" title={t('ratios.title')} onPress={() => router.push('/ratios')} />
        <Row icon={CalendarRange} title={t('schedule.title')} onPress={() => router.push('/schedule')} />
        <Row icon={TreePalm} tone="warning" title={t('leave.title')} onPress={() => router.push('/leave')} />
        {isPrincipal && (
          <Row icon={Wallet} tone="success" title={t('payroll.title')} onPress={() => router.push('/payroll')} />
        )}
        {isPrincipal && (
          <Row icon={Tablet} tone="accent" title={t('kiosk.title')} onPress={() => router.push('/kiosks')} />
        )}
        <Row
          icon={Briefcase}
          tone="neutral"
          title={t('staff.myProfile')}
          subtitle={t('staff.myProfileHint')}
          onPress={() => router.push(`/profile/${account.id}`)}
        />
      </RowCard>
    </>
  );
}
