import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffHome } from '@/api/types';
import { RowCard } from '@/components/card';
import { SectionHeading } from '@/components/section-heading';

import { useStaffing } from '../staff/use-staffing';
import { BreachBanner } from './breach-banner';
import { RatioRow } from './ratio-row';

function openRatios(): void {
  router.push('/ratios');
}

export function HomeBreachBanner({ home }: { home: StaffHome }): ReactNode {
  const staffing = useStaffing(home);
  return staffing && <BreachBanner ratios={staffing.ratios} onPress={openRatios} />;
}

/** Lists the classes with their ratios while any child is at school, and renders `fallback` otherwise. */
export function HomeRatiosSection({ home, fallback }: { home: StaffHome; fallback: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const staffing = useStaffing(home);
  if (!staffing?.ratios.some((ratio) => ratio.childCount > 0)) return fallback;
  return (
    <>
      <SectionHeading title={t('ratios.classesNow')} action={{ label: t('ratios.title'), onPress: openRatios }} />
      <RowCard>
        {staffing.ratios.map((ratio) => (
          <RatioRow key={ratio.classId} ratio={ratio} onPress={() => router.push(`/classes/${ratio.classId}`)} />
        ))}
      </RowCard>
    </>
  );
}
