import { useMutation } from '@tanstack/react-query';

import {
  exitKiosk,
  getKioskOverview,
  getKioskState,
  revokeKiosk,
  startKiosk,
  submitClockEvent,
} from '@/api/endpoints/kiosks';
import { hasErrorCode } from '@/api/request-error';
import type { ClockConfirmation, ClockCredentials, KioskOverview, KioskState } from '@/api/types';
import { useDeviceServices } from '@/device/environment';
import { queryClient } from '@/lib/query-client';
import { endSession, startKioskSession } from '@/session/session';

import type { Mutation, ScreenQuery } from './types';
import { useScreenQuery } from './use-screen-query';

const KIOSK_STATE_QUERY_KEY = ['kiosk-state'];

/** Also how soon a kiosk notices that it was revoked, or that its connection is back. */
const POLL_INTERVAL_MS = 15_000;

/** `today` is part of the key, so yesterday's code is never shown. */
export function useKioskOverview(today: string): ScreenQuery<KioskOverview> {
  return useScreenQuery({ queryKey: ['kiosk-overview', today], queryFn: getKioskOverview });
}

export function useStartKiosk(): Mutation<string> {
  const deviceServices = useDeviceServices();
  return useMutation({
    mutationFn: async (name) => startKioskSession(deviceServices, (await startKiosk(name)).token),
    meta: { skipsInvalidation: true },
  });
}

export function useRevokeKiosk(): Mutation<string> {
  return useMutation({ mutationFn: revokeKiosk });
}

export function useKioskState(): ScreenQuery<KioskState> {
  return useScreenQuery({ queryKey: KIOSK_STATE_QUERY_KEY, queryFn: getKioskState, refetchInterval: POLL_INTERVAL_MS });
}

async function refreshKioskAfterError(error: Error): Promise<void> {
  if (hasErrorCode(error, 'KIOSK_LOCKED', 'NOT_FOUND', 'PLAN_UPGRADE_REQUIRED')) {
    await queryClient.invalidateQueries({ queryKey: KIOSK_STATE_QUERY_KEY });
  }
}

export function useSubmitClockEvent(): Mutation<ClockCredentials, ClockConfirmation> {
  return useMutation({
    mutationFn: submitClockEvent,
    onError: refreshKioskAfterError,
    meta: { skipsInvalidation: true },
  });
}

export function useExitKiosk(): Mutation<string> {
  const deviceServices = useDeviceServices();
  return useMutation({
    mutationFn: exitKiosk,
    onSuccess: () => endSession(deviceServices),
    onError: refreshKioskAfterError,
    meta: { skipsInvalidation: true },
  });
}
