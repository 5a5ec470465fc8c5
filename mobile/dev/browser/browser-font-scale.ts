import { Dimensions, type ScaledSize } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

/** React Native for Web always reports a `fontScale` of 1. After a resize, the browser's font size stands in for it. */
export function trackBrowserFontScale(): void {
  Dimensions.addEventListener('change', ({ window }: { window: ScaledSize }) => {
    window.fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
  });
}
