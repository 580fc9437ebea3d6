import { getDistanceM } from '@crosspaws/domain/geo/point';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { useHasPreciseLocation } from '../../hooks/map/use-has-precise-location';
import { useUserPosition } from '../../hooks/map/use-user-position';
import type { ActiveDogList } from '../../hooks/presence/use-active-dogs';
import { useSharingStatus } from '../../hooks/presence/use-sharing-status';
import { useRecentWalks } from '../../hooks/walk-history/use-walk-records';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FloatingPanel } from '../ui/FloatingPanel';
import { LIST_WINDOW_SIZE } from '../ui/list-window';
import { Separator } from '../ui/Separator';
import { DailyProgressRow } from '../walk-history/DailyProgressRow';
import { EmptyMapMessage } from './EmptyMapMessage';
import { FirstDogRow } from './FirstDogRow';
import { NearbyDogRow } from './NearbyDogRow';
import { NearbySummaryRow } from './NearbySummaryRow';
import { SharingRow } from './SharingRow';
import { SharingToggle } from './SharingToggle';

const MAX_LIST_HEIGHT_RATIO = 0.48;

interface BrowsePanelProps {
  nearbyDogs: ActiveDogList;
  onSelectDog: (dogId: string) => void;
  onStartWalk: () => void;
}

/** The day of the dog that walked last. */
function OwnDogRow() {
  const { items: dogs, status } = useMyDogs();
  const lastWalk = useRecentWalks().items.at(0);
  const dog = dogs.find(({ id }) => lastWalk?.dogIds.includes(id)) ?? dogs.at(0);

  if (dog) return <DailyProgressRow isFlush dog={dog} showsName={dogs.length > 1} />;
  return status === 'ready' && <FirstDogRow />;
}

export function BrowsePanel({ nearbyDogs, onSelectDog, onStartWalk }: BrowsePanelProps) {
  const { t } = useTranslation('walking');
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const position = useUserPosition();
  const hasPreciseLocation = useHasPreciseLocation();
  const hasOwnDog = useMyDogs().items.length > 0;
  const sharingStatus = useSharingStatus();
  const [isRaised, setIsRaised] = useState(false);
  const hasSharingDetails = sharingStatus !== 'off' && sharingStatus !== 'unconfirmed';
  const dogs = sortBy(nearbyDogs.items, [(dog) => getDistanceM(position, dog)]);
  const isEmpty = nearbyDogs.status === 'current' && dogs.length === 0;

  const header = (
    <>
      {hasSharingDetails && <SharingRow />}
      {hasSharingDetails && <Separator />}
      <OwnDogRow />
      <Separator />
      {isEmpty ? (
        <EmptyMapMessage />
      ) : (
        <NearbySummaryRow
          dogs={dogs}
          isLoading={nearbyDogs.status === 'loading'}
          isTruncated={nearbyDogs.isTruncated}
          onPress={() => setIsRaised(!isRaised)}
        />
      )}
    </>
  );

  return (
    <>
      {(hasOwnDog || hasSharingDetails) && (
        <View style={styles.chips}>
          <SharingToggle />
        </View>
      )}
      <FloatingPanel
        isMinimized={!isRaised}
        onMinimizedChange={dogs.length > 0 ? (isMinimized) => setIsRaised(!isMinimized) : undefined}
      >
        <FlatList
          data={isRaised ? dogs : []}
          alwaysBounceVertical={false}
          windowSize={LIST_WINDOW_SIZE}
          style={{ maxHeight: height * MAX_LIST_HEIGHT_RATIO }}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <>
              <Separator />
              <NearbyDogRow dog={item} onSelect={onSelectDog} />
            </>
          )}
        />
        <ButtonRow>
          <Button
            variant="success"
            icon="walk"
            label={t('startWalk')}
            isDisabled={!hasPreciseLocation}
            onPress={onStartWalk}
          />
          <Button
            variant="secondary"
            label={t('planWalk')}
            onPress={() => navigation.navigate('PlannedWalkEditor', {})}
          />
        </ButtonRow>
      </FloatingPanel>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
});
