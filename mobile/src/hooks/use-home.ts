import { getFamilyHome, getStaffHome } from '@/api/endpoints/home';
import type { FamilyHome, StaffHome } from '@/api/types';
import { STAFF_HOME_QUERY_KEY } from '@/lib/query-keys';

import type { ScreenQuery } from './types';
import { useScreenQuery } from './use-screen-query';

export function useStaffHome(): ScreenQuery<StaffHome> {
  return useScreenQuery({ queryKey: STAFF_HOME_QUERY_KEY, queryFn: getStaffHome });
}

export function useFamilyHome(): ScreenQuery<FamilyHome> {
  return useScreenQuery({ queryKey: ['family-home'], queryFn: getFamilyHome });
}
