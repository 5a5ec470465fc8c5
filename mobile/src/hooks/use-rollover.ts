import { useMutation } from '@tanstack/react-query';

import { previewRollover, runRollover } from '@/api/endpoints/rollovers';
import { isRejection } from '@/api/request-error';
import type { NewRollover, Rollover, RolloverPreview } from '@/api/types';
import { invalidateScreenQueries } from '@/lib/query-client';

import type { Mutation, ScreenQuery } from './types';
import { invalidateAccount } from './use-account';
import { useScreenQuery } from './use-screen-query';

export function useRolloverPreview(): ScreenQuery<RolloverPreview> {
  return useScreenQuery({ queryKey: ['rollover-preview'], queryFn: previewRollover, staleTime: 0 });
}

export function useRunRollover(): Mutation<NewRollover, Rollover> {
  return useMutation({
    mutationFn: runRollover,
    onSuccess: invalidateAccount,
    onError: (error) => {
      // The preview is outdated, for example because an earlier attempt succeeded and its response was lost.
      if (isRejection(error)) invalidateScreenQueries();
    },
  });
}
