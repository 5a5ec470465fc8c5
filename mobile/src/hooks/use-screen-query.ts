import { type QueryKey, useInfiniteQuery, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Page } from '@/api/request';
import { hasErrorCode, RequestError } from '@/api/request-error';
import { queryClient } from '@/lib/query-client';

import type { PagedQuery, ScreenQuery } from './types';

/** Cached data outlives a failed refetch, unless the record is gone or the user has lost access to it. */
function isAccessLost(error: Error | null): boolean {
  return hasErrorCode(error, 'NOT_FOUND', 'FORBIDDEN');
}

/** A query that fetches, polls and renders only while its screen is focused. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>): ScreenQuery<Data> {
  const { data, error, refetch } = useQuery({ subscribed: useIsFocused(), ...options });
  return { data: isAccessLost(error) ? undefined : data, error, refetch };
}

/**
 * For an ID number or a link's token. The data is fetched once, and neither persisted nor kept after its screen closes.
 * The query stays subscribed under another screen, as losing the data would unmount a form.
 */
export function useSensitiveQuery<Data>(queryKey: QueryKey, queryFn: () => Promise<Data>): ScreenQuery<Data> {
  return useScreenQuery({
    queryKey,
    queryFn,
    staleTime: 'static',
    gcTime: 0,
    subscribed: true,
    meta: { isSensitive: true },
  });
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
  });
  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return {
    data: isAccessLost(error) ? undefined : data?.pages.flatMap((page) => page.items),
    error,
    refetch,
    hasNextPage,
    loadNextPage,
  };
}

/** Has data once both queries have. */
export function combineQueries<First, Second>(
  first: ScreenQuery<First>,
  second: ScreenQuery<Second>,
): ScreenQuery<[First, Second]> {
  return {
    data: first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}

/** Selects one item of a list query. An id that the loaded list lacks is a `NOT_FOUND` error. */
export function selectListItem<Item extends { id: string }>(query: ScreenQuery<Item[]>, id: string): ScreenQuery<Item> {
  const item = query.data?.find((candidate) => candidate.id === id);
  return { ...query, data: item, error: query.data && !item ? new RequestError('NOT_FOUND', 404) : query.error };
}

/** For pull to refresh on a screen whose sections have queries of their own. */
export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}
