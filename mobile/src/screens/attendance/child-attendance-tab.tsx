import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AbsenceReport, ChildAttendance, ChildSummary } from '@/api/types';
import { Card, RowCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { LabelledBar } from '@/components/labelled-bar';
import { MonthNavigator } from '@/components/period-navigator';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { QuerySection } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { Tag } from '@/components/tag';
import { useChildAttendance } from '@/hooks/use-attendance';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { getSchoolDate } from '@/lib/clock';
import { getMonthOfDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme';

import { ATTENDANCE_APPEARANCES, ATTENDANCE_STATUSES } from './attendance-status';
import { MonthCalendar } from './month-calendar';

interface ChildAttendanceTabProps {
  child: ChildSummary;
  /** Given for a guardian, who can withdraw a reported absence. */
  onWithdraw?: (report: AbsenceReport) => void;
}

function MonthSummary({ attendance: { rate, counts } }: { attendance: ChildAttendance }): ReactNode {
  const { t } = useTranslation();
  if (rate === null) return null;
  return (
    <Card>
      <LabelledBar
        label={t('attendance.title')}
        valueText={`${rate}%`}
        total={100}
        segments={[{ tone: 'success', count: rate }]}
      />
      <View style={styles.tags}>
        {ATTENDANCE_STATUSES.map((status) => (
          <Tag
            key={status}
            {...ATTENDANCE_APPEARANCES[status]}
            label={`${t(`attendance.statuses.${status}`)} ${counts[status]}`}
          />
        ))}
      </View>
    </Card>
  );
}

export function ChildAttendanceTab({ child, onWithdraw }: ChildAttendanceTabProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = getSchoolDate(useCurrentTime());
  const { date: initialDate = today } = useLocalSearchParams<{ date?: string }>();
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const month = selectedMonth ?? getMonthOfDate(initialDate);
  const query = useChildAttendance(child.id, month);
  const openReports = query.data?.openReports ?? [];
  return (
    <>
      <ReadOnlyPlanBanner />
      <Card style={styles.calendar}>
        <MonthNavigator month={month} onChange={setSelectedMonth} />
        {query.data && <MonthCalendar key={month} days={query.data.days} today={today} initialDate={initialDate} />}
      </Card>
      <QuerySection query={query}>{(attendance) => <MonthSummary attendance={attendance} />}</QuerySection>
      {openReports.length > 0 && (
        <>
          <SectionHeading title={t('attendance.reportedAbsences')} />
          <RowCard>
            {openReports.map((report) => (
              <Row
                key={report.id}
                icon={CalendarX}
                tone="error"
                title={formatDateRange(report)}
                subtitle={joinDetails(t(`attendance.reasons.${report.reason}`), report.note)}
                accessory={
                  onWithdraw && (
                    <IconButton
                      variant="plain"
                      tone="neutral"
                      icon={Trash}
                      label={t('attendance.withdraw')}
                      onPress={() => onWithdraw(report)}
                    />
                  )
                }
              />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 0, paddingVertical: spacing.tiny },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
});
