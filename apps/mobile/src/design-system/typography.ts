import { PixelRatio, Platform, type TextStyle } from 'react-native';

const ROOT_FONT_SIZE_PX = 16;
/** Titles and headings start large and share a row with controls, so they grow less than other text. */
export const MAX_HEADING_SCALE = 1.6;

/** Returns the factor by which the user has enlarged text. */
export function getFontScale(): number {
  if (Platform.OS !== 'web') return PixelRatio.getFontScale();
  return Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_FONT_SIZE_PX;
}

/** Returns an upper estimate of the mean character width in the `label` variant. */
export function estimateCharacterWidth(): number {
  return 7.5 * getFontScale();
}

/** Phones scale text themselves. Browsers apply the user's font size only to relative units. */
function toFontUnits(sizePx: number, maxScale?: number): number {
  if (Platform.OS !== 'web') return sizePx;
  const size = `${sizePx / ROOT_FONT_SIZE_PX}rem`;
  return (maxScale ? `min(${size}, ${sizePx * maxScale}px)` : size) as unknown as number;
}

/** Returns a length that grows with the user's font size, by a factor of at most `maxScale`. */
export function scaleWithFontSize(length: number, maxScale: number): number {
  if (Platform.OS !== 'web') return length * Math.min(getFontScale(), maxScale);
  return toFontUnits(length, maxScale);
}

function createFontMetrics(
  fontSizePx: number,
  lineHeightPx: number,
  maxScale?: number,
): Pick<TextStyle, 'fontSize' | 'lineHeight'> {
  return {
    fontSize: toFontUnits(fontSizePx, maxScale),
    lineHeight: toFontUnits(lineHeightPx, maxScale),
  };
}

export const MONOSPACE_FONT_FAMILY = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace',
});

/** The sizes are `rem` strings on the web, so they are not operands for arithmetic. */
export const typography = {
  title: {
    ...createFontMetrics(26, 32, MAX_HEADING_SCALE),
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  heading: {
    ...createFontMetrics(20, 26, MAX_HEADING_SCALE),
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  body: createFontMetrics(16, 23),
  label: createFontMetrics(14, 20),
  caption: createFontMetrics(12, 16),
  section: {
    ...createFontMetrics(12, 16),
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: { ...createFontMetrics(13, 20), fontFamily: MONOSPACE_FONT_FAMILY },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
