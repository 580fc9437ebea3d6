import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const CONFIRM_TRAVEL_RATIO = 0.75;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface SlideToConfirmProps {
  label: string;
  onConfirm: () => void;
}

/** Ignores taps, so that an accidental touch cannot confirm. Screen readers can activate it. */
export function SlideToConfirm({ label, onConfirm }: SlideToConfirmProps) {
  const { colors } = useTheme();
  const [railWidth, setRailWidth] = useState(0);
  const offset = useSharedValue(0);
  const maxOffset = Math.max(railWidth - sizes.button, sizes.button);

  const slide = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, maxOffset)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= maxOffset * CONFIRM_TRAVEL_RATIO) scheduleOnRN(onConfirm);
      offset.set(withTiming(0));
    });

  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const labelStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / maxOffset }));

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onConfirm()}
      onAccessibilityTap={() => onConfirm()}
      style={[styles.track, { backgroundColor: colors.controlFill }]}
    >
      <View
        onLayout={({ nativeEvent }) => setRailWidth(nativeEvent.layout.width)}
        style={styles.rail}
      >
        <Animated.View style={[styles.label, labelStyle]}>
          <AppText variant="headline" isCentered selectable={false}>
            {label}
          </AppText>
        </Animated.View>
        <GestureDetector gesture={slide}>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.danger }, thumbStyle]}>
            <Icon name="chevron-double-right" color={colors.onAccent} />
          </Animated.View>
        </GestureDetector>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: radii.pill },
  rail: { minHeight: sizes.button, justifyContent: 'center' },
  label: { paddingLeft: sizes.button, paddingRight: spacing.sm },
  thumb: {
    position: 'absolute',
    left: 0,
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
