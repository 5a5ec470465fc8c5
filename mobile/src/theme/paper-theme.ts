import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './colors';
import { typography } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: typography.body.fontFamily, fontWeight: 'normal' } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    error: colors.error,
    surface: colors.surface,
    onSurface: colors.text,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onSolid,
    backdrop: colors.backdrop,
  },
};
