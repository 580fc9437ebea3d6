import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/core/use-theme';
import { spacing } from '../../theme/tokens';

interface CenteredPageProps {
  children: ReactNode;
}

/** A whole-screen state that is shown outside any navigator. */
export function CenteredPage({ children }: CenteredPageProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Equal padding keeps the launch screen's mark where the splash screen drew it.
  const paddingVertical = Math.max(insets.top, insets.bottom, spacing.lg);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[styles.content, { paddingVertical }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
