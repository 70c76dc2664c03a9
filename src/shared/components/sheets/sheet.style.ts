import { createThemedStyles, RADIUS, SPACING } from '../../theme';

export const useSheetStyles = createThemedStyles(({ colors }) => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handleIndicator: { width: 36, backgroundColor: colors.toggleTrack },
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: SPACING.small, fontSize: 20 },
  closeButton: { alignSelf: 'flex-start', marginRight: -10 },
}));
