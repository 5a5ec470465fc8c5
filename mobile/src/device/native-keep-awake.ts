import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** A failure only lets the screen turn off as it normally would. */
export function keepScreenAwake(): () => void {
  activateKeepAwakeAsync().catch(console.warn);
  return () => void deactivateKeepAwake().catch(console.warn);
}
