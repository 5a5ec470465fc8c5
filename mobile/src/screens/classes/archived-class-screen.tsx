import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArchivedClass } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryScreen } from '@/components/states/query-content';
import { useArchivedClasses, useClassReports } from '@/hooks/use-classes';
import { useFormatters } from '@/hooks/use-language';
import { combineQueries, selectListItem } from '@/hooks/use-screen-query';
import { joinDetails } from '@/lib/text';

import { openAssessment } from '../assessments/assessment-row';
import { ReportStatusTag } from '../reports/report-status-tag';
import { describeClass } from './class-options';

function AttendanceRows({ schoolClass: { id, lastRegisterDate } }: { schoolClass: ArchivedClass }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!lastRegisterDate) return null;
  return (
    <RowCard>
      <Row
        icon={CalendarCheck}
        tone="success"
        title={t('register.title')}
        subtitle={t('classes.lastRegister', { date: formatDate(lastRegisterDate, 'short') })}
        onPress={() => router.push(`/classes/${id}/register?date=${lastRegisterDate}`)}
      />
      <Row
        icon={ChartColumn}
        title={t('attendance.title')}
        subtitle={t('classes.attendanceHint')}
        onPress={() => router.push('/attendance')}
      />
    </RowCard>
  );
}

export function ArchivedClassScreen(): ReactNode {
  const { t } = useTranslation();
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const reportsQuery = useClassReports(classId);
  const query = combineQueries(selectListItem(useArchivedClasses(), classId), reportsQuery);
  return (
    <QueryScreen query={query}>
      {([schoolClass, reports]) => (
        <Screen header={<Header title={schoolClass.name} subtitle={describeClass(t, schoolClass)} />}>
          <ListBody
            header={<AttendanceRows schoolClass={schoolClass} />}
            sections={[{ title: t('assessments.progressReports'), items: reports }]}
            getKey={({ id }) => id}
            renderItem={(report) => (
              <Row
                leading={<Avatar name={report.childName} />}
                title={report.childName}
                subtitle={joinDetails(t('common.term', { term: report.term }), report.templateName)}
                onPress={() => openAssessment(report)}
              >
                <ReportStatusTag status={report.status} />
              </Row>
            )}
            empty={
              <MessageState
                icon={ClipboardList}
                title={t('classes.noReportsTitle')}
                message={t('classes.noReportsMessage')}
              />
            }
            onRefresh={query.refetch}
            onEndReached={reportsQuery.loadNextPage}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
