import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { spacing } from '../../theme/tokens';

interface CenteredPageProps {
  children: ReactNode;
}

/** A whole-screen state that is shown outside any navigator. */
export function CenteredPage({ children }: CenteredPageProps) {
  const { colors } = useTheme();
  return <View style={[styles.page, { backgroundColor: colors.background }]}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
});
