/** The brand colours of PDFs, e-mails and link pages. */
export const COLORS = {
  primary: '#1F5FD6',
  primaryContainer: '#E2ECFD',
  success: '#0E7A4E',
  successContainer: '#DDF4E8',
  warning: '#925700',
  warningContainer: '#FFF0CF',
  error: '#C22B43',
  errorContainer: '#FDE6E9',
  neutral: '#526688',
  neutralContainer: '#EAF0F9',
  highlight: '#FFC64A',
  highlightContainer: '#FFF8E6',
  text: '#172F57',
  divider: '#E3EBF7',
  page: '#EAF2FE',
  surface: '#FFFFFF',
} as const;
