import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { spacing } from '../../theme/tokens';

interface SeparatorProps {
  isInset?: boolean;
}

export function Separator({ isInset }: SeparatorProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, isInset && styles.inset, { backgroundColor: colors.separator }]} />
  );
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
  inset: { marginHorizontal: spacing.lg },
});
