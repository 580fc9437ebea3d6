import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export const MAX_CAPTION_WIDTH = 200;

interface MarkerCaptionProps {
  children: ReactNode;
}

/** The pill of text under a map marker. */
export function MarkerCaption({ children }: MarkerCaptionProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.pill, { backgroundColor: colors.card }]}>
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        color="text"
        isStrong
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: MAX_CAPTION_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
});
