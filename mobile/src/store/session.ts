import { create } from 'zustand';

interface SessionState {
  token: string | null;
  /** Set when the server answers 401 to `token`, until the session is ended. */
  isTokenRejected: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, isTokenRejected: false }));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}
