import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from '@/theme';

export const themes = {
  light: { dark: false, colors: palettes.light },
  dark: { dark: true, colors: palettes.dark },
};

export type Theme = typeof themes.light;

// One listener for the whole app: with one in each component, some miss a change and keep the old colours.
export const ThemeContext = createContext(themes.light);

export const useTheme = () => use(ThemeContext);

/** Builds a style sheet for each palette once, and returns the hook that picks between them. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T) {
  const light = StyleSheet.create(build(palettes.light));
  const dark = StyleSheet.create(build(palettes.dark));
  return function useStyles(): T {
    return useTheme().dark ? dark : light;
  };
}
