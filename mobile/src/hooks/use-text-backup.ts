import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { queryClient } from '@/lib/query-client';
import { deleteCachedQueries } from '@/lib/query-persistence';

/**
 * Keeps an unsaved text if Android ends the process in the background, and passes it to `onRestore` at the next mount.
 * Unmounting deletes it. It is stored in the query cache, which belongs to one user and is cleared at sign-out.
 */
export function useTextBackup(backupKey: string, getText: () => string, onRestore: (text: string) => void): void {
  const readText = useEffectEvent(getText);
  const restoreText = useEffectEvent(onRestore);
  useEffect(() => {
    const queryKey = ['text-backup', backupKey];
    const storedText = queryClient.getQueryData<string>(queryKey);
    if (storedText) restoreText(storedText);
    const subscription = AppState.addEventListener('change', () => queryClient.setQueryData(queryKey, readText()));
    return () => {
      subscription.remove();
      deleteCachedQueries({ queryKey }).catch(console.warn);
    };
  }, [backupKey]);
}
