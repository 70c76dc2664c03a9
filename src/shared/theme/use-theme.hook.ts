import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './theme.constant';

export const ThemeOverrideContext = createContext<Theme | null>(null);

/** Returns the system's theme, unless an ancestor overrides it. */
export function useTheme(): Theme {
  const themeOverride = useContext(ThemeOverrideContext);
  const systemTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return themeOverride ?? systemTheme;
}
