import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { MAX_CAPTION_WIDTH } from '../../lib/map/caption-size';
import type { Side } from '../../lib/map/screen-boxes';
import { spacing } from '../../theme/tokens';

interface MarkerCaptionsProps {
  side: Side;
  children: ReactNode;
}

/**
 * Drawn outside its parent, because a native marker takes every touch within its own bounds. The
 * parent must centre its children.
 */
export function MarkerCaptions({ side, children }: MarkerCaptionsProps) {
  return (
    <View aria-hidden style={[styles.captions, styles[side]]}>
      {children}
    </View>
  );
}

const BELOW: ViewStyle = { top: '100%', marginTop: -spacing.xxs };
const ABOVE: ViewStyle = { bottom: '100%', marginBottom: -spacing.xxs };

const styles = StyleSheet.create({
  captions: {
    position: 'absolute',
    width: MAX_CAPTION_WIDTH,
    gap: spacing.xxs,
    pointerEvents: 'none',
  },
  right: { left: '100%', alignItems: 'flex-start', marginLeft: spacing.xxs },
  left: { right: '100%', alignItems: 'flex-end', marginRight: spacing.xxs },
  bottom: { ...BELOW, alignItems: 'center' },
  bottomRight: { ...BELOW, left: 0, alignItems: 'flex-start' },
  bottomLeft: { ...BELOW, right: 0, alignItems: 'flex-end' },
  top: { ...ABOVE, alignItems: 'center' },
  topRight: { ...ABOVE, left: 0, alignItems: 'flex-start' },
  topLeft: { ...ABOVE, right: 0, alignItems: 'flex-end' },
});
