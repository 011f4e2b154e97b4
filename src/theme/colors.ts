export const colors = {
  text: '#FFFFFF',
  textSecondary: '#B9CBD8',
  textError: '#FFB4AB',
  accent: '#FFD79A',
  onAccent: '#2B1D3F',
  primary: '#FFFFFF',
  onPrimary: '#123C54',
  alert: '#A3302F',
  alertBorder: '#C2605A',
  /** Shown behind every screen, including during navigation transitions. */
  background: '#141A36',
  black: '#000000',
  /** Bed Check: the background, and the light that lets the camera see a face. */
  darkRoom: '#120E1A',
  warmLight: '#F2B27A',
  moon: '#FFE9C4',
  teal: '#7FD6D0',
  /** Marks and bars of late nights. */
  slate: '#93A9BF',
  card: 'rgba(255, 255, 255, 0.07)',
  control: 'rgba(255, 255, 255, 0.12)',
  border: 'rgba(255, 255, 255, 0.1)',
  outline: 'rgba(255, 255, 255, 0.5)',
  track: 'rgba(255, 255, 255, 0.16)',
  accentTint: 'rgba(255, 215, 154, 0.1)',
  accentBorder: 'rgba(255, 215, 154, 0.35)',
  /** Behind text that stands on the horizon's glow. */
  scrim: 'rgba(3, 5, 13, 0.45)',
  /** A card that can scroll over the horizon's glow. */
  sceneCard: 'rgba(22, 52, 68, 0.92)',
  backdrop: 'rgba(3, 5, 13, 0.72)',
} as const;

export const textTones = {
  primary: colors.text,
  secondary: colors.textSecondary,
  accent: colors.accent,
  error: colors.textError,
  onPrimary: colors.onPrimary,
  onAccent: colors.onAccent,
} as const;
export type TextTone = keyof typeof textTones;

/** Evenly spaced stops. */
export const gradients = {
  screen: ['#141A36', '#1E2746', '#113D56', '#044A5B'],
  sheet: ['#1E2746', '#113D56', '#044A5B'],
  ring: [colors.accent, colors.teal],
  medal: ['#FFF0D2', '#EDB96F'],
} as const;

export const scenePalettes = {
  dusk: {
    sky: ['#141A36', '#1E2746', '#113D56', '#0B6273'],
    hills: '#0D3A4E',
    pines: '#082434',
    lake: ['#0A4A5C', '#071A2B'],
    glow: '#7FD6D0',
  },
  sunset: {
    sky: ['#17142F', '#2E1F47', '#693450', '#D9805F'],
    hills: '#43254A',
    pines: '#1E1430',
    lake: ['#66374B', '#130F26'],
    glow: '#FFB37A',
  },
  night: {
    sky: ['#03050D', '#070C1C', '#0A1A2C', '#0B2A3A'],
    hills: '#071B29',
    pines: '#030D16',
    lake: ['#07202E', '#02050B'],
    glow: '#2B6C78',
  },
} as const;
export type SceneVariant = keyof typeof scenePalettes;
