import {StyleSheet} from 'react-native';

/** The outline and text styles that the input controls share. */
export const buildInputStyles = ({colors, radii, sizes, spacing, typography}) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 14,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focusedBox: {borderColor: colors.accent},
    invalidBox: {borderColor: colors.red},
    textInput: {
      ...typography.input,
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      color: colors.text,
      // The box shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
