import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, sizes } from '../../theme/tokens';

interface InputBoxProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

export function InputBox({ isFocused, hasError, children }: InputBoxProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: colors.separator },
        isFocused && { borderColor: colors.accent },
        hasError && { borderColor: colors.danger },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    borderWidth: sizes.border,
    borderRadius: radii.card,
  },
});
