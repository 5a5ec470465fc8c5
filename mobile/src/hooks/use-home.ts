import type { QueryFunctionContext } from '@tanstack/react-query';

import { getFamilyHome, getStaffHome } from '@/api/endpoints/home';
import type { FamilyHome, StaffHome } from '@/api/types';
import { queryClient } from '@/lib/query-client';
import { CLASSES_QUERY_KEY, FAMILY_HOME_QUERY_KEY, STAFF_HOME_QUERY_KEY } from '@/lib/query-keys';
import { cacheRegisters } from '@/lib/register-cache';

import type { ScreenQuery } from './types';
import { useChildren } from './use-children';
import { useEmergencyProfiles } from './use-emergency';
import { useScreenQuery } from './use-screen-query';

const POLL_INTERVAL_MS = 60_000;

async function fetchStaffHome(context: QueryFunctionContext): Promise<StaffHome> {
  const requestTime = Date.now();
  const home = await getStaffHome();
  // Signing out aborts the query, and its late response must not refill the cache.
  if (!context.signal.aborted) {
    cacheRegisters(home.attendance.registers, requestTime);
    queryClient.setQueryData(CLASSES_QUERY_KEY, home.classes, { updatedAt: requestTime });
  }
  return home;
}

/** Also loads the class, child and emergency lists, which must open offline for a user who has only opened Home. */
export function useStaffHome(): ScreenQuery<StaffHome> {
  useChildren();
  useEmergencyProfiles();
  return useScreenQuery({ queryKey: STAFF_HOME_QUERY_KEY, queryFn: fetchStaffHome, refetchInterval: POLL_INTERVAL_MS });
}

/** Also loads the emergency information, which must open offline. */
export function useFamilyHome(): ScreenQuery<FamilyHome> {
  useEmergencyProfiles();
  return useScreenQuery({ queryKey: FAMILY_HOME_QUERY_KEY, queryFn: getFamilyHome, refetchInterval: POLL_INTERVAL_MS });
}
