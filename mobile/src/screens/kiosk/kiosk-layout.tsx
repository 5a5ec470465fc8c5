import { type ReactNode, useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useDeviceServices } from '@/device/environment';

import { StackLayout } from '../root/stack-layout';

/** Keeps the screen on and disables Android's back button, for every route of the kiosk. */
export function KioskLayout(): ReactNode {
  const { keepScreenAwake } = useDeviceServices();
  useEffect(() => keepScreenAwake(), [keepScreenAwake]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
  return <StackLayout />;
}
