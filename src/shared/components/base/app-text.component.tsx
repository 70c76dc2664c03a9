import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorToken,
  type TextVariant,
  TYPOGRAPHY,
  useTheme,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

const MAX_FONT_SCALE = 2;

const DEFAULT_COLORS: Record<TextVariant, ColorToken> = {
  display: 'text',
  heading: 'text',
  header: 'text',
  title: 'text',
  body: 'text',
  bodySmall: 'textSecondary',
  label: 'textSecondary',
  caption: 'textSecondary',
  sectionLabel: 'textMuted',
};

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant],
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'] },
  ...TYPOGRAPHY,
});
