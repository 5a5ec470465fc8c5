import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's back button open the previous step. On the first step it leaves the screen as usual. */
export function useBackButtonSteps(stepIndex: number, selectStep: (stepIndex: number) => void): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    if (!isFocused || stepIndex === 0) return false;
    selectStep(stepIndex - 1);
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
