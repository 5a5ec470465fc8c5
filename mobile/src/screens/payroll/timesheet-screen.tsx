import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimesheetDay } from '@/api/types';
import { Button } from '@/components/button';
import { LeadFigure } from '@/components/lead-figure';
import { Row } from '@/components/row';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { useTimesheet } from '@/hooks/use-payroll';
import { useCanManageStaff } from '@/hooks/use-staff';
import { getSchoolDate } from '@/lib/clock';

import { ClockEventSheet } from './correction-sheets';
import { DaySheet } from './day-sheet';
import { PayPeriodHeader, usePayPeriod } from './pay-period';
import { UnpairedTag } from './unpaired-tag';

/** Returns, for example, `07:30–12:00, 13:00`. */
function formatEventTimes({ events }: TimesheetDay): string {
  return events
    .flatMap(({ eventType }, index) => (eventType === 'in' ? [events.slice(index, index + 2)] : []))
    .map((pair) => pair.map((event) => event.time).join('–'))
    .join(', ');
}

function TimesheetRow({
  day,
  isToday,
  onPress,
}: {
  day: TimesheetDay;
  isToday: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHours } = useFormatters();
  const correctedTag = day.corrections.length > 0 && (
    <Tag tone="neutral" icon={PencilLine} label={t('payroll.corrected')} />
  );
  return (
    <Row
      title={formatDate(day.date, 'weekday')}
      subtitle={formatEventTimes(day)}
      trailing={<Text variant="control">{formatHours(day.hours)}</Text>}
      onPress={onPress}
    >
      {day.unpairedTime ? <UnpairedTag isToday={isToday} /> : correctedTag}
    </Row>
  );
}

export function TimesheetScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const { userId, date: initialDate } = useLocalSearchParams<{ userId: string; date?: string }>();
  const canManageStaff = useCanManageStaff();
  const today = getSchoolDate(useCurrentTime());
  const query = useTimesheet(userId, usePayPeriod());
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [isAdding, setIsAdding] = useState(false);
  const selectedDay = query.data?.days.find((day) => day.date === selectedDate);
  return (
    <Screen
      header={<PayPeriodHeader title={t('payroll.hoursWorked')} subtitle={query.data?.name} />}
      footer={
        canManageStaff && (
          <Button variant="secondary" icon={Plus} label={t('payroll.addTime')} onPress={() => setIsAdding(true)} />
        )
      }
    >
      <QueryContent query={query}>
        {({ days, totalHours, dayCount }) => (
          <ListBody
            sections={[{ items: days }]}
            getKey={(day) => day.date}
            renderItem={(day) => (
              <TimesheetRow day={day} isToday={day.date === today} onPress={() => setSelectedDate(day.date)} />
            )}
            header={
              <>
                <ReadOnlyPlanBanner />
                {days.length > 0 && (
                  <LeadFigure
                    label={t('payroll.total')}
                    figure={formatHours(totalHours)}
                    caption={t('attendance.dayCount', { count: dayCount })}
                  />
                )}
              </>
            }
            empty={<MessageState icon={Clock} title={t('payroll.emptyTitle')} message={t('payroll.emptyMessage')} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {selectedDay && <DaySheet userId={userId} day={selectedDay} onClose={() => setSelectedDate(undefined)} />}
      {isAdding && <ClockEventSheet userId={userId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
