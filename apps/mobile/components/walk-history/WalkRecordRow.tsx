import { getDurationMin } from '@crosspaws/domain/walk-history/daily-totals';
import type { WalkRecord } from '@crosspaws/domain/walk-history/walk-record';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/core/use-theme';
import { useDogById } from '../../hooks/dogs/use-dogs';
import { useTrackFile } from '../../hooks/walk-history/use-track-file';
import { formatLength, formatMinutes, formatTimeOfDay } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { buildTrackPath } from '../../lib/walk-history/track-path';
import { formatWalkTitle } from '../../lib/walk-history/walk-text';
import { radii, sizes } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const THUMBNAIL_SIZE = 48;
const THUMBNAIL_INSET = 7;

interface WalkRecordRowProps {
  record: Synced<WalkRecord>;
  onPress: () => void;
}

function TrackThumbnail({ record }: Pick<WalkRecordRowProps, 'record'>) {
  const { colors } = useTheme();
  const trackFile = useTrackFile(record.id);
  const track = trackFile?.track ?? [];

  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.fill }]}>
      {track.length > 0 && (
        <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
          <Path
            d={buildTrackPath(track, THUMBNAIL_SIZE, THUMBNAIL_INSET)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={sizes.ring}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
      {track.length === 0 && trackFile !== undefined && (
        <Icon name={record.loop ? 'autorenew' : 'walk'} color={colors.accent} />
      )}
    </View>
  );
}

export function WalkRecordRow({ record, onPress }: WalkRecordRowProps) {
  const { t } = useTranslation('walk-history');
  const { startedAt, distanceM, passedDogIds } = record;
  const onlyPassedDog = useDogById(
    passedDogIds.length === 1 ? passedDogIds[0] : undefined,
  ).document;
  const details = [
    formatTimeOfDay(startedAt),
    formatMinutes(getDurationMin(record)),
    onlyPassedDog ? t('walk.passed', { name: onlyPassedDog.name }) : formatLength(distanceM),
  ];

  return (
    <ListRow
      title={formatWalkTitle(record)}
      subtitle={details.join(' · ')}
      leading={<TrackThumbnail record={record} />}
      onPress={onPress}
    >
      <WriteStatusLabel status={record.writeStatus} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
