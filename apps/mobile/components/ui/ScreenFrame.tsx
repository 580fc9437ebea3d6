import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/core/use-theme';
import { spacing } from '../../theme/tokens';
import { OfflineNotice } from './OfflineNotice';

interface ScreenFrameProps {
  header: ReactNode;
  children: ReactNode;
}

/** The background, safe area and pinned header that screens and forms share. */
export function ScreenFrame({ header, children }: ScreenFrameProps) {
  const { colors } = useTheme();

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      <View style={styles.header}>
        {header}
        <OfflineNotice />
      </View>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
