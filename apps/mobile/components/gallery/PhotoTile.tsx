import type { Photo } from '@crosspaws/domain/gallery/photo';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import type { Synced } from '../../lib/offline/pending-changes';
import { radii, spacing } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { StoredImage } from '../ui/StoredImage';
import { Touchable } from '../ui/Touchable';

export const COLUMN_COUNT = 3;

/** The negative margin cancels the padding of the outer tiles. */
export const TILE_ROW_STYLE: ViewStyle = { flexDirection: 'row', marginHorizontal: -spacing.xs };

interface PhotoTileProps {
  photo: Synced<Photo>;
  index: number;
  onOpen: (photo: Synced<Photo>) => void;
}

export function PhotoTile({ photo, index, onOpen }: PhotoTileProps) {
  const { t } = useTranslation('gallery');
  const { colors } = useTheme();
  const { url, writeStatus } = photo;
  const label = t(writeStatus === 'failed' ? 'failedPhoto' : 'photo', { position: index + 1 });
  const pendingStyle = writeStatus === 'pending' && [
    styles.pending,
    { backgroundColor: colors.card },
  ];

  return (
    <Touchable aria-label={label} onPress={() => onOpen(photo)} style={styles.tile}>
      <StoredImage url={url} size="medium" style={styles.image} />
      <View style={[styles.status, pendingStyle]}>
        <WriteStatusLabel status={writeStatus} allowFontScaling={false} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xs },
  image: { aspectRatio: 1, borderRadius: radii.md },
  status: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  pending: { padding: spacing.xs, borderRadius: radii.sm },
});
