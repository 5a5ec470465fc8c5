import { useMutation, useQuery } from '@tanstack/react-query';

import { changePassword, getAccount, updateAccount } from '@/api/endpoints/account';
import type { Account, AccountChanges, PasswordChange } from '@/api/types';
import { useDeviceServices } from '@/device/environment';
import { ACCOUNT_QUERY_KEY, queryClient } from '@/lib/query-client';
import { saveToken } from '@/session/session';
import { useIsSignedIn } from '@/store/session';

import type { Mutation, ScreenQuery } from './types';

const ACCOUNT_STALE_TIME_MS = 5 * 60_000;

export function useAccount(): ScreenQuery<Account> {
  const isSignedIn = useIsSignedIn();
  const { data, error, refetch } = useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => getAccount(),
    enabled: isSignedIn,
    staleTime: ACCOUNT_STALE_TIME_MS,
    meta: { isUnaffectedByWrites: true },
  });
  return { data: isSignedIn ? data : undefined, error, refetch };
}

export function useIsPrincipal(): boolean {
  return useAccount().data?.role === 'principal';
}

/** Whether the Professional features are read-only, as they are on Standard. */
export function useIsReadOnlyPlan(): boolean {
  return useAccount().data?.hasProfessionalFeatures === false;
}

/** Call after a write that can change the signed-in user's own role, class, school name or guardian links. */
export function invalidateAccount(): void {
  void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
}

export function useUpdateAccount(): Mutation<AccountChanges, Account> {
  return useMutation({
    mutationFn: updateAccount,
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
  });
}

export function useChangePassword(): Mutation<PasswordChange> {
  const deviceServices = useDeviceServices();
  return useMutation({
    mutationFn: async (change) => saveToken(deviceServices, (await changePassword(change)).token),
    meta: { skipsInvalidation: true },
  });
}
