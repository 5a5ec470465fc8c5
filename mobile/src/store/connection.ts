import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** Whether the latest request got a response. A phone with a weak signal or no airtime has a network but no route. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ hasNetwork: true, isServerReachable: true }));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.hasNetwork && state.isServerReachable);
}
