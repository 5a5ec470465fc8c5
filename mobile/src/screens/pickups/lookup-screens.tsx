import { router, useLocalSearchParams } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmergencyProfile, PickupPerson } from '@/api/types';
import { Banner } from '@/components/banner';
import { RowCard } from '@/components/card';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { SectionHeading } from '@/components/section-heading';
import { QueryContent, QuerySection } from '@/components/states/query-content';
import { useEmergencyProfile } from '@/hooks/use-emergency';
import { usePickupPeople } from '@/hooks/use-pickup-people';
import { useLogPickupByLookup, useVoidPickup } from '@/hooks/use-pickups';
import { refetchActiveQueries } from '@/hooks/use-screen-query';
import { formatFullName } from '@/lib/names';
import { navigateBack } from '@/lib/navigation';
import { requestConfirmation } from '@/store/confirmation';
import { useIsOnline } from '@/store/connection';

import { ChooseChildScreen } from '../children/choose-child-screen';
import { ContactRow } from '../emergency/contact-row';
import { CustodyNoteBanner } from '../emergency/custody-note';
import { NoPeopleRow } from '../pickup-people/people-section';
import { PersonRow } from '../pickup-people/person-row';
import { PickupResult } from './pickup-result';

export function LookupChildScreen(): ReactNode {
  const { t } = useTranslation();
  return <ChooseChildScreen title={t('pickups.title')} onSelect={({ id }) => router.push(`/pickups/lookup/${id}`)} />;
}

/** Offline, the cached list is withheld: a person on it may have been deactivated since. */
function PersonChoice({
  child,
  onChoose,
}: {
  child: EmergencyProfile;
  onChoose: (personId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = usePickupPeople(child.id);

  function confirmPerson({ id, name }: PickupPerson): void {
    requestConfirmation({
      title: t('pickups.confirmTitle', { name, childName: child.firstName }),
      message: t('pickups.confirmMessage'),
      confirmLabel: t('pickups.confirm'),
      onConfirm: () => onChoose(id),
    });
  }

  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        tone="warning"
        message={t('pickups.noConnectionMessage')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <QuerySection query={query}>
      {({ items }) => (
        <RowCard>
          {items.length === 0 && <NoPeopleRow />}
          {items.map((person) => (
            <PersonRow
              key={person.id}
              person={person}
              onPress={person.isActive ? () => confirmPerson(person) : undefined}
            />
          ))}
        </RowCard>
      )}
    </QuerySection>
  );
}

export function LookupPersonScreen(): ReactNode {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const query = useEmergencyProfile(childId);
  const logPickup = useLogPickupByLookup();
  const voidPickup = useVoidPickup();

  if (!logPickup.isIdle) {
    return (
      <PickupResult
        attempt={logPickup}
        voidPickup={voidPickup}
        restartAction={{ label: t('common.done'), onPress: navigateBack }}
        onDone={navigateBack}
        onClose={navigateBack}
      />
    );
  }
  return (
    <Screen header={<Header title={t('pickups.title')} subtitle={query.data && formatFullName(query.data)} />}>
      <QueryContent query={query}>
        {(child) => (
          <ScrollBody onRefresh={refetchActiveQueries}>
            {child.custodyNote && <CustodyNoteBanner text={child.custodyNote} />}
            <SectionHeading title={t('pickups.choosePerson', { name: child.firstName })} />
            <PersonChoice child={child} onChoose={logPickup.mutate} />
            {child.guardians.length > 0 && (
              <>
                <SectionHeading title={t('pickups.phoneParent')} />
                <RowCard>
                  {child.guardians.map((guardian) => (
                    <ContactRow key={guardian.id} contact={guardian} />
                  ))}
                </RowCard>
              </>
            )}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
