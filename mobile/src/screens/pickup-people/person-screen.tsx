import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickupPerson } from '@/api/types';
import { Banner } from '@/components/banner';
import { CallButton } from '@/components/call-button';
import { RowCard } from '@/components/card';
import { ProfileHeading } from '@/components/profile-heading';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QueryContent } from '@/components/states/query-content';
import { useChild } from '@/hooks/use-children';
import { usePickupPeople } from '@/hooks/use-pickup-people';
import { selectListItem } from '@/hooks/use-screen-query';
import { formatFullName } from '@/lib/names';
import { formatPhoneNumber, joinDetails } from '@/lib/text';

import { CodeCard } from './code-card';
import { ActivationRow, ReplaceCodeRow, ShareCodeButton } from './person-actions';
import { describeOrigin, describePerson } from './person-row';

function PersonHeading({ person }: { person: PickupPerson }): ReactNode {
  const { t } = useTranslation();
  const { name, qrToken, isActive, isBlocked } = person;
  if (isActive && qrToken) return <CodeCard qrToken={qrToken} name={name} caption={describePerson(t, person)} />;
  return (
    <>
      <ProfileHeading
        name={name}
        photoUrl={person.photoUrl}
        details={joinDetails(describePerson(t, person), !person.isGuardian && describeOrigin(t, person))}
      />
      {isActive ? (
        <Banner tone="success" icon={ShieldCheck} message={t('pickupPeople.activeMessage')} />
      ) : (
        <Banner
          tone="error"
          icon={ShieldOff}
          title={t('pickupPeople.inactive')}
          message={t(isBlocked ? 'pickupPeople.blockedMessage' : 'pickupPeople.inactiveMessage')}
        />
      )}
    </>
  );
}

function PersonRows({ person }: { person: PickupPerson }): ReactNode {
  const { t } = useTranslation();
  const { id, childId, name, phone, allowedActions } = person;
  if (!phone && allowedActions.length === 0) return null;
  return (
    <RowCard>
      {phone && (
        <Row
          icon={Smartphone}
          tone="neutral"
          title={formatPhoneNumber(phone)}
          accessory={<CallButton name={name} phone={phone} />}
        />
      )}
      {allowedActions.includes('edit') && (
        <Row
          icon={Pencil}
          title={t('pickupPeople.edit')}
          onPress={() => router.push(`/pickup-people/${childId}/${id}/edit`)}
        />
      )}
      {allowedActions.includes('manage_code') && <ReplaceCodeRow person={person} />}
      {allowedActions.includes('deactivate') && <ActivationRow person={person} action="deactivate" />}
      {allowedActions.includes('activate') && <ActivationRow person={person} action="activate" />}
    </RowCard>
  );
}

export function PickupPersonScreen(): ReactNode {
  const { t } = useTranslation();
  const { childId, personId } = useLocalSearchParams<{ childId: string; personId: string }>();
  const child = useChild(childId).data;
  const peopleQuery = usePickupPeople(childId);
  const query = selectListItem({ ...peopleQuery, data: peopleQuery.data?.items }, personId);
  return (
    <Screen
      header={<Header title={t('pickups.title')} subtitle={child && formatFullName(child)} />}
      footer={query.data?.allowedActions.includes('manage_code') && <ShareCodeButton person={query.data} />}
    >
      <QueryContent query={query} skeleton="profile">
        {(person) => (
          <ScrollBody onRefresh={query.refetch}>
            <PersonHeading person={person} />
            <PersonRows person={person} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
