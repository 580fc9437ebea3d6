import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

const MAX_TITLE_FONT_SCALE = 1.4;

interface TitleBarProps {
  title: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

/** Both sides take the width of the wider one, which centres the title on the screen. */
export function TitleBar({ title, leading, trailing }: TitleBarProps) {
  const [leadingWidth, setLeadingWidth] = useState(sizes.touchTarget);
  const [trailingWidth, setTrailingWidth] = useState(0);
  const sideStyle = { minWidth: Math.max(leadingWidth, trailingWidth) };

  return (
    <View style={styles.bar}>
      <View style={[styles.leading, sideStyle]}>
        <View onLayout={({ nativeEvent }) => setLeadingWidth(nativeEvent.layout.width)}>
          {leading}
        </View>
      </View>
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
  title: { flex: 1 },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
});
