import { hashKey, MutationCache, type Query, QueryClient, type QueryKey } from '@tanstack/react-query';

import { isRejection, type RequestErrorCode } from '@/api/request-error';
import { useConnectionStore } from '@/store/connection';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data off the phone's disk. */
      isSensitive?: boolean;
      /** Exempts the query from the invalidation that follows every write. */
      isUnaffectedByWrites?: boolean;
    };
    mutationMeta: {
      /** For a mutation that changes no cached data, or updates the cache itself. */
      skipsInvalidation?: boolean;
    };
  }
}

export const ACCOUNT_QUERY_KEY = ['account'];

const STALE_TIME_MS = 30_000;

function isAffectedByWrites(query: Query): boolean {
  return !query.meta?.isUnaffectedByWrites;
}

/** Marks cached data stale. The focused screen refetches now, and every other screen when it is next shown. */
export function invalidateScreenQueries(): void {
  void queryClient.invalidateQueries({ predicate: isAffectedByWrites });
}

/** Applies a write that the server accepted to the query that shows it, and marks the other queries stale. */
export async function applyWriteToCache<Data>(queryKey: QueryKey, applyWrite: (data: Data) => Data): Promise<void> {
  // A response that is in flight may predate the write. A first load has nothing to apply the write to.
  if (queryClient.getQueryData(queryKey) === undefined) void queryClient.resetQueries({ queryKey, exact: true });
  else await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<Data>(queryKey, (data) => (data === undefined ? undefined : applyWrite(data)));
  await queryClient.invalidateQueries({
    predicate: (query) => isAffectedByWrites(query) && query.queryHash !== hashKey(queryKey),
    refetchType: 'none',
  });
}

export function refetchInvalidatedQueries(): void {
  void queryClient.refetchQueries({ type: 'active', predicate: (query) => query.state.isInvalidated });
}

/** A write that the plan forbids shows that the cached account is outdated. Refetching it makes screens read-only. */
export function refreshPlanAfterRejection(errorCode: RequestErrorCode): void {
  if (errorCode === 'PLAN_UPGRADE_REQUIRED') void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
}

export const queryClient = new QueryClient({
  mutationCache: new MutationCache({
    onError: (error) => {
      if (isRejection(error)) refreshPlanAfterRejection(error.code);
    },
    onSuccess: (_data, _variables, _context, mutation) => {
      if (!mutation.meta?.skipsInvalidation) invalidateScreenQueries();
    },
  }),
  defaultOptions: {
    // With `networkMode: 'always'`, an offline request fails and the screen says so, instead of waiting.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
      retry: (failureCount, error) =>
        failureCount < 1 && !isRejection(error) && useConnectionStore.getState().hasNetwork,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
