import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const MAX_TITLE_FONT_SCALE = 1.4;

interface TitleBarProps {
  title: string;
  onTitlePress?: () => void;
  leading: ReactNode;
  trailing?: ReactNode;
}

/** Both sides take the width of the wider one, which centres the title on the screen. */
export function TitleBar({ title, onTitlePress, leading, trailing }: TitleBarProps) {
  const { colors } = useTheme();
  const [leadingWidth, setLeadingWidth] = useState(sizes.touchTarget);
  const [trailingWidth, setTrailingWidth] = useState(0);
  const sideStyle = { minWidth: Math.max(leadingWidth, trailingWidth) };
  const heading = (
    <AppText
      role="heading"
      variant="headline"
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </AppText>
  );

  return (
    <View style={styles.bar}>
      <View style={[styles.leading, sideStyle]}>
        <View onLayout={({ nativeEvent }) => setLeadingWidth(nativeEvent.layout.width)}>
          {leading}
        </View>
      </View>
      {onTitlePress ? (
        <Touchable aria-label={title} onPress={onTitlePress} style={styles.center}>
          {heading}
          <Icon name="chevron-right" size={sizes.iconSmall} color={colors.secondaryText} />
        </Touchable>
      ) : (
        <View style={styles.center}>{heading}</View>
      )}
      <View style={[styles.trailing, sideStyle]}>
        <View
          onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
          style={styles.bar}
        >
          {trailing}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1 },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
});
