import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';
import { fontFamily, radius, size, spacing, typography } from './tokens';

const tokens = { fontFamily, radius, size, spacing, typography };

export type ColorScheme = 'light' | 'dark';
export type Theme = typeof tokens & Palette & { colorScheme: ColorScheme };

export const themes: Record<ColorScheme, Theme> = {
  light: { ...tokens, ...lightPalette, colorScheme: 'light' },
  dark: { ...tokens, ...darkPalette, colorScheme: 'dark' },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles of `styleFactory` for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  styleFactory: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (theme: Theme): Styles =>
    (stylesByScheme[theme.colorScheme] ??= StyleSheet.create(styleFactory(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
