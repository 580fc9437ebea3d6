import type { MediaSize } from '@crosspaws/domain/media/media';
import type { Dimensions } from '@crosspaws/domain/media/thumbnail';
import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { useImageSource } from './use-image-source';

interface StoredImageProps {
  url: string | null | undefined;
  /** `small` up to 64 points, `medium` in grids and lists, `full` across a detail screen. */
  size: MediaSize;
  /** Without a label the image is decorative. */
  label?: string;
  style: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
  /** Decodes every pixel, instead of only as many as the frame shows. */
  isZoomable?: boolean;
  fallback?: ReactNode;
  onLoad?: (dimensions: Dimensions) => void;
  /** Lies under the image, so it shows while the image loads. */
  children?: ReactNode;
}

/**
 * The only renderer of user media. It never loads a URL outside the media store, because that
 * would disclose the viewer's IP address to a host chosen by another user.
 */
export function StoredImage({
  url,
  size,
  label,
  style,
  contentFit = 'cover',
  isZoomable = false,
  fallback,
  onLoad,
  children,
}: StoredImageProps) {
  const { colors } = useTheme();
  const { uri, markFailed } = useImageSource(url ?? '', size);

  if (uri === null) {
    return (
      <View style={[styles.frame, { backgroundColor: colors.fill }, style]}>
        {fallback ?? (
          <View style={styles.placeholder}>
            <Icon name="image-outline" size={sizes.iconLarge} color={colors.secondaryText} />
          </View>
        )}
      </View>
    );
  }

  const canBeTransparent = uri !== undefined && !url?.endsWith('.jpg');
  const backgroundColor = canBeTransparent ? colors.imageBackdrop : colors.fill;

  return (
    <View
      aria-busy={uri === undefined}
      style={[styles.frame, contentFit === 'cover' && { backgroundColor }, style]}
    >
      {children}
      <Image
        accessible={label !== undefined}
        role={label ? 'img' : undefined}
        accessibilityLabel={label}
        source={uri}
        recyclingKey={url}
        // A private file stays out of the library's disk cache, which outlives a sign-out.
        cachePolicy={uri?.startsWith('http') ? 'memory-disk' : 'memory'}
        contentFit={contentFit}
        allowDownscaling={!isZoomable}
        onLoad={({ source }) => onLoad?.(source)}
        onError={markFailed}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
