import type { TextStyle } from 'react-native';

import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';

/** One family per weight: with a numeric `fontWeight`, Android falls back to Roboto. */
export const fontAssets = { 'Inter-Regular': interRegular, 'Inter-SemiBold': interSemiBold, 'Inter-Bold': interBold };

export const typography = {
  clock: { fontFamily: 'Inter-Bold', fontSize: 112, lineHeight: 124, letterSpacing: -4, fontVariant: ['tabular-nums'] },
  figure: { fontFamily: 'Inter-Bold', fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: 'Inter-Bold', fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  header: { fontFamily: 'Inter-Bold', fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  rowTitle: { fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 21 },
  control: { fontFamily: 'Inter-SemiBold', fontSize: 14, lineHeight: 19 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  time: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18, fontVariant: ['tabular-nums'] },
  tag: { fontFamily: 'Inter-SemiBold', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_SCALED_FONT_SIZE = 30;

/** Body text follows the phone's font setting to twice its size. Text that is large already grows less. */
export function getMaximumFontScale(variant: TextVariant): number {
  return Math.max(1, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}
