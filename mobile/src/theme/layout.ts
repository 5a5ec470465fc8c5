export const radii = { tiny: 8, small: 14, medium: 18, large: 24, extraLarge: 28, round: 999 } as const;

export const spacing = { tiny: 4, small: 8, gap: 12, card: 16, page: 20 } as const;

export const sizes = { touchTarget: 44, button: 56, maxContentWidth: 640 } as const;

export const shadows = {
  control: '0 1px 2px rgba(52, 92, 160, 0.08), 0 3px 10px rgba(52, 92, 160, 0.10)',
  card: '0 2px 4px rgba(52, 92, 160, 0.07), 0 10px 24px rgba(52, 92, 160, 0.12)',
  /** For the last row of a virtualised card. It falls below the row only, so it does not darken the row above. */
  cardEnd: '0 18px 20px -12px rgba(52, 92, 160, 0.18)',
  floating: '0 4px 10px rgba(52, 92, 160, 0.10), 0 22px 48px rgba(52, 92, 160, 0.22)',
} as const;
