import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffMember, UserStatus } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { useStaff } from '@/hooks/use-staff';
import { joinDetails } from '@/lib/text';

import { describeAccountStatus } from '../invites/account-status';

const STATUSES: UserStatus[] = ['active', 'invited', 'deactivated'];

function openInviteForm(): void {
  router.push('/staff/invite');
}

function StaffRow({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const subtitle = joinDetails(
    t(`common.roles.${member.role}`),
    member.className,
    member.status === 'invited' && describeAccountStatus(t, member),
  );
  return (
    <Row
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={subtitle}
      onPress={() => router.push(`/staff/${member.id}`)}
    />
  );
}

export function StaffListScreen(): ReactNode {
  const { t } = useTranslation();
  const staffQuery = useStaff();
  return (
    <Screen
      header={
        <Header
          title={t('staff.title')}
          action={<IconButton icon={UserRoundPlus} label={t('staff.invite')} onPress={openInviteForm} />}
        />
      }
    >
      <QueryContent query={staffQuery}>
        {(staff) => (
          <ListBody
            sections={STATUSES.map((status) => ({
              title: t(`staff.groups.${status}`),
              items: staff.filter((member) => member.status === status),
            }))}
            getKey={(member) => member.id}
            renderItem={(member) => <StaffRow member={member} />}
            footer={
              staff.length === 1 && (
                <MessageState
                  icon={UserRoundPlus}
                  title={t('staff.emptyTitle')}
                  message={t('staff.emptyMessage')}
                  action={{ label: t('home.setupSteps.hasTeacher'), onPress: openInviteForm }}
                />
              )
            }
            onRefresh={staffQuery.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
