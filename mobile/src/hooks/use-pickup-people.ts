import { useMutation } from '@tanstack/react-query';

import {
  createPickupPerson,
  downloadCodeImage,
  getPickupPersonRecord,
  listPickupPeople,
  replacePickupCode,
  updatePickupPerson,
} from '@/api/endpoints/pickup';
import type {
  FamilyHome,
  NewPickupPerson,
  PickupPeople,
  PickupPerson,
  PickupPersonChanges,
  PickupPersonRecord,
} from '@/api/types';
import { i18n } from '@/i18n/i18n';
import { queryClient } from '@/lib/query-client';
import { FAMILY_HOME_QUERY_KEY } from '@/lib/query-keys';

import type { Mutation, ScreenQuery } from './types';
import { useExportFile } from './use-export-file';
import { useScreenQuery, useSensitiveQuery } from './use-screen-query';

export function usePickupPeople(childId: string): ScreenQuery<PickupPeople> {
  return useScreenQuery({ queryKey: ['pickup-people', childId], queryFn: () => listPickupPeople(childId) });
}

export function usePickupPersonRecord(personId: string): ScreenQuery<PickupPersonRecord> {
  return useSensitiveQuery(['pickup-person-record', personId], () => getPickupPersonRecord(personId));
}

/** Stores the response at once, so a phone that then loses its signal does not show a replaced code. */
function cachePerson(person: PickupPerson): void {
  queryClient.setQueryData<PickupPeople>(['pickup-people', person.childId], (people) => {
    if (!people) return undefined;
    const items = people.items.map((item) => (item.id === person.id ? person : item));
    return { ...people, items: items.includes(person) ? items : [...items, person] };
  });
  queryClient.setQueryData<FamilyHome>(
    FAMILY_HOME_QUERY_KEY,
    (home) =>
      home && {
        ...home,
        children: home.children.map((child) =>
          child.ownPickupPerson?.id === person.id ? { ...child, ownPickupPerson: person } : child,
        ),
      },
  );
}

export function useCreatePickupPerson(childId: string): Mutation<NewPickupPerson, PickupPerson> {
  return useMutation({ mutationFn: (values) => createPickupPerson(childId, values), onSuccess: cachePerson });
}

export function useUpdatePickupPerson(personId: string): Mutation<PickupPersonChanges, PickupPerson> {
  return useMutation({ mutationFn: (changes) => updatePickupPerson(personId, changes), onSuccess: cachePerson });
}

export function useReplacePickupCode(personId: string): Mutation<void, PickupPerson> {
  return useMutation({ mutationFn: () => replacePickupCode(personId), onSuccess: cachePerson });
}

export function useSharePickupCode(personId: string): Mutation {
  return useExportFile('shareFile', async () => ({
    content: await downloadCodeImage(personId),
    fileName: `${i18n.t('pickupPeople.code')}.png`,
    mimeType: 'image/png',
  }));
}
