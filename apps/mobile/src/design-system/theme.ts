import {
  Dimensions,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { createContext, use } from 'react';
import { palettes, type Colors } from './colors.ts';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { inset: 6, panel: 12, sheet: 24, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MAX_COLUMN_WIDTH = 820;
const MIN_WIDE_WINDOW_WIDTH = 768;
/** The shorter side of the largest phone's screen is below this. */
const MIN_TABLET_SCREEN_SIDE = 500;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

/** One subscription to the system's color scheme serves every component. */
export const ThemeContext = createContext(themes.light);

export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for the current color scheme's style sheet, which is built on first use. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(defineStyles: (theme: Theme) => Styles): () => Styles {
  const styleSheets: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (styleSheets[theme.scheme] ??= StyleSheet.create(defineStyles(theme)));
  };
}

/** True on tablets and in desktop windows, which have a sidebar and centered sheets. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
}

/** Uses the screen's size, because an on-screen keyboard makes a tablet's window as low. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = Dimensions.get('screen');
  const windowWidth = useWindowDimensions().width;
  return Math.min(width, height) < MIN_TABLET_SCREEN_SIDE && windowWidth >= MIN_TABLET_SCREEN_SIDE;
}
