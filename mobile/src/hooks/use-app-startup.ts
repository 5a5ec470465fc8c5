import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { setApiUrl } from '@/api/http-client';
import { type Environment, useEnvironment } from '@/device/environment';
import { setUploadFileServices } from '@/outbox/operations/uploads';
import { restorePreferences } from '@/session/preferences';
import { restoreSession } from '@/session/session';
import { fontAssets } from '@/theme/typography';

async function startApp({ apiUrl, deviceServices }: Environment): Promise<void> {
  setApiUrl(apiUrl);
  setUploadFileServices(deviceServices);
  // If the fonts fail to load, the app runs with the system font.
  await Promise.all([
    loadAsync(fontAssets).catch(console.warn),
    restorePreferences(deviceServices),
    restoreSession(deviceServices),
  ]);
}

/** Returns whether the first screen can render. A failure is thrown to the error boundary. */
export function useAppStartup(): boolean {
  const environment = useEnvironment();
  const [result, setResult] = useState<{ error?: unknown }>();

  useEffect(() => {
    startApp(environment)
      .then(() => setResult({}))
      .catch((error: unknown) => setResult({ error }))
      .finally(hideSplashScreen);
  }, [environment]);

  if (result?.error) throw new Error('App startup failed', { cause: result.error });
  return result !== undefined;
}
