import type { UseMutationResult } from '@tanstack/react-query';

export type Mutation<Variables = void, Result = unknown> = UseMutationResult<Result, Error, Variables>;

/** The part of a query result that screens use. */
export interface ScreenQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Item> extends ScreenQuery<Item[]> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}
