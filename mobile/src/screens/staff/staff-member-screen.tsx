import { useLocalSearchParams } from 'expo-router';
import Blocks from 'lucide-react-native/icons/blocks';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/types';
import { RowCard } from '@/components/card';
import { ContactRows } from '@/components/contact-rows';
import { ErrorBanner } from '@/components/form/error-banner';
import { ProfileHeading } from '@/components/profile-heading';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { SelectRow } from '@/components/select-row';
import { QueryContent, QuerySection } from '@/components/states/query-content';
import { useClasses } from '@/hooks/use-classes';
import { combineQueries, refetchActiveQueries } from '@/hooks/use-screen-query';
import { useStaffMember, useUpdateStaffMember } from '@/hooks/use-staff';
import { useStaffProfile } from '@/hooks/use-staff-profile';
import { navigateBack } from '@/lib/navigation';
import { requestConfirmation } from '@/store/confirmation';

import { createStaffClassOptions } from '../classes/class-options';
import { describeAccountStatus } from '../invites/account-status';
import { ProfileSections } from './profile-sections';
import { createRoleOptions } from './role-options';
import { StaffAccessActions } from './staff-access-actions';

export function StaffMemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = combineQueries(useStaffMember(userId), useClasses());
  const profileQuery = useStaffProfile(userId);
  const updateMember = useUpdateStaffMember(userId);
  const pendingChanges = updateMember.isPending ? updateMember.variables : {};

  function confirmRole(role: Role): void {
    requestConfirmation({
      title: t('staff.changeRoleTitle', { role: t(`common.roles.${role}`) }),
      message: t(`staff.roleHints.${role}`),
      confirmLabel: t('staff.changeRole'),
      onConfirm: () => updateMember.mutate({ role }, { onSuccess: role === 'parent' ? navigateBack : undefined }),
    });
  }

  return (
    <Screen header={<Header />}>
      <QueryContent query={query} skeleton="profile">
        {([member, classes]) => (
          <ScrollBody onRefresh={refetchActiveQueries}>
            <ProfileHeading name={member.name} details={describeAccountStatus(t, member)} />
            <ErrorBanner error={updateMember.error} />
            <RowCard>
              <SelectRow
                icon={IdCard}
                tone="accent"
                title={t('staff.role')}
                options={createRoleOptions(
                  t,
                  member.isGuardian ? ['teacher', 'principal', 'parent'] : ['teacher', 'principal'],
                )}
                value={member.role}
                isLoading={'role' in pendingChanges}
                onChange={confirmRole}
              />
              <SelectRow
                icon={Blocks}
                tone="warning"
                title={t('classes.class')}
                options={createStaffClassOptions(t, classes)}
                value={member.classId}
                isLoading={'classId' in pendingChanges}
                onChange={(classId) => updateMember.mutate({ classId })}
              />
            </RowCard>
            <QuerySection query={profileQuery}>{(profile) => <ProfileSections profile={profile} />}</QuerySection>
            <RowCard>
              <ContactRows person={member} />
            </RowCard>
            <StaffAccessActions member={member} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
