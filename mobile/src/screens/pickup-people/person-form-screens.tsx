import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewPickupPerson, PickupPersonRecord } from '@/api/types';
import { pickChangedValues } from '@/components/form/changed-values';
import { QueryScreen } from '@/components/states/query-content';
import { useChild } from '@/hooks/use-children';
import { useCreatePickupPerson, usePickupPersonRecord, useUpdatePickupPerson } from '@/hooks/use-pickup-people';
import { navigateBack } from '@/lib/navigation';
import { formatPhoneNumber } from '@/lib/text';

import { PersonForm } from './person-form';

export function NewPickupPersonScreen(): ReactNode {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const child = useChild(childId).data;
  const createPerson = useCreatePickupPerson(childId);

  async function savePerson(values: NewPickupPerson): Promise<void> {
    const { id } = await createPerson.mutateAsync(values);
    router.replace(`/pickup-people/${childId}/${id}`);
  }

  return (
    <PersonForm
      title={t('pickupPeople.add')}
      subtitle={child && t('pickupPeople.toCollect', { name: child.firstName })}
      childId={childId}
      defaultValues={{ name: '', relation: undefined, phone: '', idNumber: '', photoMediaId: null }}
      onSubmit={savePerson}
    />
  );
}

function EditPersonForm({ person }: { person: PickupPersonRecord }): ReactNode {
  const { t } = useTranslation();
  const updatePerson = useUpdatePickupPerson(person.id);
  const defaultValues: NewPickupPerson = {
    name: person.name,
    relation: person.relation ?? undefined,
    phone: formatPhoneNumber(person.phone ?? ''),
    idNumber: person.idNumber ?? '',
    photoMediaId: person.photoMediaId,
  };

  async function savePerson(values: NewPickupPerson): Promise<void> {
    const changes = pickChangedValues(values, defaultValues);
    if (changes) await updatePerson.mutateAsync(changes);
    navigateBack();
  }

  return (
    <PersonForm
      title={t('pickupPeople.edit')}
      subtitle={person.name}
      childId={person.childId}
      isGuardian={person.isGuardian}
      defaultValues={defaultValues}
      onSubmit={savePerson}
    />
  );
}

export function EditPickupPersonScreen(): ReactNode {
  const { t } = useTranslation();
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const query = usePickupPersonRecord(personId);
  return (
    <QueryScreen query={query} title={t('pickupPeople.edit')} skeleton="form">
      {(person) => <EditPersonForm person={person} />}
    </QueryScreen>
  );
}
