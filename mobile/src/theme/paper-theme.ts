import type { MD3Theme } from 'react-native-paper';
import { configureFonts, useTheme } from 'react-native-paper';

import { colors } from './colors';
import { typography } from './typography';

/** Extends Paper's default theme. Importing `MD3LightTheme` instead would put all of Paper into the bundle. */
export function usePaperTheme(): MD3Theme {
  const defaultTheme = useTheme();
  return {
    ...defaultTheme,
    fonts: configureFonts({ config: { fontFamily: typography.body.fontFamily, fontWeight: 'normal' } }),
    colors: {
      ...defaultTheme.colors,
      primary: colors.primary,
      error: colors.error,
      surface: colors.surface,
      onSurface: colors.text,
      inverseSurface: colors.text,
      inverseOnSurface: colors.onSolid,
      backdrop: colors.backdrop,
    },
  };
}
