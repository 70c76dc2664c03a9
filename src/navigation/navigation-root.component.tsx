import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { SheetProvider } from '../shared/components';
import { useTheme } from '../shared/theme';

/** Sheets render at their provider, so it sits below the navigation and account contexts. */
export function NavigationRoot({ children }: PropsWithChildren): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}
