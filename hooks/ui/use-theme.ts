import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Colors, type ColorScheme } from '@/constants/theme';

/** A screen that stays lit, such as a wall, can provide 'light' to its own subtree. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}

/** Builds a style sheet once per colour scheme, and returns the hook that picks the current one. */
export function createStyleHook<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  buildStyles: (colors: Colors) => Styles & Parameters<typeof StyleSheet.create>[0],
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
