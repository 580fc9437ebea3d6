import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, spacing } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  /** Makes the whole card one button, so `children` must contain no control. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, label, style, children }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.card }, style];

  if (!onPress) {
    return (
      <View aria-label={label} style={cardStyle}>
        {children}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.card, gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
});
