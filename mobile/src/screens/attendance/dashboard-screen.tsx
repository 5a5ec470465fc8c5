import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Absentee, AttendanceDashboard } from '@/api/types';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { LabelledBar } from '@/components/labelled-bar';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { SectionHeading } from '@/components/section-heading';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { useAttendanceDashboard } from '@/hooks/use-attendance';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getSchoolDate } from '@/lib/clock';
import { getMonthOfDate } from '@/lib/dates';
import { formatFullName } from '@/lib/names';
import { sizes, spacing } from '@/theme';

import { ChildThumbnail } from '../children/child-thumbnail';
import { ExportSheet } from './export-sheet';
import { RateCard } from './rate-card';

type ClassRate = AttendanceDashboard['classes'][number];

interface ClassRatesProps {
  classes: ClassRate[];
  selectedId: string | undefined;
  onSelect: (classRate: ClassRate | undefined) => void;
}

const COLLAPSED_ABSENTEE_COUNT = 5;

/** More than a school week in one month. */
const HIGH_ABSENT_COUNT = 6;

/** Tapping a class limits the dashboard and the export to it. */
function ClassRates({ classes, selectedId, onSelect }: ClassRatesProps): ReactNode {
  const { t } = useTranslation();
  const clearAction = selectedId
    ? { label: t('attendance.allClasses'), onPress: () => onSelect(undefined) }
    : undefined;
  if (classes.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('attendance.byClass')} action={clearAction} />
      <Card style={styles.classRates}>
        {classes.map((classRate) => {
          const { classId, name, rate } = classRate;
          const isSelected = classId === selectedId;
          return (
            <Touchable
              key={classId}
              style={styles.classRate}
              onPress={() => onSelect(isSelected ? undefined : classRate)}
            >
              <LabelledBar
                label={name}
                valueText={`${rate}%`}
                total={100}
                segments={[{ tone: !selectedId || isSelected ? 'primary' : 'neutral', count: rate }]}
              />
            </Touchable>
          );
        })}
      </Card>
    </>
  );
}

function AbsenteeRow({ absentee }: { absentee: Absentee }): ReactNode {
  const { t } = useTranslation();
  const { childId, className, absentCount } = absentee;
  return (
    <Row
      leading={<ChildThumbnail child={absentee} />}
      title={formatFullName(absentee)}
      subtitle={className}
      trailing={
        <Tag
          tone={absentCount >= HIGH_ABSENT_COUNT ? 'error' : 'warning'}
          label={t('attendance.dayCount', { count: absentCount })}
        />
      }
      onPress={() => router.push(`/children/${childId}?tab=attendance`)}
    />
  );
}

export function AttendanceDashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const currentMonth = getMonthOfDate(getSchoolDate(useCurrentTime()));
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const [selectedClass, setSelectedClass] = useState<ClassRate>();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const filter = { month: selectedMonth ?? currentMonth, classId: selectedClass?.classId };
  const query = useAttendanceDashboard(filter);
  const classLabel = selectedClass?.name ?? t('attendance.allClasses');
  const absentees = query.data?.absentees ?? [];
  const isCollapsed = !isExpanded && absentees.length > COLLAPSED_ABSENTEE_COUNT;
  const absenteeSection = {
    title: t('attendance.mostAbsences'),
    action: isCollapsed ? { label: t('common.seeAll'), onPress: () => setIsExpanded(true) } : undefined,
    items: isCollapsed ? absentees.slice(0, COLLAPSED_ABSENTEE_COUNT) : absentees,
  };
  const exportButton = (
    <IconButton icon={Download} label={t('attendance.monthlyRegister')} onPress={() => setIsExporting(true)} />
  );
  const noMarks = (
    <MessageState
      icon={ChartColumn}
      title={t('attendance.emptyTitle')}
      message={t('attendance.emptyMessage')}
      action={{ label: t('register.openAll'), onPress: () => router.navigate('/registers') }}
    />
  );
  return (
    <Screen header={<Header title={t('attendance.title')} subtitle={classLabel} action={exportButton} />}>
      <QueryContent query={query} skeleton="dashboard">
        {(dashboard) => (
          <ListBody
            sections={[absenteeSection]}
            getKey={(absentee) => absentee.childId}
            renderItem={(absentee) => <AbsenteeRow absentee={absentee} />}
            header={
              <>
                <ReadOnlyPlanBanner />
                <RateCard dashboard={dashboard} currentMonth={currentMonth} onSelectMonth={setSelectedMonth} />
                <ClassRates classes={dashboard.classes} selectedId={filter.classId} onSelect={setSelectedClass} />
              </>
            }
            empty={dashboard.rate === null && noMarks}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {isExporting && <ExportSheet filter={filter} classLabel={classLabel} onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  classRates: { gap: 0, paddingVertical: spacing.gap },
  classRate: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.tiny },
});
