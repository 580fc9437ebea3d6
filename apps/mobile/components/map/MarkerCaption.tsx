import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { MAX_CAPTION_FONT_SCALE, MAX_CAPTION_WIDTH } from '../../lib/map/caption-size';
import { radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface MarkerCaptionProps {
  children: ReactNode;
}

/** The pill of text beside a map marker. */
export function MarkerCaption({ children }: MarkerCaptionProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.pill, { backgroundColor: colors.card }]}>
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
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
