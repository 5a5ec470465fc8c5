import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createQualification,
  deleteQualification,
  downloadBadge,
  getStaffProfile,
  issueBadge,
  setPin,
  updateQualification,
  updateStaffProfile,
} from '@/api/endpoints/staff';
import type { NewQualification, StaffProfile, StaffProfileChanges } from '@/api/types';

import type { Mutation, ScreenQuery } from './types';
import { type ExportDestination, useExportFile } from './use-export-file';
import { useScreenQuery } from './use-screen-query';

export function useStaffProfile(userId: string): ScreenQuery<StaffProfile> {
  return useScreenQuery({ queryKey: ['staff-profile', userId], queryFn: () => getStaffProfile(userId) });
}

export function useUpdateStaffProfile(userId: string): Mutation<StaffProfileChanges> {
  return useMutation({ mutationFn: (changes) => updateStaffProfile(userId, changes) });
}

export function useSetPin(userId: string): Mutation<string> {
  return useMutation({ mutationFn: (pin) => setPin(userId, pin) });
}

export function useIssueBadge(userId: string): Mutation {
  return useMutation({ mutationFn: () => issueBadge(userId) });
}

export function useExportBadge(userId: string, destination: ExportDestination): Mutation {
  const { t } = useTranslation();
  return useExportFile(destination, async () => ({
    content: await downloadBadge(userId),
    fileName: `${t('staff.badge.title')}.pdf`,
    mimeType: 'application/pdf',
  }));
}

/** Creates a qualification if `qualificationId` is undefined. */
export function useSaveQualification(userId: string, qualificationId?: string): Mutation<NewQualification> {
  return useMutation({
    mutationFn: async (values) =>
      qualificationId ? updateQualification(qualificationId, values) : createQualification(userId, values),
  });
}

export function useDeleteQualification(): Mutation<string> {
  return useMutation({ mutationFn: deleteQualification });
}
