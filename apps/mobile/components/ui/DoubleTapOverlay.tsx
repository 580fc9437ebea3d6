import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTapStore } from '../../stores/tap-store';
import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from './double-tap-guard';

/**
 * Covers the last tap's position for the duration of a double tap. It protects the controls of
 * libraries, which cannot use `guardDoubleTap`: the tab bar, headers, backdrops and the map.
 */
export function DoubleTapOverlay() {
  const lastTap = useTapStore((state) => state.lastTap);
  const [expiredTap, setExpiredTap] = useState(lastTap);

  useEffect(() => {
    if (!lastTap) return;
    const timer = setTimeout(() => setExpiredTap(lastTap), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [lastTap]);

  if (!lastTap || lastTap === expiredTap) return null;
  const position = {
    left: lastTap.pageX - DOUBLE_TAP_RADIUS,
    top: lastTap.pageY - DOUBLE_TAP_RADIUS,
  };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      {/* On Android, gestures pass through a transparent view that has no gesture of its own. */}
      <GestureDetector gesture={Gesture.Tap()}>
        <View collapsable={false} style={[styles.overlay, position]} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'box-none' },
  overlay: { position: 'absolute', width: 2 * DOUBLE_TAP_RADIUS, height: 2 * DOUBLE_TAP_RADIUS },
});
