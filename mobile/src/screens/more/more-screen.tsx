import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import IdCard from 'lucide-react-native/icons/id-card';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { TabHeader } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { SectionHeading } from '@/components/section-heading';
import { useAccount, useIsPrincipal } from '@/hooks/use-account';

import { LearningRows } from '../assessments/learning-rows';
import { SchoolYearRows } from '../classes/school-year-rows';
import { TeamMenuSection } from '../staff/team-menu-section';
import { CareLinks } from './care-links';
import { SafetyLinks } from './safety-links';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  const isPrincipal = useIsPrincipal();
  return (
    <Screen header={<TabHeader title={t('tabs.more')} />}>
      <ScrollBody>
        <SectionHeading title={t('attendance.schoolDay')} />
        <RowCard>
          <Row
            icon={CalendarCheck}
            tone="success"
            title={t('register.listTitle')}
            onPress={() => router.push('/registers')}
          />
          <Row icon={ChartColumn} title={t('attendance.title')} onPress={() => router.push('/attendance')} />
        </RowCard>

        <SafetyLinks />

        <SectionHeading title={t('tabs.groups.learning')} />
        <RowCard>
          <Row icon={ClipboardList} title={t('assessments.title')} onPress={() => router.push('/assessments')} />
          <LearningRows />
        </RowCard>

        <CareLinks />
        <TeamMenuSection />

        {isPrincipal && (
          <>
            <SectionHeading title={t('tabs.groups.school')} />
            <RowCard>
              <Row icon={IdCard} tone="accent" title={t('staff.title')} onPress={() => router.push('/staff')} />
              <SchoolYearRows />
              <Row icon={ShieldCheck} title={t('privacy.schoolTitle')} onPress={() => router.push('/privacy')} />
              <Row
                icon={Settings}
                tone="neutral"
                title={t('settings.title')}
                onPress={() => router.push('/settings')}
              />
            </RowCard>
          </>
        )}

        <SectionHeading title={t('tabs.groups.you')} />
        <RowCard>
          {account?.isGuardian && (
            <Row icon={HeartHandshake} tone="error" title={t('family.portal')} onPress={() => router.push('/today')} />
          )}
          <Row icon={UserRound} tone="success" title={t('account.title')} onPress={() => router.push('/account')} />
          <Row icon={CloudUpload} tone="warning" title={t('outbox.title')} onPress={() => router.push('/unsent')} />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
