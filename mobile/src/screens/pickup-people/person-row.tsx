import type { TFunction } from 'i18next';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickupPerson } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { Row } from '@/components/row';
import { Tag } from '@/components/tag';

export function describeOrigin(t: TFunction, { isGuardian, addedByName }: PickupPerson): string {
  if (isGuardian) return t('pickupPeople.guardian');
  return addedByName ? t('pickupPeople.addedBy', { name: addedByName }) : t('pickupPeople.addedBySchool');
}

export function describePerson(t: TFunction, person: PickupPerson): string {
  return person.relation ? t(`guardians.relations.${person.relation}`) : describeOrigin(t, person);
}

export function PersonRow({ person, onPress }: { person: PickupPerson; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Avatar name={person.name} photoUrl={person.photoUrl} />}
      title={person.name}
      subtitle={describePerson(t, person)}
      onPress={onPress}
    >
      {!person.isActive && <Tag tone="error" icon={ShieldOff} label={t('pickupPeople.inactive')} />}
    </Row>
  );
}
