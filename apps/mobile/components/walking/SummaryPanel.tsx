import type { Dog } from '@crosspaws/domain/dogs/dog';
import type { WalkSummary } from '@crosspaws/domain/walk-history/walk-summary';
import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { useSharingStatus } from '../../hooks/presence/use-sharing-status';
import { useDailyProgress } from '../../hooks/walk-history/use-daily-progress';
import { isLongEnoughToRecord } from '../../lib/walk-history/record-walk';
import { spacing } from '../../theme/tokens';
import { SharingToggle } from '../presence/SharingToggle';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FloatingPanel } from '../ui/FloatingPanel';
import { LIST_WINDOW_SIZE } from '../ui/list-window';
import { Separator } from '../ui/Separator';
import { AddPhotoButton } from '../walk-history/AddPhotoButton';
import { GoalRing } from '../walk-history/GoalRing';
import { PassedDogRow } from '../walk-history/PassedDogRow';
import { ListEdgeFade } from './ListEdgeFade';
import { PanelHeading } from './PanelHeading';
import { TotalMetrics } from './TotalMetrics';

/** With the buttons, the panel then covers half of the window. */
const MAX_LIST_HEIGHT_RATIO = 0.35;
/** The fade replaces the panel's gap under the list. */
const FADE_HEIGHT = spacing.md;

interface SummaryPanelProps {
  summary: WalkSummary;
  onDismiss: () => void;
}

function ProgressHeading({ title, dog }: { title: string; dog: Dog }) {
  const { t } = useTranslation('walk-history');
  const { isLoaded, walkedMin, goalMin } = useDailyProgress(dog);

  return (
    <View style={styles.heading}>
      <GoalRing dog={dog} fraction={walkedMin / goalMin} />
      <View style={styles.headingText}>
        <PanelHeading
          title={title}
          subtitle={isLoaded ? t('today.progress', { walkedMin, goalMin }) : null}
        />
      </View>
    </View>
  );
}

export function SummaryPanel({ summary, onDismiss }: SummaryPanelProps) {
  const { t } = useTranslation(['walking', 'walk-history', 'proximity', 'presence', 'common']);
  const { height } = useWindowDimensions();
  const sharingStatus = useSharingStatus();
  const [photoDog, setPhotoDog] = useState<Dog | null>(null);
  const { dogIds, durationMs, distanceM, passedDogs, endReason } = summary;
  const dogs = useMyDogs().items.filter(({ id }) => dogIds.includes(id));
  const wasIdle = endReason === 'idle';
  const title = t(wasIdle ? 'proximity:idle.title' : 'summary.title');
  const notes = compact([
    (wasIdle || sharingStatus !== 'off') &&
      t('summary.status', {
        alerts: t(wasIdle ? 'proximity:idle.body' : 'summary.alertsOff'),
        sharing: t(`presence:sharing.message.${sharingStatus}`),
      }),
    !isLongEnoughToRecord(summary) && t('walk-history:summary.tooShort'),
    photoDog && t('walk-history:summary.photoAdded', { name: photoDog.name }),
  ]);

  const header = (
    <View style={styles.header}>
      {dogs.length > 0 ? (
        <ProgressHeading title={title} dog={dogs[0]} />
      ) : (
        <PanelHeading title={title} />
      )}
      {notes.length > 0 && (
        <AppText variant="caption" aria-live="polite">
          {notes.join(' ')}
        </AppText>
      )}
      {sharingStatus === 'remote' && (
        <View style={styles.toggle}>
          <SharingToggle />
        </View>
      )}
      <TotalMetrics durationMs={durationMs} distanceM={distanceM} dogCount={passedDogs.length} />
    </View>
  );

  return (
    <FloatingPanel>
      <View style={styles.list}>
        <FlatList
          data={passedDogs}
          alwaysBounceVertical={false}
          windowSize={LIST_WINDOW_SIZE}
          style={{ maxHeight: height * MAX_LIST_HEIGHT_RATIO + FADE_HEIGHT }}
          contentContainerStyle={styles.rows}
          ListHeaderComponent={header}
          ItemSeparatorComponent={Separator}
          renderItem={({ item }) => <PassedDogRow isFlush dogId={item.id} dogSummary={item} />}
        />
        <ListEdgeFade surface="card" height={FADE_HEIGHT} />
      </View>
      <ButtonRow>
        {dogs.length > 0 && <AddPhotoButton dogs={dogs} onAdded={setPhotoDog} />}
        <Button label={t('common:actions.done')} onPress={onDismiss} />
      </ButtonRow>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginBottom: -FADE_HEIGHT },
  rows: { paddingBottom: FADE_HEIGHT },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  toggle: { alignSelf: 'center' },
  headingText: { flex: 1 },
});
