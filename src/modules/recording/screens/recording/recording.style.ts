import type { ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SPACING } from '../../../../shared/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  landscapeScreen: { flexDirection: 'row' },
  overlay: { flex: 1, gap: SPACING.small },
  messages: { flex: 1, alignItems: 'center', gap: 10, overflow: 'hidden' },
  portraitPanel: {
    gap: SPACING.gap,
    paddingTop: SPACING.gap,
    backgroundColor: colors.overlayPanel,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  landscapePanel: {
    paddingLeft: SPACING.card,
    backgroundColor: colors.overlayPanel,
  },
  portraitControls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
  },
  landscapeControls: {
    flex: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'space-evenly',
  },
}));

/** Keeps the content inside the safe area, while the video and the panel reach the edges. */
export function getInsetStyles(
  { top, right, bottom, left }: EdgeInsets,
  isLandscape: boolean,
): { overlay: ViewStyle; panel: ViewStyle } {
  const overlay = {
    paddingTop: Math.max(top + 4, SPACING.card),
    paddingLeft: Math.max(left, SPACING.card),
    paddingRight: SPACING.card,
  };
  const paddingBottom = Math.max(bottom, SPACING.card);
  return isLandscape
    ? {
        overlay: { ...overlay, paddingBottom },
        panel: {
          paddingTop: top,
          paddingRight: Math.max(right, SPACING.card),
          paddingBottom: bottom,
        },
      }
    : { overlay, panel: { paddingBottom } };
}
