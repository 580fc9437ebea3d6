import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

interface ListHeaderProps {
  /** True above `ListGroupItem` rows, whose list has no gap of its own. */
  isGrouped?: boolean;
  children: ReactNode;
}

export function ListHeader({ isGrouped, children }: ListHeaderProps) {
  return <View style={[styles.header, isGrouped && styles.grouped]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  grouped: { paddingBottom: spacing.md },
});
