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
import { useAccount } from '@/hooks/use-account';

import { CareSection } from './care-section';
import { ClassesSection } from './classes-section';
import { ReportProgressCard } from './report-progress-card';
import { ReturnedSection } from './returned-section';
import { SetupSection } from './setup-section';

export function PrincipalHome({ home }: { home: StaffHome }): ReactNode {
  const { t } = useTranslation();
  const schoolName = useAccount().data?.schoolName ?? '';
  return (
    <>
      {home.childCount > 0 ? (
        <ReportProgressCard home={home} onOpen={() => router.push('/assessments')} />
      ) : (
        <IllustratedCard label={schoolName} title={t('home.welcome')}>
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
        <StatTile
          icon={UsersRound}
          tone="success"
          value={home.childCount}
          label={t('children.title')}
          onPress={() => router.navigate('/children')}
        />
      </Columns>
      {home.setupChecklist && <SetupSection checklist={home.setupChecklist} />}
      <CareSection home={home} />
      <ReturnedSection home={home} />
      <ClassesSection classes={home.classes} />
    </>
  );
}
