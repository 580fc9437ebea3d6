import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../hooks/core/use-theme';
import { opacities, radii, shadows, sizes, spacing } from '../../theme/tokens';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 28;
const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 160;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/**
 * Moves only when `value` does. The native switch flips on touch and then springs back, which
 * misreports a setting, such as location sharing, that waits for a confirmation.
 */
export function Toggle({ label, value, onChange, isDisabled = false }: ToggleProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.success : colors.separator }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onMedia }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TRACK_WIDTH, height: sizes.touchTarget, justifyContent: 'center' },
  track: { padding: spacing.xxs, borderRadius: radii.pill },
  thumb: { ...shadows.floating, width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
  disabled: { opacity: opacities.disabled },
});
