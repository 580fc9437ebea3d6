import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { GoBackButton } from './GoBackButton';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { TitleBar } from './TitleBar';

interface ScreenProps {
  title: string;
  /** Makes a pushed screen's title a button. */
  onTitlePress?: () => void;
  variant?: 'tab' | 'pushed';
  headerAction?: ReactNode;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  onTitlePress,
  variant = 'pushed',
  headerAction,
  footer,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isTab = variant === 'tab';

  const header = isTab ? (
    <View style={styles.tabHeader}>
      <AppText role="heading" variant="largeTitle" style={styles.fill}>
        {title}
      </AppText>
      {headerAction}
    </View>
  ) : (
    <TitleBar
      title={title}
      onTitlePress={onTitlePress}
      leading={<GoBackButton />}
      trailing={headerAction}
    />
  );

  return (
    <ScreenFrame header={header}>
      {/* The keyboard covers the home bar, so the offset cancels the footer's inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        // On iOS, a screen that a notification opens above a form is a sheet, offset from the top.
        automaticOffset={Platform.OS === 'ios'}
        keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
        style={styles.fill}
      >
        <View style={styles.fill}>{children}</View>
        {footer ? <ScreenFooter isAboveTabBar={isTab}>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
