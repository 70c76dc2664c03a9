export type { ColorToken, Tone } from './colors.constant';
export { DarkThemeProvider } from './dark-theme-provider.component';
export { RADIUS, SIZE, SPACING } from './layout.constant';
export { DARK_THEME, type Theme } from './theme.constant';
export { createThemedStyles } from './themed-styles.hook';
export { getScoreTone } from './tone.util';
export { type TextVariant, TYPOGRAPHY } from './typography.constant';
export { ThemeOverrideContext, useTheme } from './use-theme.hook';
