import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';

interface ContentStyleOptions {
  /** Removes the gap between children, for rows of `ListGroupItem`. */
  isGrouped?: boolean;
}

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function useContentStyle({ isGrouped }: ContentStyleOptions = {}): ViewStyle {
  const insets = useSafeAreaInsets();

  return {
    flexGrow: 1,
    gap: isGrouped ? 0 : spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: insets.bottom + spacing.xl,
  };
}
