import { createThemedStyles, RADIUS, SIZE, SPACING } from '../../theme';

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.card,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  boxWithButton: { paddingRight: 4 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.gap,
    color: colors.text,
    fontSize: 16,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 104, maxHeight: 160, textAlignVertical: 'top' },
  value: { flex: 1, fontSize: 16 },
}));
