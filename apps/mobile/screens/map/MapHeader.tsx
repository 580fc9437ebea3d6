import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LostDogsChip } from '../../components/lost-dogs/LostDogsChip';
import { OwnMissingDogsBanner } from '../../components/lost-dogs/OwnMissingDogsBanner';
import { SearchAreaBanner } from '../../components/lost-dogs/SearchAreaBanner';
import { LocationNotice } from '../../components/map/LocationNotice';
import { NearbyDogsNotice } from '../../components/presence/NearbyDogsNotice';
import { RadiusPicker } from '../../components/presence/RadiusPicker';
import { SharingEndedNotice } from '../../components/presence/SharingEndedNotice';
import { SharingToggle } from '../../components/presence/SharingToggle';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { InstructionCard } from '../../components/walking/InstructionCard';
import { RouteErrorNotice } from '../../components/walking/RouteErrorNotice';
import { UrgentBanner } from '../../components/walking/UrgentBanner';
import { WalkStatusNotice } from '../../components/walking/WalkStatusNotice';
import type { MapViewModel } from '../../hooks/map/use-map-view-model';
import { useSharingStore } from '../../stores/sharing-store';
import { spacing } from '../../theme/tokens';

interface MapHeaderProps {
  viewModel: MapViewModel;
}

/** The controls and notices that float over the top of the map. */
export function MapHeader({ viewModel }: MapHeaderProps) {
  const { t } = useTranslation(['common', 'walking']);
  const { mode, hasTabBar, isSignalLost, nearbyDogs, preview, goBack } = viewModel;
  const { errorCode, retryLoad } = preview.loadState;
  const isSharing = useSharingStore(
    ({ period, remotePeriod }) => (period ?? remotePeriod) !== null,
  );
  const hasLoop =
    mode.name === 'preview' && viewModel.destination?.loop !== undefined && !errorCode;

  return (
    <View style={styles.header}>
      {mode.name === 'walking' && <InstructionCard walk={mode.walk} />}
      <UrgentBanner />
      {mode.name === 'walking' && <SearchAreaBanner walkStartedAt={mode.walk.startedAt} />}
      {hasTabBar && (
        <View style={styles.chips}>
          <RadiusPicker />
          <LostDogsChip />
        </View>
      )}
      {(mode.name === 'picker' || mode.name === 'preview') && (
        <View style={styles.chips}>
          <IconButton icon="chevron-left" label={t('actions.back')} onPress={goBack} />
          {isSharing && <SharingToggle />}
          {hasLoop && (
            <Chip
              icon="autorenew"
              label={t('walking:loop.another')}
              onPress={viewModel.showNextLoop}
            />
          )}
        </View>
      )}
      {mode.name === 'walking' ? (
        <WalkStatusNotice />
      ) : (
        <LocationNotice isSignalLost={isSignalLost} />
      )}
      <SharingEndedNotice />
      {hasTabBar && <OwnMissingDogsBanner />}
      {hasTabBar && <NearbyDogsNotice list={nearbyDogs} />}
      {mode.name === 'preview' && errorCode && (
        <RouteErrorNotice errorCode={errorCode} hasRoute={false} onRetry={retryLoad} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
