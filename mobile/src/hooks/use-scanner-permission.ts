import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionResult } from '@/device/device-services';
import { useDeviceServices } from '@/device/environment';
import { showErrorToast } from '@/store/toast';

interface ScannerPermissionState {
  /** Undefined until the system has answered. */
  permission: PermissionResult | undefined;
  requestPermission: () => void;
}

/** Asks for the camera on mount, and checks again when the user returns from the system's settings. */
export function useScannerPermission(): ScannerPermissionState {
  const { scanner } = useDeviceServices();
  const [permission, setPermission] = useState<PermissionResult>();

  useEffect(() => {
    scanner.requestPermission().then(setPermission, showErrorToast);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') scanner.getPermission().then(setPermission, showErrorToast);
    });
    return () => subscription.remove();
  }, [scanner]);

  return { permission, requestPermission: () => void scanner.requestPermission().then(setPermission, showErrorToast) };
}
