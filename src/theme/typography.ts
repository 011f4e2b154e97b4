import type {TextStyle} from 'react-native';

/** PostScript names. A style selects a weight by family, never by `fontWeight`. */
const fonts = {
  light: 'Figtree-Light',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
} as const;

interface TextVariantDefinition {
  style: TextStyle;
  maxFontSizeMultiplier: number;
}

function defineVariant(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxFontSizeMultiplier: number,
  extraStyle?: TextStyle,
): TextVariantDefinition {
  return {
    style: {
      fontFamily,
      fontSize,
      lineHeight,
      includeFontPadding: false,
      ...extraStyle,
    },
    maxFontSizeMultiplier,
  };
}

const TABULAR: TextStyle = {fontVariant: ['tabular-nums']};

// Arguments: family, size, line height, largest system text scale.
export const typography = {
  /** The time on the alarm and in the editor. */
  clock: defineVariant(fonts.light, 80, 94, 1, {...TABULAR, letterSpacing: -3}),
  /** "AM" or "PM" beside `clock` numerals. */
  dayPeriod: defineVariant(fonts.light, 24, 30, 1, {letterSpacing: 0}),
  /** Numerals inside the ring. */
  display: defineVariant(fonts.light, 62, 72, 1.1, {letterSpacing: -2}),
  stat: defineVariant(fonts.light, 44, 52, 1.2, {letterSpacing: -1}),
  /** The unit beside `display` numerals, and the pacer's word. */
  unit: defineVariant(fonts.light, 30, 38, 1.2, {letterSpacing: 0}),
  brand: defineVariant(fonts.medium, 42, 50, 1.2, {letterSpacing: -1.2}),
  title: defineVariant(fonts.medium, 30, 36, 1.4, {letterSpacing: -0.6}),
  heading: defineVariant(fonts.medium, 21, 27, 1.6, {letterSpacing: -0.2}),
  lead: defineVariant(fonts.regular, 19, 26, 1.8),
  header: defineVariant(fonts.semiBold, 17, 22, 1.4),
  /** Text inside the ring or the header, where space cannot grow. */
  compact: defineVariant(fonts.regular, 16, 22, 1.2),
  compactStrong: defineVariant(fonts.medium, 16, 22, 1.2),
  /** Buttons and card titles. */
  label: defineVariant(fonts.semiBold, 17, 22, 2),
  body: defineVariant(fonts.regular, 16, 22, 2),
  bodyStrong: defineVariant(fonts.medium, 16, 22, 2),
  subtitle: defineVariant(fonts.regular, 15, 21, 2),
  caption: defineVariant(fonts.regular, 13, 18, 2),
  captionStrong: defineVariant(fonts.semiBold, 13, 18, 2),
  /** Text in a cell that cannot grow: a weekday, a calendar day, a chart axis. */
  cell: defineVariant(fonts.medium, 14, 18, 1.3),
  fine: defineVariant(fonts.regular, 12, 16, 1.5),
} as const;
export type TextVariant = keyof typeof typography;
