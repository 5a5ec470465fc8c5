import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

import { spacing } from '@/theme';

export const TabBarHeightContext = createContext(0);

/** The height at the bottom of a screen's body that the tab bar or the home indicator covers. */
export const BodyInsetContext = createContext(0);

export function useBodyPadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.tiny,
    paddingBottom: use(BodyInsetContext) + spacing.page + spacing.small,
  };
}
