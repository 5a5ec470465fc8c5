import { getFamilyHome, getStaffHome } from '@/api/endpoints/home';
import type { FamilyHome, StaffHome } from '@/api/types';

import type { ScreenQuery } from './types';
import { useScreenQuery } from './use-screen-query';

export function useStaffHome(): ScreenQuery<StaffHome> {
  return useScreenQuery({ queryKey: ['staff-home'], queryFn: getStaffHome });
}

export function useFamilyHome(): ScreenQuery<FamilyHome> {
  return useScreenQuery({ queryKey: ['family-home'], queryFn: getFamilyHome });
}
