import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClosedDay, ScheduleDay } from '@/api/types';
import { RowCard } from '@/components/card';
import { LeadFigure } from '@/components/lead-figure';
import { Row } from '@/components/row';
import { ScrollBody } from '@/components/screen/scroll-body';
import { Tag } from '@/components/tag';
import { useFormatters } from '@/hooks/use-language';
import { joinDetails } from '@/lib/text';

import { getDayOffAppearance, getShiftTone } from './schedule-cell';
import type { ScheduleViewProps } from './schedule-grid';
import { describeScheduleDay } from './shift-text';

function DayRow({ day, closedDay, isToday }: { day: ScheduleDay; closedDay?: ClosedDay; isToday: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isClosed = closedDay !== undefined;
  const appearance = day.shift ? { icon: Clock, tone: getShiftTone(day.shift) } : getDayOffAppearance(day, isClosed);
  return (
    <Row
      icon={Minus}
      tone="neutral"
      {...appearance}
      title={describeScheduleDay(t, day, isClosed)}
      subtitle={joinDetails(formatDate(day.date, 'weekday'), closedDay?.name)}
      trailing={isToday && <Tag tone="primary" label={t('common.today')} />}
    />
  );
}

/** A teacher's view, for whom `schedule` has one item. */
export function OwnWeek({ schedule, today, onRefresh }: ScheduleViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const { days = [], totalHours = 0 } = schedule.items[0] ?? {};
  return (
    <ScrollBody onRefresh={onRefresh}>
      <LeadFigure
        label={t('schedule.yourWeek')}
        figure={formatHours(totalHours)}
        caption={t('schedule.shiftCount', { count: days.filter((day) => day.shift).length })}
      />
      <RowCard>
        {days.map((day) => (
          <DayRow
            key={day.date}
            day={day}
            closedDay={schedule.closedDays.find(({ date }) => date === day.date)}
            isToday={day.date === today}
          />
        ))}
      </RowCard>
    </ScrollBody>
  );
}
