import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { nativeDeviceServices } from '@/device/native-device-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

registerRootComponent(() => <AppRoot apiUrl={apiUrl} deviceServices={nativeDeviceServices} />);
