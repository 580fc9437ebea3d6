import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { GoBackButton } from './GoBackButton';
import { OfflineNotice } from './OfflineNotice';
import { ScreenFooter } from './ScreenFooter';
import { StatusBarFade } from './StatusBarFade';
import { MAX_TITLE_FONT_SCALE } from './TitleBar';
import { useContentStyle } from './use-content-style';

const HERO_FADE_HEIGHT = 64;

const HERO_FADE_OUT_OFFSET = 140;
/** The scroll offset at which the hero has faded out, before text can pass under the header. */
const OPAQUE_HEADER_OFFSET = 200;
/** The scroll offset at which the page's own heading has passed under the header. */
const HEADER_TITLE_OFFSET = 260;

interface HeroScreenProps {
  /** Repeats the page's heading in the header once it has scrolled out of view. */
  title: string;
  hero: ReactNode;
  /** Blends the hero's lower edge into the page. Not for a map, whose attribution is there. */
  isHeroFaded?: boolean;
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function HeroScreen({
  title,
  hero,
  isHeroFaded,
  headerAction,
  footer,
  children,
}: HeroScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const heroCoverStyle = useAnimatedStyle(() => {
    const offsets = [HERO_FADE_OUT_OFFSET, OPAQUE_HEADER_OFFSET];
    return { opacity: interpolate(scrollOffset.get(), offsets, [0, 1], 'clamp') };
  });
  const headerCoverStyle = useAnimatedStyle(() => ({
    opacity: scrollOffset.get() >= OPAQUE_HEADER_OFFSET ? 1 : 0,
  }));
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.get() >= HEADER_TITLE_OFFSET,
    (isVisible, wasVisible) => {
      if (isVisible !== wasVisible) scheduleOnRN(setIsTitleVisible, isVisible);
    },
  );
  const backgroundStyle = { backgroundColor: colors.background };
  // The keyword `transparent` is transparent black, which turns a gradient grey on iOS.
  const transparentBackground = `${colors.background}00`;

  return (
    <View style={[styles.screen, backgroundStyle]}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <StatusBarFade />
        <Animated.View style={[styles.cover, backgroundStyle, headerCoverStyle]} />
        <GoBackButton />
        {isTitleVisible && (
          <AppText
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            isCentered
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={styles.headerActions}>{headerAction}</View>
      </View>
      <Animated.ScrollView onScroll={handleScroll} keyboardShouldPersistTaps="handled">
        <View style={styles.hero}>
          {hero}
          {isHeroFaded && (
            <LinearGradient
              colors={[transparentBackground, colors.background]}
              style={styles.heroFade}
            />
          )}
          <Animated.View style={[styles.cover, backgroundStyle, heroCoverStyle]} />
        </View>
        <View style={[contentStyle, !isHeroFaded && styles.contentBelowEdge]}>
          <OfflineNotice />
          {children}
        </View>
      </Animated.ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  title: { flex: 1, alignSelf: 'center' },
  headerActions: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  hero: { height: sizes.hero, overflow: 'hidden' },
  heroFade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: HERO_FADE_HEIGHT,
    pointerEvents: 'none',
  },
  contentBelowEdge: { paddingTop: spacing.lg },
});
