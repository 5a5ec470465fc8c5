import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/device/environment';
import { i18n } from '@/i18n/i18n';
import { outbox } from '@/outbox/outbox';
import { endSession, renewTokenIfDue } from '@/session/session';
import { useConnectionStore, useIsOnline } from '@/store/connection';
import { useSessionStore } from '@/store/session';
import { showToast } from '@/store/toast';

/** A kiosk stays in the foreground for weeks, so its renewal cannot wait for a change of app state. */
const RENEWAL_CHECK_INTERVAL_MS = 60 * 60_000;

// NetInfo's own reachability test calls a third party's server. The app's requests show reachability instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function subscribeToNetwork(): () => void {
  return NetInfo.addEventListener(({ isConnected }) => {
    useConnectionStore.setState({ hasNetwork: isConnected !== false, isServerReachable: true });
  });
}

/** Connects the app state and the network state to queries, the outbox and the session. */
export function useAppLifecycle(): void {
  const deviceServices = useDeviceServices();
  const isForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
  const isOnline = useIsOnline();
  const hasToken = useSessionStore((state) => state.token !== null);
  const isTokenRejected = useSessionStore((state) => state.isTokenRejected);

  useEffect(subscribeToNetwork, []);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    if (!hasToken || !isOnline || !isForeground) return;
    void outbox.flush();
    // A failed renewal is tried again at the next check.
    const checkRenewal = (): void => void renewTokenIfDue(deviceServices).catch(() => undefined);
    checkRenewal();
    const timer = setInterval(checkRenewal, RENEWAL_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasToken, isOnline, isForeground, deviceServices]);

  useEffect(() => {
    if (!isTokenRejected) return;
    void endSession(deviceServices);
    showToast(i18n.t('errors.codes.UNAUTHENTICATED'));
  }, [isTokenRejected, deviceServices]);
}
