import type { ViewStyle } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useContentStyle } from '../ui/use-content-style';

/** The `contentContainerStyle` of a scroll view of fields, which need wider gaps than cards. */
export function useFormContentStyle(): ViewStyle {
  return { ...useContentStyle(), gap: spacing.xl, paddingTop: spacing.md };
}
