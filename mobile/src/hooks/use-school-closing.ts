import { useMutation } from '@tanstack/react-query';

import { getAccount } from '@/api/endpoints/account';
import { closeSchool, reopenSchool } from '@/api/endpoints/school';
import { ACCOUNT_QUERY_KEY, queryClient } from '@/lib/query-client';

import type { Mutation } from './types';

/** The account's `schoolErasureDate` decides which routes exist. Both writes can be repeated if this fails. */
async function reloadAccount(): Promise<void> {
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, await getAccount());
}

export function useCloseSchool(): Mutation<string> {
  return useMutation({ mutationFn: (schoolName) => closeSchool(schoolName).then(reloadAccount) });
}

export function useReopenSchool(): Mutation {
  return useMutation({ mutationFn: () => reopenSchool().then(reloadAccount) });
}
