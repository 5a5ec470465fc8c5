import type { QueryCacheNotifyEvent, QueryFilters, QueryKey } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/request-error';

import { runDatabaseOperation } from './local-database';
import { queryClient } from './query-client';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

interface CachedQueryRow {
  query_key: string;
  data: string;
  updated_at: number;
}

let unsubscribe: (() => void) | undefined;

function deleteStoredQuery(queryHash: string): Promise<unknown> {
  return runDatabaseOperation((database) =>
    database.runAsync('delete from cached_queries where query_key = ?', [queryHash]),
  );
}

/** One row per query, so a response rewrites only its own data. */
async function persistQueryEvent(userId: string, event: QueryCacheNotifyEvent): Promise<void> {
  if (event.type !== 'updated' || event.query.meta?.isSensitive) return;
  const { queryHash, state } = event.query;
  if (event.action.type === 'success') {
    const values = [userId, queryHash, JSON.stringify(state.data), state.dataUpdatedAt];
    await runDatabaseOperation((database) =>
      database.runAsync('insert or replace into cached_queries values (?, ?, ?, ?)', values),
    );
  } else if (event.action.type === 'error' && hasErrorCode(state.error, 'NOT_FOUND', 'FORBIDDEN')) {
    await deleteStoredQuery(queryHash);
  }
}

/** Loads the user's cached responses into the query client and stores each later one. */
export async function openQueryCache(userId: string): Promise<void> {
  const rows = await runDatabaseOperation(async (database) => {
    await database.runAsync('delete from cached_queries where user_id <> ? or updated_at < ?', [
      userId,
      Date.now() - MAX_AGE_MS,
    ]);
    return database.getAllAsync<CachedQueryRow>('select * from cached_queries');
  });
  for (const row of rows) {
    queryClient.setQueryData(JSON.parse(row.query_key) as QueryKey, JSON.parse(row.data), {
      updatedAt: row.updated_at,
    });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
  unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    // A full disk loses only the offline copy of a response.
    persistQueryEvent(userId, event).catch(console.warn);
  });
}

export async function clearQueryCache(): Promise<void> {
  unsubscribe?.();
  queryClient.clear();
  await runDatabaseOperation((database) => database.runAsync('delete from cached_queries'));
}

/** Deletes the matching queries from memory and from disk. */
export async function deleteCachedQueries(filters: QueryFilters): Promise<void> {
  const queries = queryClient.getQueryCache().findAll(filters);
  queryClient.removeQueries(filters);
  await Promise.all(queries.map((query) => deleteStoredQuery(query.queryHash)));
}
