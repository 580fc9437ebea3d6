import type { GestureResponderEvent } from 'react-native';
import { useTapStore } from '../../stores/tap-store';

export const DOUBLE_TAP_INTERVAL_MS = 600;
export const DOUBLE_TAP_RADIUS = 24;

/**
 * Wraps `onPress` so that it ignores the second tap of a double tap. Taps are compared by screen
 * position, because the first one can put another control, row or screen under the finger. A tap
 * on a control that `isRepeatable` does not suppress the next one.
 */
export function guardDoubleTap(onPress: (() => void) | undefined, isRepeatable = false) {
  return (event?: GestureResponderEvent): void => {
    // A screen reader or a keyboard activates a control with no position.
    if (!event?.nativeEvent.pageX) return onPress?.();

    const { pageX, pageY } = event.nativeEvent;
    const { timeStamp } = event;
    const { lastTap } = useTapStore.getState();
    const isSecondTap =
      lastTap !== null &&
      timeStamp - lastTap.timeStamp < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_RADIUS;
    if (isSecondTap) return;

    if (!isRepeatable) useTapStore.setState({ lastTap: { pageX, pageY, timeStamp } });
    onPress?.();
  };
}
