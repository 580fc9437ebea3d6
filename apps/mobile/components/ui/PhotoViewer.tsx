import { clamp } from 'es-toolkit/math/clamp';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/core/use-theme';
import { formatListCount } from '../../lib/i18n/list-count';
import { sizes, spacing } from '../../theme/tokens';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Tag } from './Tag';
import { ZoomablePhoto } from './ZoomablePhoto';

const RENDERED_PAGE_COUNT = 3;

interface PhotoViewerProps {
  urls: readonly string[];
  initialIndex: number;
  /** True when `urls` is cut. `onLoadMore` is then called near its end. */
  hasMore?: boolean;
  onLoadMore?: () => void;
  onClose: () => void;
  /** `onPress` receives the index of the visible photo. */
  action?: { icon: IconName; label: string; onPress: (index: number) => void };
}

/** Covers the screen for as long as it is mounted. */
export function PhotoViewer({
  urls,
  initialIndex,
  hasMore = false,
  onLoadMore,
  onClose,
  action,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const total = formatListCount({ items: urls, hasMore });
  const visibleIndex = clamp(pageIndex, 0, urls.length - 1);

  return (
    <Modal
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.mediaBackground }]}>
        <FlatList
          horizontal
          pagingEnabled
          data={urls}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={RENDERED_PAGE_COUNT}
          onEndReached={onLoadMore}
          keyExtractor={(url) => url}
          getItemLayout={(_urls, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item: url, index }) => (
            <ZoomablePhoto
              url={url}
              label={t('photoViewer.photo', { position: index + 1, total })}
              width={width}
              height={height}
              isZoomed={isZoomed}
              onZoomedChange={setIsZoomed}
            />
          )}
        />
        <View style={[styles.toolbar, { top: insets.top }]}>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          {urls.length > 1 && (
            <Tag
              tone="neutral"
              label={t('photoViewer.position', { position: visibleIndex + 1, total })}
            />
          )}
          <View style={styles.action}>
            {action && (
              <IconButton
                icon={action.icon}
                label={action.label}
                onPress={() => action.onPress(visibleIndex)}
              />
            )}
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  action: { width: sizes.touchTarget },
});
