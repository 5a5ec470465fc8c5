import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffHome } from '@/api/types';
import { RowCard } from '@/components/card';
import { IllustratedCard } from '@/components/illustrated-card';
import { Columns } from '@/components/layout';
import { Row } from '@/components/row';
import { StatTile } from '@/components/stat-tile';
import { Text } from '@/components/text';
import { useAccount, useIsReadOnlyPlan } from '@/hooks/use-account';

import { createImportAction } from '../class-lists/import-action';
import { HomeBreachBanner, HomeRatiosSection } from '../ratios/home-ratios';
import { RedFlagTile } from '../red-flags/red-flag-tile';
import { StaffAlertsSection } from '../staff/staff-alerts-section';
import { CareSection } from './care-section';
import { ClassesSection } from './classes-section';
import { RegisterCard } from './register-card';
import { ReportProgressCard } from './report-progress-card';
import { ReportProgressTile } from './report-progress-tile';
import { ReturnedSection } from './returned-section';
import { SetupSection } from './setup-section';

export function PrincipalHome({ home }: { home: StaffHome }): ReactNode {
  const { t } = useTranslation();
  const schoolName = useAccount().data?.schoolName ?? '';
  const isReadOnlyPlan = useIsReadOnlyPlan();
  const hasChildren = home.childCount > 0;
  const hasRegister = hasChildren && !isReadOnlyPlan;
  const openReports = (): void => router.push('/assessments');
  const childCountTile = (
    <StatTile
      icon={UsersRound}
      tone="accent"
      value={home.childCount}
      label={t('children.title')}
      onPress={() => router.navigate('/children')}
    />
  );
  return (
    <>
      {hasRegister && <RegisterCard home={home} />}
      <HomeBreachBanner home={home} />
      {hasChildren && isReadOnlyPlan && <ReportProgressCard home={home} onOpen={openReports} />}
      {!hasChildren && (
        <IllustratedCard label={schoolName} title={t('home.welcome')} action={createImportAction(t)}>
          <Text variant="caption" color="onSolidSecondary">
            {t('children.emptyTitle')}
          </Text>
        </IllustratedCard>
      )}
      {home.plan === 'trial' && (
        <RowCard>
          <Row
            icon={Sparkles}
            tone="accent"
            title={t('settings.trialDaysLeft', { count: home.trialDaysLeft })}
            subtitle={t('home.trialHint')}
            onPress={() => router.push('/settings/plan')}
          />
        </RowCard>
      )}
      <Columns>
        <StatTile
          icon={BadgeCheck}
          tone="primary"
          value={home.approvalCount}
          label={t('home.waitingForYou')}
          onPress={() => router.navigate('/approve')}
        />
        {hasChildren ? <RedFlagTile redFlagCount={home.redFlagCount} /> : childCountTile}
      </Columns>
      {home.setupChecklist && <SetupSection checklist={home.setupChecklist} />}
      <CareSection home={home} />
      <ReturnedSection home={home} />
      <HomeRatiosSection home={home} fallback={<ClassesSection classes={home.classes} />} />
      <StaffAlertsSection home={home} />
      {hasChildren && (
        <Columns>
          {childCountTile}
          <ReportProgressTile home={home} onOpen={openReports} />
        </Columns>
      )}
    </>
  );
}
