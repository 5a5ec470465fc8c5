import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import { nativeDeviceServices } from '@/device/native-device-services';

import { browserDeviceServices } from './browser/browser-device-services';
import { trackBrowserFontScale } from './browser/browser-font-scale';
import { TestLogins } from './test-logins';

const isBrowser = Platform.OS === 'web';

/** The API is on the host that served the bundle. The end-to-end tests name their own in `localStorage`. */
function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '4000';
  if (isBrowser) return localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${port}`;
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${port}`;
}

function DevApp(): ReactNode {
  const deviceServices = isBrowser ? browserDeviceServices : nativeDeviceServices;
  return <AppRoot apiUrl={getApiUrl()} deviceServices={deviceServices} signInFooter={<TestLogins />} />;
}

if (isBrowser) trackBrowserFontScale();
registerRootComponent(DevApp);
