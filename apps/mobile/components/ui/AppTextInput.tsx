import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes, typography } from '../../theme/tokens';

interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input that fills a row. Its container draws the background and the focus state. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors, colorScheme } = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontSize: typography.body.fontSize,
  },
});
