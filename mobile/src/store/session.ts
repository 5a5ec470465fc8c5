import { create } from 'zustand';

interface SessionState {
  token: string | null;
  /** Whether `token` is a kiosk's and not a user's. */
  isKiosk: boolean;
  /** Set when the server answers 401 to `token`, until the session is ended. */
  isTokenRejected: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, isKiosk: false, isTokenRejected: false }));

/** Nobody is signed in on a kiosk. */
export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null && !state.isKiosk);
}

export function useIsKiosk(): boolean {
  return useSessionStore((state) => state.isKiosk);
}
