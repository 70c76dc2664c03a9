import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { DARK_THEME } from './theme.constant';
import { ThemeOverrideContext } from './use-theme.hook';

/** Forces the dark theme on `children`, and on the status bar while mounted. */
export function DarkThemeProvider({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <ThemeOverrideContext value={DARK_THEME}>
      <StatusBar barStyle="light-content" />
      {children}
    </ThemeOverrideContext>
  );
}
