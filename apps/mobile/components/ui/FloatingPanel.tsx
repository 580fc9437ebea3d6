import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { Grabber } from './Grabber';
import { Touchable } from './Touchable';

const DRAG_THRESHOLD = 16;

interface PanelHandleProps {
  isMinimized: boolean;
  onMinimizedChange: (isMinimized: boolean) => void;
}

function PanelHandle({ isMinimized, onMinimizedChange }: PanelHandleProps) {
  const { t } = useTranslation();
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(({ velocityY }) => onMinimizedChange(velocityY > 0));

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.handle}>
        <Touchable
          aria-label={isMinimized ? t('panel.expand') : t('panel.minimize')}
          aria-expanded={!isMinimized}
          onPress={() => onMinimizedChange(!isMinimized)}
          style={styles.handleTarget}
        >
          <Grabber />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

interface FloatingPanelProps extends Partial<PanelHandleProps> {
  /** Receives the height that the panel covers, including its margins. */
  onHeightChange?: (height: number) => void;
  /** `background` suits a panel that contains cards. */
  surface?: 'card' | 'background';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The inset card over a map. The caller chooses which `children` remain while it is minimised. */
export function FloatingPanel({
  onHeightChange,
  isMinimized = false,
  onMinimizedChange,
  surface = 'card',
  style,
  children,
}: FloatingPanelProps) {
  const { colors } = useTheme();

  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
      style={[styles.frame, style]}
    >
      <View style={[styles.panel, { backgroundColor: colors[surface] }]}>
        {onMinimizedChange ? (
          <PanelHandle isMinimized={isMinimized} onMinimizedChange={onMinimizedChange} />
        ) : (
          <Grabber />
        )}
        <View style={styles.content}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, padding: spacing.sm, pointerEvents: 'box-none' },
  panel: { ...shadows.sheet, flexGrow: 1, flexShrink: 1, borderRadius: radii.sheet },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  // The touch target overlaps the middle of the first row, which leaves that row's controls free.
  handle: { zIndex: 1, alignSelf: 'center', width: '45%', marginBottom: -spacing.xl },
  handleTarget: { height: sizes.touchTarget },
});
