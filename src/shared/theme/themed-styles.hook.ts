import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './theme.constant';
import { useTheme } from './use-theme.hook';

/** Builds a style sheet once per theme and returns the hook that selects it. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
