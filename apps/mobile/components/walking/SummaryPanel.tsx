import type { WalkSummary } from '@crosspaws/domain/walking/walk';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useSharingStore } from '../../stores/sharing-store';
import { sizes, spacing } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { SharingToggle } from '../presence/SharingToggle';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FloatingPanel } from '../ui/FloatingPanel';
import { SectionLabel } from '../ui/SectionLabel';
import { Touchable } from '../ui/Touchable';
import { PanelHeading } from './PanelHeading';
import { TotalMetrics } from './TotalMetrics';

interface SummaryPanelProps {
  summary: WalkSummary;
  onDismiss: () => void;
}

export function SummaryPanel({ summary, onDismiss }: SummaryPanelProps) {
  const { t } = useTranslation(['walking', 'proximity', 'common']);
  const navigation = useAppNavigation();
  const { durationMs, distanceM, crossedDogs, endReason } = summary;
  const wasIdle = endReason === 'idle';
  const isSharing = useSharingStore((state) => state.period !== null);
  const endMessage = t(wasIdle ? 'proximity:idle.body' : 'summary.sharingOff');

  return (
    <FloatingPanel>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PanelHeading
          title={t(wasIdle ? 'proximity:idle.title' : 'summary.title')}
          subtitle={isSharing ? t('summary.alertsOff') : endMessage}
          trailing={<SharingToggle />}
        />
        <TotalMetrics durationMs={durationMs} distanceM={distanceM} dogCount={crossedDogs.length} />
        {crossedDogs.length > 0 && <SectionLabel title={t('summary.crossedDogs')} />}
        <FlatList
          horizontal
          data={crossedDogs}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
          renderItem={({ item: dog }) => (
            <Touchable
              aria-label={dog.name}
              onPress={() => navigation.navigate('DogProfile', { dogId: dog.id })}
              style={styles.dog}
            >
              <DogPortrait dog={dog} size={sizes.avatarLarge} />
              <AppText variant="caption" color="text" numberOfLines={1}>
                {dog.name}
              </AppText>
            </Touchable>
          )}
        />
      </ScrollView>
      <Button label={t('common:actions.done')} onPress={onDismiss} />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  dog: { maxWidth: sizes.avatarHuge, alignItems: 'center', gap: spacing.xs },
});
