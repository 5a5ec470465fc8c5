import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffHome } from '@/api/types';
import { Columns } from '@/components/layout';
import { StatTile } from '@/components/stat-tile';
import { useIsReadOnlyPlan } from '@/hooks/use-account';

import { HomeBreachBanner, HomeRatiosSection } from '../ratios/home-ratios';
import { RedFlagTile } from '../red-flags/red-flag-tile';
import { StaffAlertsSection } from '../staff/staff-alerts-section';
import { WorkdayCard } from '../staff/workday-card';
import { CareSection } from './care-section';
import { ClassesSection } from './classes-section';
import { RegisterCard } from './register-card';
import { ReportProgressCard } from './report-progress-card';
import { ReportProgressTile } from './report-progress-tile';
import { ReturnedSection } from './returned-section';

export function TeacherHome({ home }: { home: StaffHome }): ReactNode {
  const { t } = useTranslation();
  const hasRegister = !useIsReadOnlyPlan();
  const ownClass = home.classes.find((schoolClass) => schoolClass.isOwnClass);
  const openReports = (): void => router.navigate(ownClass ? `/classes/${ownClass.id}/assessments` : '/assess');
  return (
    <>
      {hasRegister ? (
        <RegisterCard home={home} schoolClass={ownClass} />
      ) : (
        <ReportProgressCard home={home} className={ownClass?.name} onOpen={openReports} />
      )}
      <HomeBreachBanner home={home} />
      <Columns>
        {hasRegister ? (
          <ReportProgressTile home={home} onOpen={openReports} />
        ) : (
          <StatTile
            icon={PencilLine}
            tone="warning"
            value={home.reportCounts.draftCount}
            label={t('home.drafts')}
            onPress={openReports}
          />
        )}
        <RedFlagTile redFlagCount={home.redFlagCount} />
      </Columns>
      <WorkdayCard home={home} />
      <CareSection home={home} />
      <ReturnedSection home={home} />
      <HomeRatiosSection home={home} fallback={<ClassesSection classes={home.classes} />} />
      <StaffAlertsSection home={home} />
    </>
  );
}
