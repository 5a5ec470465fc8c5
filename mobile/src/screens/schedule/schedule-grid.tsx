import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schedule, ScheduleDay, ScheduleItem } from '@/api/types';
import { Banner } from '@/components/banner';
import { ListBody } from '@/components/screen/list-body';
import { useIsNarrowLayout, useIsTablet } from '@/components/screen/window-size';
import { Text } from '@/components/text';
import { useFormatters } from '@/hooks/use-language';
import { useCanManageStaff } from '@/hooks/use-staff';
import { spacing } from '@/theme';

import { ScheduleCell } from './schedule-cell';
import { ShiftSheet } from './shift-sheet';
import { describeScheduleDay } from './shift-text';

const NAME_COLUMN_WIDTH = 190;
const MAX_REGULAR_COLUMN_COUNT = 5;

export interface ScheduleViewProps {
  schedule: Schedule;
  today: string;
  onRefresh: () => Promise<unknown>;
}

/** Whether the columns are too narrow for enlarged text. */
function useIsCompactGrid(columnCount: number): boolean {
  return !useIsTablet() && columnCount > MAX_REGULAR_COLUMN_COUNT;
}

function DayHeadings({ dates, today }: { dates: string[]; today: string }): ReactNode {
  const { formatDate } = useFormatters();
  const isTablet = useIsTablet();
  const isCompact = useIsCompactGrid(dates.length);
  const separator = useIsNarrowLayout() || isCompact ? '\n' : ' ';

  return (
    <View style={[styles.cells, styles.headings, isTablet && styles.tabletHeadings]}>
      {dates.map((date) => (
        <View key={date} style={styles.fill}>
          <Text
            variant="label"
            color={date === today ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={isCompact ? 1 : 1.3}
            isCentered
          >
            {formatDate(date, 'weekdayAndDay').replace(' ', separator)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface ScheduleRowProps {
  item: ScheduleItem;
  closedDates: string[];
  onSelect?: (day: ScheduleDay) => void;
}

function ScheduleRow({ item, closedDates, onSelect }: ScheduleRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHours } = useFormatters();
  const isTablet = useIsTablet();
  const isCompact = useIsCompactGrid(item.days.length);

  return (
    <View style={[styles.row, isTablet && styles.tabletRow]}>
      <View style={isTablet ? styles.nameColumn : styles.nameLine}>
        <Text variant="rowTitle">{item.name}</Text>
        <Text variant="time" color="textSecondary">
          {formatHours(item.totalHours)}
        </Text>
      </View>
      <View style={[styles.cells, isTablet && styles.fill]}>
        {item.days.map((day) => {
          const isClosed = closedDates.includes(day.date);
          return (
            <ScheduleCell
              key={day.date}
              day={day}
              isClosed={isClosed}
              isCompact={isCompact}
              label={`${item.name}, ${formatDate(day.date, 'weekday')}: ${describeScheduleDay(t, day, isClosed)}`}
              onPress={onSelect && !day.isOnLeave ? () => onSelect(day) : undefined}
            />
          );
        })}
      </View>
    </View>
  );
}

/** The principal's view: every staff member against the days of the week. */
export function ScheduleGrid({ schedule, today, onRefresh }: ScheduleViewProps): ReactNode {
  const { t } = useTranslation();
  const canManageStaff = useCanManageStaff();
  const [selection, setSelection] = useState<{ item: ScheduleItem; day: ScheduleDay } | null>(null);
  const closedDates = schedule.closedDays.map((day) => day.date);
  const closureNames = [...new Set(schedule.closedDays.flatMap((day) => day.name ?? []))];
  const weekShifts = schedule.items.flatMap((item) => item.days.flatMap((day) => day.shift ?? []));
  return (
    <>
      <DayHeadings dates={schedule.dates} today={today} />
      <ListBody
        sections={[{ items: schedule.items }]}
        getKey={(item) => item.userId}
        renderItem={(item) => (
          <ScheduleRow
            item={item}
            closedDates={closedDates}
            onSelect={canManageStaff ? (day) => setSelection({ item, day }) : undefined}
          />
        )}
        footer={
          <>
            {closureNames.length > 0 && (
              <Banner tone="accent" icon={CalendarOff} title={t('schedule.closed')} message={closureNames.join(', ')} />
            )}
            {canManageStaff && weekShifts.length === 0 && (
              <Banner tone="primary" icon={Info} message={t('schedule.emptyHint')} />
            )}
          </>
        }
        onRefresh={onRefresh}
      />
      {selection && <ShiftSheet {...selection} weekShifts={weekShifts} onClose={() => setSelection(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cells: { flexDirection: 'row', gap: spacing.tiny, marginHorizontal: -spacing.tiny },
  headings: { paddingHorizontal: spacing.page + spacing.card, paddingBottom: spacing.tiny },
  tabletHeadings: { marginLeft: NAME_COLUMN_WIDTH - spacing.tiny },
  row: { rowGap: spacing.small, paddingVertical: spacing.gap },
  tabletRow: { flexDirection: 'row', alignItems: 'center' },
  nameLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.gap },
  nameColumn: { width: NAME_COLUMN_WIDTH, paddingRight: spacing.gap },
});
