export const colors = {
  primary: '#1F5FD6',
  success: '#0E7A4E',
  warning: '#925700',
  error: '#C22B43',
  accent: '#6743C9',
  neutral: '#526688',
  highlight: '#FFC64A',
  text: '#172F57',
  textSecondary: '#526688',
  onSolid: '#FFFFFF',
  onSolidSecondary: '#EEF4FE',
  onSolidOverlay: 'rgba(255, 255, 255, 0.14)',
  onSolidShade: 'rgba(0, 0, 0, 0.18)',
  page: '#EAF2FE',
  surface: '#FFFFFF',
  card: 'rgba(255, 255, 255, 0.8)',
  divider: '#E3EBF7',
  inputBorder: '#C5D4EC',
  track: '#DCE6F7',
  skeleton: 'rgba(52, 92, 160, 0.13)',
  backdrop: 'rgba(23, 47, 87, 0.42)',
} as const;

export type ColorName = keyof typeof colors;

/** Text in `foreground` goes on `container`, and text in `onSolid` goes on `solid`. */
export const tones = {
  primary: { foreground: colors.primary, container: '#E2ECFD', solid: colors.primary, onSolid: colors.onSolid },
  success: { foreground: colors.success, container: '#DDF4E8', solid: colors.success, onSolid: colors.onSolid },
  warning: { foreground: colors.warning, container: '#FFF0CF', solid: colors.highlight, onSolid: colors.text },
  error: { foreground: colors.error, container: '#FDE6E9', solid: colors.error, onSolid: colors.onSolid },
  accent: { foreground: colors.accent, container: '#EDE7FD', solid: colors.accent, onSolid: colors.onSolid },
  neutral: { foreground: colors.neutral, container: '#EAF0F9', solid: colors.neutral, onSolid: colors.onSolid },
} as const;

export type Tone = keyof typeof tones;

const PAGE_END_COLOR = '#F1F3FC';

export const gradients = {
  page: ['#DCEBFC', colors.page, PAGE_END_COLOR],
  /** Hides the content that scrolls below the floating tab bar. */
  pageFade: [`${PAGE_END_COLOR}00`, PAGE_END_COLOR, PAGE_END_COLOR],
  leadCard: ['#2568E0', '#1748AE'],
} as const;
