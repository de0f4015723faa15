import { createStyles } from '../shared/theme';

/** The box and text styles that all input fields share. */
export const useInputStyles = createStyles(
  ({ borderWidths, colors, opacity, radii, sizes, spacing, typography }) => ({
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderWidth: borderWidths.thin,
      borderColor: colors.inputBorder,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primary,
      outlineColor: colors.primary,
      outlineStyle: 'solid',
      outlineWidth: borderWidths.thin,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
    disabled: { opacity: opacity.disabled },
    // No lineHeight: it misaligns the text of a single-line TextInput on iOS.
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: sizes.control * 2,
      maxHeight: sizes.control * 4,
      paddingVertical: spacing.md,
      lineHeight: typography.body.lineHeight,
      textAlignVertical: 'top',
    },
  }),
);
