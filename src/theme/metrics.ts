export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  /** Horizontal margin of every screen and sheet. */
  gutter: 20,
} as const;

export const radii = {tile: 16, card: 24, sheet: 36, pill: 999} as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  row: 60,
  iconSmall: 16,
  icon: 22,
  iconLarge: 32,
  iconStroke: 1.75,
} as const;

export const opacities = {pressed: 0.65, disabled: 0.4} as const;
