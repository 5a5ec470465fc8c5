import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileHeading } from '@/components/profile-heading';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QueryContent } from '@/components/states/query-content';
import { useStaffProfile } from '@/hooks/use-staff-profile';

import { ProfileSections } from './profile-sections';

export function StaffProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useStaffProfile(userId);
  return (
    <Screen header={<Header />}>
      <QueryContent query={query} skeleton="profile">
        {(profile) => (
          <ScrollBody onRefresh={query.refetch}>
            <ProfileHeading name={profile.name} details={t(`common.roles.${profile.role}`)} />
            <ProfileSections profile={profile} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
