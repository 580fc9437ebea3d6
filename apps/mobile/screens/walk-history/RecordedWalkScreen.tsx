import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { Track } from '@crosspaws/domain/walk-history/track';
import type { WalkRecord } from '@crosspaws/domain/walk-history/walk-record';
import { secondsInHour } from 'date-fns/constants';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { MapPin } from '../../components/map/MapPin';
import { ThemedMap } from '../../components/map/ThemedMap';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { WriteStatusLabel } from '../../components/offline/WriteStatusLabel';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DestructiveRow } from '../../components/ui/DestructiveRow';
import { LIST_WINDOW_SIZE } from '../../components/ui/list-window';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListGroupLabel } from '../../components/ui/ListGroupLabel';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useContentStyle } from '../../components/ui/use-content-style';
import { PassedDogRow } from '../../components/walk-history/PassedDogRow';
import { TrackLine } from '../../components/walk-history/TrackLine';
import { PanelHeading } from '../../components/walking/PanelHeading';
import { TotalMetrics } from '../../components/walking/TotalMetrics';
import { useNow } from '../../hooks/core/use-now';
import { useTheme } from '../../hooks/core/use-theme';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import {
  useRecordedWalkViewModel,
  useWalkRecord,
} from '../../hooks/walk-history/use-recorded-walk';
import { formatDay, formatLength, formatNameList, formatTimeOfDay } from '../../lib/i18n/format';
import { getOverviewCamera } from '../../lib/map/cameras';
import type { Synced } from '../../lib/offline/pending-changes';
import { formatWalkTitle } from '../../lib/walk-history/walk-text';
import type { ScreenProps } from '../../navigation/route-params';
import { radii, spacing } from '../../theme/tokens';

const MAP_HEIGHT = 260;

interface RecordProps {
  record: Synced<WalkRecord>;
}

function TrackMap({ track }: { track: Track }) {
  const { t } = useTranslation('walk-history');
  const { colors } = useTheme();

  return (
    <View style={styles.map}>
      <ThemedMap
        accessibilityLabel={t('detail.map')}
        camera={getOverviewCamera(track.flat())}
        isInteractive={false}
      >
        <TrackLine track={track} />
        <MapPin point={track[0][0]} symbol="paw" color={colors.success} label={t('detail.start')} />
      </ThemedMap>
    </View>
  );
}

function WalkFacts({ record }: RecordProps) {
  const { t } = useTranslation('walk-history');
  const { dogIds, startedAt, distanceM, paceMPerS, passedDogIds } = record;
  const durationMs = record.durationS * SECOND_MS;
  const dogs = useMyDogs().items.filter(({ id }) => dogIds.includes(id));
  const details = compact([
    `${formatTimeOfDay(startedAt)} – ${formatTimeOfDay(startedAt + durationMs)}`,
    paceMPerS && t('detail.pace', { distance: formatLength(paceMPerS * secondsInHour) }),
  ]);
  const names = formatNameList(dogs.map(({ name }) => name));

  return (
    <>
      <View style={styles.heading}>
        <PanelHeading
          title={formatWalkTitle(record)}
          subtitle={names && t('withNames', { names })}
        />
        <AppText variant="secondary">{details.join(' · ')}</AppText>
        <WriteStatusLabel status={record.writeStatus} />
      </View>
      <Card>
        <TotalMetrics
          durationMs={durationMs}
          distanceM={distanceM}
          dogCount={passedDogIds.length}
        />
      </Card>
    </>
  );
}

function RecordedWalk({ record }: RecordProps) {
  const { t } = useTranslation('walk-history');
  const now = useNow();
  const contentStyle = useContentStyle({ isGrouped: true });
  const { trackFile, repeatWalk, confirmDeletion } = useRecordedWalkViewModel(record);
  const { passedDogIds } = record;

  const header = (
    <View style={styles.section}>
      {trackFile && trackFile.track.length > 0 && <TrackMap track={trackFile.track} />}
      {trackFile === null && (
        <Notice
          tone="blue"
          icon="cellphone-lock"
          title={t('detail.noTrackTitle')}
          message={t('detail.noTrackMessage')}
        />
      )}
      <WalkFacts record={record} />
    </View>
  );
  const footer = (
    <View style={[styles.section, styles.footer]}>
      <DestructiveRow
        label={t('detail.delete')}
        icon="trash-can-outline"
        onPress={confirmDeletion}
      />
      <AppText variant="caption" isCentered>
        {t('detail.privacy')}
      </AppText>
    </View>
  );

  return (
    <Screen
      title={formatDay(record.startedAt, now)}
      footer={
        repeatWalk && (
          <Button variant="success" icon="repeat" label={t('detail.repeat')} onPress={repeatWalk} />
        )
      }
    >
      <FlatList
        data={passedDogIds}
        keyExtractor={(dogId) => dogId}
        contentContainerStyle={contentStyle}
        windowSize={LIST_WINDOW_SIZE}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item: dogId, index }) => (
          <>
            {index === 0 && <ListGroupLabel title={t('detail.passedDogs')} />}
            <ListGroupItem index={index} count={passedDogIds.length}>
              <PassedDogRow dogId={dogId} />
            </ListGroupItem>
          </>
        )}
      />
    </Screen>
  );
}

export function RecordedWalkScreen({ route }: ScreenProps<'RecordedWalk'>) {
  const { t } = useTranslation('walk-history');
  const { recordId, dogId } = route.params;
  const { document: record, ...loadState } = useWalkRecord(recordId, dogId);

  if (!record) return <LoadStateScreen title={t('walk.noDestination')} state={loadState} />;
  return <RecordedWalk record={record} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  footer: { marginTop: spacing.lg },
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  map: { height: MAP_HEIGHT, overflow: 'hidden', borderRadius: radii.card },
});
