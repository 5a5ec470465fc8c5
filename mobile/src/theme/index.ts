export { colors, gradients, tones, type ColorName, type Tone } from './colors';
export { radii, shadows, sizes, spacing } from './layout';
export { getMaximumFontScale, typography, type TextVariant } from './typography';
