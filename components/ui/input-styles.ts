import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-theme';

/** The box and text styles that text, search and picker fields share. */
export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: SIZE.field,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.borderEdge,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // The box draws its own focus border, so a hardware keyboard needs no second outline.
  text: { ...TEXT_STYLES.input, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
}));
