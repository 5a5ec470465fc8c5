import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
const NARROW_LAYOUT_MAX_WIDTH = 320;

/** Whether a line holds few letters, because the phone is very small or its text is enlarged. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= NARROW_LAYOUT_MAX_WIDTH;
}

export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return height < Math.min(width, TABLET_MIN_SIDE);
}

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}
