import { createContext, type ReactNode, use } from 'react';

import type { DeviceServices } from './device-services';

/** What an entry point supplies to the app. */
export interface Environment {
  apiUrl: string;
  deviceServices: DeviceServices;
  /** Rendered below the sign-in form. */
  signInFooter?: ReactNode;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = use(EnvironmentContext);
  if (!environment) throw new Error('useEnvironment was called outside AppRoot');
  return environment;
}

export function useDeviceServices(): DeviceServices {
  return useEnvironment().deviceServices;
}
