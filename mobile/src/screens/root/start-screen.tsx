import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/screen';
import { QueryContent } from '@/components/states/query-content';
import { useAccount } from '@/hooks/use-account';
import { useIsKiosk, useIsSignedIn } from '@/store/session';

export function StartScreen(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isKiosk = useIsKiosk();
  const account = useAccount();
  if (isKiosk) return <Redirect href="/kiosk" />;
  if (!isSignedIn) return <Redirect href="/sign-in" />;
  if (account.data?.schoolErasureDate) return <Redirect href="/school-closed" />;
  return (
    <Screen>
      <QueryContent query={account} skeleton="dashboard">
        {({ role }) => <Redirect href={role === 'parent' ? '/today' : '/home'} />}
      </QueryContent>
    </Screen>
  );
}
