import { darkColors, lightColors, type Colors } from '@tercet/tokens/colors';
import type { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = { light: buildStyles(lightColors), dark: buildStyles(darkColors) };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
