import type { WalkSummary } from '@crosspaws/domain/walking/walk';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useSharingStatus } from '../../hooks/presence/use-sharing-status';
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
  const { t } = useTranslation(['walking', 'proximity', 'presence', 'common']);
  const navigation = useAppNavigation();
  const { durationMs, distanceM, crossedDogs, endReason } = summary;
  const wasIdle = endReason === 'idle';
  const sharingStatus = useSharingStatus();

  function getSubtitle(): string {
    if (sharingStatus === 'off' && !wasIdle) return t('summary.sharingOff');
    return t('summary.status', {
      alerts: t(wasIdle ? 'proximity:idle.body' : 'summary.alertsOff'),
      sharing: t(`presence:sharing.message.${sharingStatus}`),
    });
  }

  return (
    <FloatingPanel>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PanelHeading
          title={t(wasIdle ? 'proximity:idle.title' : 'summary.title')}
          subtitle={getSubtitle()}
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
