import type { Avoidance } from '@crosspaws/domain/walking/avoidance';
import { getRouteAhead, type Walk } from '@crosspaws/domain/walking/walk';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/core/use-action';
import { useSession } from '../../hooks/core/use-session';
import { useDetourOffer } from '../../hooks/walking/use-detour-offer';
import { formatDetourOffer } from '../../lib/walking/detour-text';
import { applyDetour } from '../../lib/walking/walk-detours';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { spacing } from '../../theme/tokens';
import { SharingToggle } from '../presence/SharingToggle';
import { Chip } from '../ui/Chip';
import { FloatingPanel } from '../ui/FloatingPanel';
import { DetourNote } from './DetourNote';
import { DogListHeading } from './DogListHeading';
import { ListedDogList } from './ListedDogList';
import { ProgressMetrics } from './ProgressMetrics';
import { WalkActions } from './WalkActions';

const VISIBLE_ROW_COUNT = 2;
/** The buttons for the next leg take the height of one row. */
const ARRIVAL_ROW_COUNT = 1;

interface WalkingPanelProps {
  walk: Walk;
  avoidance: Avoidance;
  onSelectDog: (dogId: string) => void;
  onChangeDestination: () => void;
}

export function WalkingPanel({
  walk,
  avoidance,
  onSelectDog,
  onChangeDestination,
}: WalkingPanelProps) {
  const { t } = useTranslation('walking');
  const session = useSession();
  const { runAction } = useAction();
  const { route, listedDogs, mayCrossDogs, dogsStatus, locationStatus } = useActiveWalkStore();
  const { detour, unavoidedDogs, hasFailed } = useDetourOffer();
  const [isMinimized, setIsMinimized] = useState(false);

  const routeAhead = getRouteAhead(walk, route);
  const count = listedDogs.filter(({ isPassed }) => !isPassed).length;
  const hasOnlyPassedDogs = count === 0 && listedDogs.length > 0;
  const listName = routeAhead && !hasOnlyPassedDogs ? 'ahead' : 'nearby';
  const emptyMessage = t(routeAhead ? 'dogs.noneAhead' : 'dogs.noneNearby');

  return (
    <>
      <View style={styles.chips}>
        <SharingToggle />
        {detour && (
          <Chip
            tone="amber"
            label={formatDetourOffer(detour)}
            onPress={() => runAction(() => applyDetour(session, detour))}
          />
        )}
      </View>
      <FloatingPanel isMinimized={isMinimized} onMinimizedChange={setIsMinimized}>
        <ListedDogList
          visibleRowCount={walk.hasArrived ? ARRIVAL_ROW_COUNT : VISIBLE_ROW_COUNT}
          listedDogs={isMinimized ? [] : listedDogs}
          mayCrossDogs={isMinimized ? [] : mayCrossDogs}
          avoidance={avoidance}
          onSelectDog={onSelectDog}
        >
          <ProgressMetrics walk={walk} route={routeAhead} />
          {!isMinimized && (
            <>
              <DogListHeading
                title={count > 0 ? t(`dogs.${listName}Count`, { count }) : t(`dogs.${listName}`)}
                emptyMessage={
                  listedDogs.length === 0 && locationStatus === 'ok' ? emptyMessage : null
                }
                status={dogsStatus}
                mayCrossCount={listedDogs.length > 0 ? mayCrossDogs.length : 0}
              />
              <DetourNote unavoidedDogs={unavoidedDogs} hasFailed={hasFailed} />
            </>
          )}
        </ListedDogList>
        {!isMinimized && <WalkActions walk={walk} onChangeDestination={onChangeDestination} />}
      </FloatingPanel>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
});
