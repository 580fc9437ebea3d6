import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';

interface ScreenFooterProps {
  /** A tab bar already keeps the footer clear of the home bar. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

export function ScreenFooter({ isAboveTabBar, children }: ScreenFooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, !isAboveTabBar && { marginBottom: insets.bottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
