import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useAppLifecycle } from '@/hooks/use-app-lifecycle';
import { setInterfaceLanguage } from '@/hooks/use-language';
import { useNotificationPolling } from '@/hooks/use-notifications';
import { useIsKiosk, useIsSignedIn } from '@/store/session';

import { STACK_OPTIONS } from './stack-layout';

export function RootNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isKiosk = useIsKiosk();
  const { role, language, isGuardian = false, schoolErasureDate } = useAccount().data ?? {};
  const isSchoolClosed = Boolean(schoolErasureDate);
  useAppLifecycle();
  useNotificationPolling();

  useEffect(() => {
    if (language) setInterfaceLanguage(language);
  }, [language]);

  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={isKiosk}>
        <Stack.Screen name="kiosk" />
      </Stack.Protected>
      <Stack.Protected guard={!isKiosk}>
        <Stack.Screen name="invite" />
        <Stack.Screen name="reset-password" />
        <Stack.Screen name="privacy-notice" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn && !isKiosk}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
      <Stack.Protected guard={isSchoolClosed}>
        <Stack.Screen name="school-closed" />
      </Stack.Protected>
      <Stack.Protected guard={!isSchoolClosed}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'principal' || role === 'teacher'}>
          <Stack.Screen name="(staff)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'principal'}>
          <Stack.Screen name="(principal)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'parent' || isGuardian}>
          <Stack.Screen name="(guardian)" />
        </Stack.Protected>
      </Stack.Protected>
    </Stack>
  );
}
