import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side } from '../../lib/map/screen-boxes';
import { spacing } from '../../theme/tokens';
import { MAX_CAPTION_WIDTH } from '../map/MarkerCaption';

interface MarkerCaptionsProps {
  side: Side;
  children: ReactNode;
}

/** Drawn outside its parent, because a native marker takes every touch within its own bounds. */
export function MarkerCaptions({ side, children }: MarkerCaptionsProps) {
  return (
    <View aria-hidden style={[styles.captions, styles[side]]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  captions: {
    position: 'absolute',
    width: MAX_CAPTION_WIDTH,
    gap: spacing.xxs,
    pointerEvents: 'none',
  },
  bottom: { top: '100%', alignItems: 'center', marginTop: -spacing.xxs },
  right: { left: '100%', alignItems: 'flex-start', marginLeft: spacing.xxs },
  left: { right: '100%', alignItems: 'flex-end', marginRight: spacing.xxs },
  top: { bottom: '100%', alignItems: 'center', marginBottom: -spacing.xxs },
});
