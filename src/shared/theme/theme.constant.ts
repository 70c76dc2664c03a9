import { mapValues } from 'es-toolkit/object';

import {
  type Colors,
  DARK_COLORS,
  LIGHT_BANNER_COLORS,
  LIGHT_COLORS,
  LIGHT_TINT_TEXT_COLORS,
  type Tone,
} from './colors.constant';

interface Tint {
  background: string;
  bannerBackground: string;
  border: string;
  text: string;
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tints: Record<Tone, Tint>;
}

const HEX_ALPHA_11_PERCENT = '1C';
const HEX_ALPHA_30_PERCENT = '4D';

function createTheme(colors: Colors, isDark: boolean): Theme {
  const tints = mapValues(LIGHT_TINT_TEXT_COLORS, (lightTextColor, tone) => ({
    background: colors[tone] + HEX_ALPHA_11_PERCENT,
    bannerBackground: isDark
      ? colors[tone] + HEX_ALPHA_11_PERCENT
      : LIGHT_BANNER_COLORS[tone],
    border: colors[tone] + HEX_ALPHA_30_PERCENT,
    text: isDark ? colors[tone] : lightTextColor,
  }));
  return { isDark, colors, tints };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);
