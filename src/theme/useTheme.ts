import memoize from 'lodash/memoize.js';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { light, type Theme } from './palettes';

export const ThemeContext = createContext(light);

export const useTheme = () => use(ThemeContext);

/** Makes a hook that gives the styles for the current theme, built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
