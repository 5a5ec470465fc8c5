import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { clockStore, getCurrentTime } from '@/lib/clock';

/** Returns the server-corrected time, updated every `intervalMs` and whenever the screen or the app is shown. */
export function useCurrentTime(intervalMs = 60_000): Date {
  const [time, setTime] = useState(getCurrentTime);
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setTime(getCurrentTime());
      updateTime();
      const timer = setInterval(updateTime, intervalMs);
      const appStateSubscription = AppState.addEventListener('change', updateTime);
      const unsubscribeFromClock = clockStore.subscribe(updateTime);
      return () => {
        clearInterval(timer);
        appStateSubscription.remove();
        unsubscribeFromClock();
      };
    }, [intervalMs]),
  );
  return time;
}
