import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { guardDoubleTap } from './double-tap-guard';
import { useIsTextLarge } from './use-is-text-large';

interface ListRowProps {
  title: string;
  titleAccessory?: ReactNode;
  subtitle?: string | null;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Replaces the chevron. Rendered beside the row's button, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Replaces the text of a pressable row for screen readers. */
  label?: string;
  isDestructive?: boolean;
  /** Removes the horizontal padding, for a container that has its own. */
  isFlush?: boolean;
  /** Rendered under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleAccessory,
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  onPress,
  label,
  isDestructive,
  isFlush,
  children,
}: ListRowProps) {
  const { colors } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const isTextLarge = useIsTextLarge();
  const rowStyle = [styles.row, !isFlush && styles.padded, isTextLarge && styles.wrapping];
  const mainStyle = [styles.main, isTextLarge && styles.wideMain];
  const trailingStyle = [styles.trailing, isTextLarge && styles.wideTrailing];
  const trailingContent = trailing ? <View style={trailingStyle}>{trailing}</View> : null;
  const mainContent = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            variant="headline"
            color={isDestructive ? 'danger' : 'text'}
            style={styles.title}
          >
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle}>
        <View style={mainStyle}>{mainContent}</View>
        {trailingContent}
      </View>
    );
  }

  const hasChevron = !trailing && !isDestructive;
  const pressHandlers = {
    onPress: guardDoubleTap(onPress),
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
  };

  // The outer Pressable only extends the touch target; screen readers focus the inner one.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      {...pressHandlers}
      style={[rowStyle, isPressed && { backgroundColor: colors.fill }]}
    >
      <Pressable role="button" aria-label={label} {...pressHandlers} style={mainStyle}>
        {mainContent}
      </Pressable>
      {trailingContent}
      {hasChevron && <Icon name="chevron-right" color={colors.secondaryText} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  padded: { paddingHorizontal: spacing.lg },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '55%',
    paddingVertical: spacing.xs,
  },
  // With large text, a trailing element that leaves the title too little width wraps under it.
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  wideMain: { minWidth: '70%' },
  wideTrailing: { maxWidth: '100%', paddingVertical: spacing.sm },
});
