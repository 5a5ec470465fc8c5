import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffHome } from '@/api/types';
import { RowCard } from '@/components/card';
import { Row, type RowProps } from '@/components/row';

import { CLOCK_EVENT_APPEARANCES } from '../payroll/clock-event-appearances';
import { describeScheduleDay } from '../schedule/shift-text';
import { useStaffing } from './use-staffing';

/** The Home card with the user's clock status and today's shift. */
export function WorkdayCard({ home }: { home: StaffHome }): ReactNode {
  const { t } = useTranslation();
  const staffing = useStaffing(home);
  if (!staffing) return null;
  const { lastClockEvent: event, workday } = staffing;
  const status: RowProps = event
    ? {
        ...CLOCK_EVENT_APPEARANCES[event.eventType],
        title: t(`payroll.events.${event.eventType}`, { time: event.time }),
      }
    : { icon: Clock, tone: 'neutral', title: t('ratios.notClockedIn') };
  return (
    <RowCard>
      <Row
        {...status}
        subtitle={t('schedule.today', { shift: describeScheduleDay(t, workday) })}
        onPress={() => router.push('/schedule')}
      />
    </RowCard>
  );
}
