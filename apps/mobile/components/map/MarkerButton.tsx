import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../../theme/tokens';
import { guardDoubleTap } from '../ui/double-tap-guard';

/** Exceeds the size of any screen. */
const PRESS_RETENTION_OFFSET_PT = 10_000;
const TAP_SLOP_PT = 16;

interface MarkerButtonProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * Replaces `Touchable` inside a map marker. On iOS, React Native measures every marker at the map's
 * origin, so any movement of the finger appears to leave the button. This button retains the press
 * everywhere, and tells a tap from a pan by the distance that the finger moved.
 */
export function MarkerButton({ onPress, style, ...pressableProps }: MarkerButtonProps) {
  const pressStart = useRef<{ pageX: number; pageY: number }>(null);

  function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    pressStart.current = { pageX, pageY };
  }

  function handlePress(event?: GestureResponderEvent) {
    const start = pressStart.current;
    const end = event?.nativeEvent;
    // A screen reader activates the button with no position.
    const movedPt =
      start && end?.pageX ? Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY) : 0;
    if (movedPt > TAP_SLOP_PT) return;
    guardDoubleTap(onPress)(event);
  }

  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      {...pressableProps}
      pressRetentionOffset={PRESS_RETENTION_OFFSET_PT}
      onPressIn={handlePressIn}
      onPress={onPress && handlePress}
      style={({ pressed }) => [style, pressed && onPress && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
