import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/tag';

/** Marks a clock-in without a clock-out, which today only means that the person is still at work. */
export function UnpairedTag({ isToday }: { isToday: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isToday) return <Tag tone="success" icon={Clock} label={t('payroll.stillClockedIn')} />;
  return <Tag tone="warning" icon={TriangleAlert} label={t('payroll.noClockOut')} />;
}
