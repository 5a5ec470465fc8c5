import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { type Environment, EnvironmentContext } from '@/device/environment';
import { queryClient } from '@/lib/query-client';

void preventAutoHideAsync();

export function AppRoot(environment: Environment): ReactNode {
  return (
    <EnvironmentContext value={environment}>
      <QueryClientProvider client={queryClient}>
        <ExpoRoot context={require.context('./app')} />
      </QueryClientProvider>
    </EnvironmentContext>
  );
}
