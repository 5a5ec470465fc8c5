import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/screen';
import { QueryContent } from '@/components/states/query-content';
import { useAccount } from '@/hooks/use-account';
import { useIsSignedIn } from '@/store/session';

export function StartScreen(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const account = useAccount();
  if (!isSignedIn) return <Redirect href="/sign-in" />;
  return (
    <Screen>
      <QueryContent query={account} skeleton="dashboard">
        {({ role }) => <Redirect href={role === 'parent' ? '/today' : '/home'} />}
      </QueryContent>
    </Screen>
  );
}
