import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme/tokens';
import { CountBadge } from './CountBadge';
import { IconButton } from './IconButton';

interface BadgedIconButtonProps extends ComponentProps<typeof IconButton> {
  /** Hidden from screen readers, so `label` must state it. */
  count: number;
  badgeColor?: ColorName;
}

export function BadgedIconButton({ count, badgeColor, ...buttonProps }: BadgedIconButtonProps) {
  return (
    <View>
      <IconButton {...buttonProps} />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} color={badgeColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xs, end: -spacing.xs, pointerEvents: 'none' },
});
