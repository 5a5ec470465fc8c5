import { useEffect } from 'react';
import { AppState } from 'react-native';
import { type DebouncedState, useDebouncedCallback } from 'use-debounce';

const SAVE_DELAY_MS = 1000;
const MAX_SAVE_DELAY_MS = 5000;

/** Calls `saveValue` with the latest value when input pauses, when the app leaves the foreground, and on unmount. */
export function useAutosave<Value>(saveValue: (value: Value) => void): DebouncedState<(value: Value) => void> {
  const scheduleSave = useDebouncedCallback(saveValue, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', scheduleSave.flush);
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [scheduleSave]);
  return scheduleSave;
}
