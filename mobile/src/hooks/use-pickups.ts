import { useMutation } from '@tanstack/react-query';

import {
  getPickupLog,
  logPickupByLookup,
  scanPickupCode,
  scanPickupCodeAtKiosk,
  voidPickup,
  voidPickupAtKiosk,
} from '@/api/endpoints/pickup';
import type { PickupLogEntry, PickupScanResult } from '@/api/types';

import type { Mutation, ScreenQuery } from './types';
import { useScreenQuery } from './use-screen-query';

const POLL_INTERVAL_MS = 30_000;

export function usePickupLog(date: string): ScreenQuery<PickupLogEntry[]> {
  return useScreenQuery({
    queryKey: ['pickup-log', date],
    queryFn: () => getPickupLog(date),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useScanPickupCode(): Mutation<string, PickupScanResult> {
  return useMutation({ mutationFn: scanPickupCode });
}

export function useLogPickupByLookup(): Mutation<string, PickupScanResult> {
  return useMutation({ mutationFn: logPickupByLookup });
}

export function useVoidPickup(): Mutation<string> {
  return useMutation({ mutationFn: voidPickup });
}

export function useScanPickupCodeAtKiosk(): Mutation<string, PickupScanResult> {
  return useMutation({ mutationFn: scanPickupCodeAtKiosk });
}

export function useVoidPickupAtKiosk(): Mutation<string> {
  return useMutation({ mutationFn: voidPickupAtKiosk });
}
