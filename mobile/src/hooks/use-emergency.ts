import { useMutation } from '@tanstack/react-query';

import {
  createEmergencyContact,
  deleteEmergencyContact,
  downloadEmergencyList,
  getEmergencyProfile,
  listEmergencyProfiles,
  setCustodyNote,
  updateEmergencyContact,
  updateEmergencyDetails,
} from '@/api/endpoints/emergency';
import type { ClassSummary, EmergencyChanges, EmergencyProfile, NewEmergencyContact } from '@/api/types';
import { i18n } from '@/i18n/i18n';

import type { Mutation, ScreenQuery } from './types';
import { type ExportDestination, useExportFile } from './use-export-file';
import { selectListItem, useScreenQuery } from './use-screen-query';

/** Covers every active child whom the user may see. */
export function useEmergencyProfiles(): ScreenQuery<EmergencyProfile[]> {
  return useScreenQuery({ queryKey: ['emergency-profiles'], queryFn: listEmergencyProfiles });
}

/** Reads the list that Home stores for offline use. Only a child whom it lacks, such as an archived one, is requested. */
export function useEmergencyProfile(childId: string): ScreenQuery<EmergencyProfile> {
  const listItemQuery = selectListItem(useEmergencyProfiles(), childId);
  const childQuery = useScreenQuery({
    queryKey: ['emergency-profile', childId],
    queryFn: () => getEmergencyProfile(childId),
    enabled: !listItemQuery.data,
  });
  return listItemQuery.data ? listItemQuery : childQuery;
}

export function useUpdateEmergencyDetails(childId: string): Mutation<EmergencyChanges> {
  return useMutation({ mutationFn: (changes) => updateEmergencyDetails(childId, changes) });
}

/** Creates a contact if `contactId` is undefined. */
export function useSaveEmergencyContact(childId: string, contactId?: string): Mutation<NewEmergencyContact> {
  return useMutation({
    mutationFn: (values): Promise<unknown> =>
      contactId ? updateEmergencyContact(contactId, values) : createEmergencyContact(childId, values),
  });
}

export function useDeleteEmergencyContact(): Mutation<string> {
  return useMutation({ mutationFn: deleteEmergencyContact });
}

export function useSetCustodyNote(childId: string): Mutation<string> {
  return useMutation({ mutationFn: (text) => setCustodyNote(childId, text) });
}

export function useExportEmergencyList(destination: ExportDestination): Mutation<ClassSummary> {
  return useExportFile(destination, async ({ id }: ClassSummary) => ({
    content: await downloadEmergencyList(id),
    fileName: `${i18n.t('emergency.list')}.pdf`,
    mimeType: 'application/pdf',
  }));
}
