import { createThemedStyles } from '../theme/createThemedStyles';

export const useFieldStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  control: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  inputText: { fontSize: 16, color: colors.text },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.dangerText },
  select: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  selectValue: { flex: 1 },
}));
