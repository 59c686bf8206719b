import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePreferences } from '@/lib/preferences';
import { palettes } from './colours';
import { radius, size, space } from './metrics';
import { textScales, typography } from './typography';

/** A window narrower than this, measured in normal-sized text, has no room for ornaments. */
const ROOMY_WIDTH = 310;

const buildTheme = (dark: boolean, textScale: number, cramped: boolean, reducedMotion: boolean) => ({
  ...palettes[dark ? 'dark' : 'light'],
  type: typography(textScale),
  space,
  radius,
  size,
  dark,
  textScale,
  /** Large text on a small phone: icons and padding give way to words. */
  cramped,
  reducedMotion,
});

export type Theme = ReturnType<typeof buildTheme>;
export type Colour = keyof Theme['colours'];

const ThemeContext = createContext(buildTheme(false, 1, false, false));

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preferences = usePreferences();
  const systemScheme = useColorScheme();
  const dark = (preferences.theme === 'system' ? systemScheme : preferences.theme) === 'dark';
  const textScale = textScales[preferences.textSize];
  const reducedMotion = useReducedMotion() || preferences.reducedMotion;
  const { width, fontScale } = useWindowDimensions();
  const cramped = width / textScale / fontScale < ROOMY_WIDTH;
  const theme = buildTheme(dark, textScale, cramped, reducedMotion);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);

/** Returns a hook whose style sheet is built once per theme, however many components call it. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const sheets = new WeakMap<Theme, T>();
  const buildSheet = (theme: Theme) => {
    const sheet = StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    const theme = useTheme();
    return sheets.get(theme) ?? buildSheet(theme);
  };
}
