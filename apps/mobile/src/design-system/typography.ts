import { PixelRatio, Platform, type TextStyle } from 'react-native';

const ROOT_FONT_SIZE_PX = 16;

/** Phones scale text themselves. Browsers apply the user's font size only to relative units. */
function toFontUnits(sizePx: number): number {
  return Platform.OS === 'web' ? (`${sizePx / ROOT_FONT_SIZE_PX}rem` as unknown as number) : sizePx;
}

/** Returns a length that grows with the user's font size, by a factor of at most `maxScale`. */
export function scaleWithFontSize(length: number, maxScale: number): number {
  if (Platform.OS !== 'web') return length * Math.min(PixelRatio.getFontScale(), maxScale);
  return `min(${toFontUnits(length)}, ${length * maxScale}px)` as unknown as number;
}

function createFontMetrics(
  fontSizePx: number,
  lineHeightPx: number,
): Pick<TextStyle, 'fontSize' | 'lineHeight'> {
  return { fontSize: toFontUnits(fontSizePx), lineHeight: toFontUnits(lineHeightPx) };
}

export const MONOSPACE_FONT_FAMILY = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace',
});

/** The sizes are `rem` strings on the web, so they are not operands for arithmetic. */
export const typography = {
  title: { ...createFontMetrics(26, 32), fontWeight: '700', letterSpacing: -0.4 },
  heading: { ...createFontMetrics(20, 26), fontWeight: '600', letterSpacing: -0.2 },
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
