import { useMutation } from '@tanstack/react-query';

import { listStaff, updateStaffMember } from '@/api/endpoints/staff';
import type { StaffChanges, StaffMember } from '@/api/types';

import type { Mutation, ScreenQuery } from './types';
import { invalidateAccount, useIsPrincipal, useIsReadOnlyPlan } from './use-account';
import { selectListItem, useScreenQuery } from './use-screen-query';

/** Whether the user may change staff profiles, shifts, hours and ratios: a principal on Professional. */
export function useCanManageStaff(): boolean {
  const isPrincipal = useIsPrincipal();
  const isReadOnlyPlan = useIsReadOnlyPlan();
  return isPrincipal && !isReadOnlyPlan;
}

export function useStaff(): ScreenQuery<StaffMember[]> {
  return useScreenQuery({ queryKey: ['staff'], queryFn: listStaff });
}

export function useStaffMember(userId: string): ScreenQuery<StaffMember> {
  return selectListItem(useStaff(), userId);
}

export function useUpdateStaffMember(userId: string): Mutation<StaffChanges> {
  return useMutation({ mutationFn: (changes) => updateStaffMember(userId, changes), onSuccess: invalidateAccount });
}
