import type { QueryFunctionContext } from '@tanstack/react-query';

import { getFamilyHome, getStaffHome } from '@/api/endpoints/home';
import type { FamilyHome, StaffHome } from '@/api/types';
import { STAFF_HOME_QUERY_KEY } from '@/lib/query-keys';
import { cacheRegisters } from '@/lib/register-cache';


import type { ScreenQuery } from './types';
import { useChildren } from './use-children';
import { useClasses } from './use-classes';
import { useScreenQuery } from './use-screen-query';


const POLL_INTERVAL_MS = 60_000;

async function fetchStaffHome(context: QueryFunctionContext): Promise<StaffHome> {
  const requestTime = Date.now();
  const home = await getStaffHome();
  // Signing out aborts the query, and its late response must not refill the cache.
  if (!context.signal.aborted) cacheRegisters(home.attendance.registers, requestTime);
  return home;
}

/** Also loads the class and child lists, which must open offline for a user who has only opened Home. */
export function useStaffHome(): ScreenQuery<StaffHome> {
  useClasses();
  useChildren();
  return useScreenQuery({ queryKey: STAFF_HOME_QUERY_KEY, queryFn: fetchStaffHome, refetchInterval: POLL_INTERVAL_MS });
}

export function useFamilyHome(): ScreenQuery<FamilyHome> {
  return useScreenQuery({ queryKey: ['family-home'], queryFn: getFamilyHome, refetchInterval: POLL_INTERVAL_MS });
}
