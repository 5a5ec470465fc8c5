import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary, PickupPerson } from '@/api/types';
import { Banner } from '@/components/banner';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { QuerySection } from '@/components/states/query-content';
import { usePickupPeople } from '@/hooks/use-pickup-people';

import { PersonRow } from './person-row';

function openPerson({ childId, id }: PickupPerson): void {
  router.push(`/pickup-people/${childId}/${id}`);
}

export function NoPeopleRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon={UsersRound}
      tone="neutral"
      title={t('pickupPeople.emptyTitle')}
      subtitle={t('pickupPeople.emptyMessage')}
    />
  );
}

/** A person whom someone else added has no `relation` for a guardian, and no details to open. */
export function PickupPeopleSection({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const query = usePickupPeople(child.id);
  const name = child.firstName;
  return (
    <>
      {child.status === 'archived' && (
        <Banner tone="warning" icon={Archive} message={t('pickupPeople.childLeft', { name })} />
      )}
      <SectionHeading title={t('pickupPeople.title', { name })} />
      <QuerySection query={query}>
        {({ items, canAddPeople }) => (
          <RowCard>
            {items.length === 0 && <NoPeopleRow />}
            {items.map((person) => (
              <PersonRow
                key={person.id}
                person={person}
                onPress={person.relation ? () => openPerson(person) : undefined}
              />
            ))}
            {canAddPeople && (
              <Row
                icon={UserRoundPlus}
                title={t('pickupPeople.add')}
                subtitle={t('pickupPeople.addHint')}
                onPress={() => router.push(`/pickup-people/${child.id}/new`)}
              />
            )}
          </RowCard>
        )}
      </QuerySection>
    </>
  );
}
