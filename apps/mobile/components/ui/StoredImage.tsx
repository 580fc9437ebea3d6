import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import { isLocalUri } from '../../lib/media/local-uri';
import { useSessionStore } from '../../stores/session-store';
import { sizes } from '../../theme/tokens';
import { Icon } from './Icon';

interface StoredImageProps {
  url: string | null | undefined;
  /** Without a label the image is decorative. */
  label?: string;
  style: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
  fallback?: ReactNode;
}

/**
 * The only renderer of user media. It never loads a URL outside the media store, because that
 * would disclose the viewer's IP address to a host chosen by another user.
 */
export function StoredImage({
  url,
  label,
  style,
  contentFit = 'cover',
  fallback,
}: StoredImageProps) {
  const { mediaStore } = useServices();
  const { colors } = useTheme();
  const isOnline = useSessionStore((state) => state.isOnline);
  const [failure, setFailure] = useState<{ url: string; wasOnline: boolean } | null>(null);
  const fillStyle = { backgroundColor: colors.fill };
  // A load that failed offline is retried on reconnection.
  if (failure && !failure.wasOnline && isOnline) setFailure(null);
  const isLoadable =
    url && url !== failure?.url && (isLocalUri(url) || mediaStore.isStoredUrl(url));

  if (!isLoadable) {
    return (
      <View style={[styles.frame, fillStyle, style]}>
        {fallback ?? (
          <View style={styles.placeholder}>
            <Icon name="image-outline" size={sizes.iconLarge} color={colors.secondaryText} />
          </View>
        )}
      </View>
    );
  }

  return (
    <View style={[styles.frame, contentFit === 'cover' && fillStyle, style]}>
      <Image
        accessible={label !== undefined}
        role={label ? 'img' : undefined}
        accessibilityLabel={label}
        source={{ uri: url }}
        recyclingKey={url}
        cachePolicy="memory-disk"
        contentFit={contentFit}
        onError={() => setFailure({ url, wasOnline: isOnline })}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
