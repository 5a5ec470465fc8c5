import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttendanceDay } from '@/api/types';
import { Divider } from '@/components/card';
import type { IconAppearance } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormatters } from '@/hooks/use-language';
import { getReferenceDate, getWeekday, WEEKDAYS } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { colors, radii, sizes, spacing, tones } from '@/theme';

import { describePickup } from '../pickups/pickup-text';
import { ATTENDANCE_APPEARANCES, describeAttendance } from './attendance-status';

const UNMARKED_APPEARANCE: IconAppearance = { icon: CalendarDays, tone: 'neutral' };

function getAppearance({ status }: AttendanceDay): IconAppearance {
  return status ? ATTENDANCE_APPEARANCES[status] : UNMARKED_APPEARANCE;
}

/** A day on which the child is not expected has no background. */
function DayTile({ day, isSelected }: { day: AttendanceDay; isSelected: boolean }): ReactNode {
  const { icon: Icon, tone } = getAppearance(day);
  const hasBackground = day.status !== null || (day.isEnrolled && !day.closedDay);
  return (
    <View
      style={[styles.tile, hasBackground && { backgroundColor: tones[tone].container }, isSelected && styles.selected]}
    >
      <Text variant={day.status ? 'label' : 'caption'} color={tone} maxFontSizeMultiplier={1.3}>
        {Number(day.date.slice(-2))}
      </Text>
      {day.status && <Icon size={12} strokeWidth={2.6} color={tones[tone].foreground} />}
    </View>
  );
}

/** The days of one month from Monday to Sunday, and the details of the selected day. */
interface MonthCalendarProps {
  days: AttendanceDay[];
  today: string;
  initialDate: string;
}

export function MonthCalendar({ days, today, initialDate }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [firstDay] = days;
  if (!firstDay) return null;
  const selectedDay = days.find((day) => day.date === selectedDate) ?? firstDay;

  function describeDay(day: AttendanceDay): string {
    if (day.status ?? day.pickup) {
      return joinDetails(
        day.status && describeAttendance(t, day),
        day.note,
        day.pickup && describePickup(t, day.pickup),
      );
    }
    if (day.closedDay) return joinDetails(t('attendance.closed'), day.closedDay.name);
    if (!day.isEnrolled) return t('attendance.notEnrolled');
    return t(day.date > today ? 'attendance.schoolDay' : 'attendance.notMarked');
  }

  return (
    <View>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="tag"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.cell}
          >
            {formatDate(getReferenceDate(weekday), 'shortWeekday')}
          </Text>
        ))}
        {WEEKDAYS.slice(0, getWeekday(firstDay.date) - 1).map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {days.map((day) => (
          <Touchable
            key={day.date}
            aria-label={`${formatDate(day.date, 'weekday')}: ${describeDay(day)}`}
            style={styles.cell}
            onPress={() => setSelectedDate(day.date)}
          >
            <DayTile day={day} isSelected={day === selectedDay} />
          </Touchable>
        ))}
      </View>
      <Divider />
      <Row
        {...getAppearance(selectedDay)}
        title={formatDate(selectedDay.date, 'weekday')}
        subtitle={describeDay(selectedDay)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.gap, paddingBottom: spacing.small },
  cell: { width: '14.28%', padding: 2 },
  tile: { minHeight: sizes.touchTarget - 4, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  selected: { borderWidth: 2, borderColor: colors.primary },
});
