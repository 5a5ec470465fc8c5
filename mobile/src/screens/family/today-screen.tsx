import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyChild } from '@/api/types';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { ScrollBody } from '@/components/screen/scroll-body';
import { SectionHeading } from '@/components/section-heading';
import { refetchActiveQueries } from '@/hooks/use-screen-query';

import { ReportAbsenceCard } from '../attendance/report-absence-card';
import { LatestBabyReportCard } from '../baby-reports/latest-baby-report-card';
import { GreetingHeader } from '../home/greeting-header';
import { IncidentsToSignCard } from '../incidents/incidents-to-sign-card';
import { FamilyAssessmentRow } from './family-assessment-row';
import { FamilyScreen } from './family-screen';
import { TodayCard } from './today-card';

function LatestAssessments({ child: { latestAssessments } }: { child: FamilyChild }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading
        title={t('assessments.progressReports')}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/my-child?tab=reports') }}
      />
      <RowCard>
        {latestAssessments.length === 0 && (
          <Row
            icon={FileText}
            tone="neutral"
            title={t('assessments.emptyTitle')}
            subtitle={t('family.noReportsMessage')}
          />
        )}
        {latestAssessments.map((assessment) => (
          <FamilyAssessmentRow key={assessment.id} assessment={assessment} />
        ))}
      </RowCard>
    </>
  );
}

export function TodayScreen(): ReactNode {
  return (
    <FamilyScreen header={<GreetingHeader />} skeleton="dashboard">
      {(child) => (
        <ScrollBody onRefresh={refetchActiveQueries}>
          <TodayCard child={child} />
          <IncidentsToSignCard />
          <LatestBabyReportCard child={child} />
          <ReportAbsenceCard child={child} />
          <LatestAssessments child={child} />
        </ScrollBody>
      )}
    </FamilyScreen>
  );
}
