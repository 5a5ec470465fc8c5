import type { MD3Theme } from 'react-native-paper';
import { configureFonts, useTheme } from 'react-native-paper';

import { colors } from './colors';
import { typography } from './typography';

const THEME_OVERRIDES = {
  fonts: configureFonts({ config: { fontFamily: typography.body.fontFamily, fontWeight: 'normal' } }),
  colors: {
    primary: colors.primary,
    error: colors.error,
    surface: colors.surface,
    onSurface: colors.text,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onSolid,
    backdrop: colors.backdrop,
  },
};

/** Extends Paper's default theme. Importing `MD3LightTheme` instead would put all of Paper into the bundle. */
export function usePaperTheme(): MD3Theme {
  return useTheme(THEME_OVERRIDES);
}
