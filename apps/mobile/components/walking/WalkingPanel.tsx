import type { Avoidance } from '@crosspaws/domain/walking/avoidance';
import type { Detour } from '../../lib/walking/route-requests';
import type { Walk } from '@crosspaws/domain/walking/walk';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useSession } from '../../hooks/core/use-session';
import { useDetourOffer } from '../../hooks/walking/use-detour-offer';
import { endWalk } from '../../lib/walking/end-walk';
import { getInstruction } from '../../lib/walking/guidance-text';
import { applyDetour } from '../../lib/walking/walk-route';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSessionStore } from '../../stores/session-store';
import { FloatingPanel } from '../ui/FloatingPanel';
import { SlideToConfirm } from '../ui/SlideToConfirm';
import { DetourButton } from './DetourButton';
import { DetourNote } from './DetourNote';
import { DogListHeading } from './DogListHeading';
import { InstructionRow } from './InstructionRow';
import { ListedDogList } from './ListedDogList';
import { ProgressMetrics } from './ProgressMetrics';

const VISIBLE_ROW_COUNT = 2;

interface WalkingPanelProps {
  walk: Walk;
  avoidance: Avoidance;
  onSelectDog: (dogId: string) => void;
}

export function WalkingPanel({ walk, avoidance, onSelectDog }: WalkingPanelProps) {
  const { t } = useTranslation('walking');
  const session = useSession();
  const { runAction } = useAction();
  const { route, isLoadingRoute, listedDogs, dogsStatus } = useActiveWalkStore();
  const position = useSessionStore((state) => state.fix);
  const [isMinimized, setIsMinimized] = useState(false);

  const { destination, progressM, hasArrived } = walk;
  const routeAhead = hasArrived ? null : route;
  const offer = useDetourOffer(
    routeAhead && destination && { destination, route: routeAhead, progressM, avoidance },
    listedDogs,
  );
  const count = listedDogs.filter(({ isPassed }) => !isPassed).length;
  const hasOnlyPassedDogs = count === 0 && listedDogs.length > 0;
  const listName = routeAhead && !hasOnlyPassedDogs ? 'ahead' : 'nearby';
  const emptyMessage = t(routeAhead ? 'dogs.noneAhead' : 'dogs.noneNearby');

  function acceptDetour(detour: Detour) {
    return runAction(() => applyDetour(session, detour));
  }

  return (
    <FloatingPanel isMinimized={isMinimized} onMinimizedChange={setIsMinimized}>
      <ListedDogList
        visibleRowCount={VISIBLE_ROW_COUNT}
        listedDogs={isMinimized ? [] : listedDogs}
        avoidance={avoidance}
        onSelectDog={onSelectDog}
      >
        <InstructionRow instruction={getInstruction({ walk, route, isLoadingRoute, position })} />
        <ProgressMetrics walk={walk} route={routeAhead} />
        {!isMinimized && (
          <>
            <DogListHeading
              title={count > 0 ? t(`dogs.${listName}Count`, { count }) : t(`dogs.${listName}`)}
              emptyMessage={listedDogs.length > 0 ? null : emptyMessage}
              status={dogsStatus}
              action={
                offer.detour && (
                  <DetourButton size="small" detour={offer.detour} onAccept={acceptDetour} />
                )
              }
            />
            <DetourNote offer={offer} />
          </>
        )}
      </ListedDogList>
      {!isMinimized && <SlideToConfirm label={t('endWalk')} onConfirm={() => endWalk(session)} />}
    </FloatingPanel>
  );
}
