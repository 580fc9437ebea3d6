import { listForecastDogs } from '@crosspaws/domain/walking/dog-forecast';
import { getRouteAhead } from '@crosspaws/domain/walking/walk';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { pick } from 'es-toolkit/object/pick';
import { useShallow } from 'zustand/react/shallow';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useNearbyDogs } from '../presence/use-nearby-dogs';
import { useAvoidance } from '../walking/use-avoidance';
import { usePreviewDestination } from '../walking/use-preview-destination';
import { useRoutePreview } from '../walking/use-route-preview';
import { useWalkLauncher } from '../walking/use-walk-launcher';
import { useIsScreenVisible } from '../core/use-is-screen-visible';
import { useKeyedState } from './use-keyed-state';
import { useMapCamera } from './use-map-camera';
import { useMapMode } from './use-map-mode';
import { useNearbyCenter } from './use-nearby-center';
import { usePositionUpdates } from './use-position-updates';
import { useSearchRadius } from './use-search-radius';

export function useMapViewModel() {
  const isVisible = useIsScreenVisible();
  const { isSignalLost } = usePositionUpdates(isVisible);
  const modeControls = useMapMode();
  const { mode, closePlanning } = modeControls;
  const { walkDogs, avoidance, setDogMarked } = useAvoidance();
  const launcher = useWalkLauncher({ dogs: walkDogs, avoidance }, closePlanning);

  const progress = useActiveWalkStore(
    useShallow((state) =>
      pick(state, ['walk', 'route', 'activeDogs', 'listedDogs', 'mayCrossDogs']),
    ),
  );
  const target = mode.name === 'preview' ? mode.target : null;
  const { destination: previewedDestination, showNextLoop } = usePreviewDestination(target);
  const preview = useRoutePreview(previewedDestination, avoidance, isVisible);
  const { route } = target ? preview : progress;
  const forecast = target ? preview.forecast : progress;
  const routeAhead = mode.name === 'walking' ? getRouteAhead(mode.walk, route) : route;
  const crossedDogs = routeAhead ? listForecastDogs(forecast) : [];

  const center = useNearbyCenter();
  const { radiusM } = useSearchRadius();
  const area = { center, radiusM };
  const isBrowsing = isVisible && !progress.walk && !preview.route;
  // The summary shows no dogs, and searches only because the reply confirms the sharing status.
  const dogRadiusM = mode.name === 'summary' ? 0 : radiusM;
  const nearbyDogs = useNearbyDogs(isBrowsing ? dogRadiusM : null);
  const dogs = uniqBy(
    [...progress.activeDogs, ...preview.activeDogs, ...nearbyDogs.items],
    ({ id }) => id,
  );

  const [selectedDogId, selectDog] = useKeyedState<string>([mode.name, isVisible]);
  const selectedDog = dogs.find(({ id }) => id === selectedDogId) ?? null;
  // Otherwise the card would reopen by itself when the dog is shared again.
  if (selectedDogId && !selectedDog) selectDog(null);
  const cameraControls = useMapCamera({ mode, route, radiusM, dogs, selectedPoint: selectedDog });

  return {
    ...modeControls,
    isSignalLost,
    cameraControls,
    launcher,
    walkDogs,
    avoidance,
    setDogMarked,
    isWalking: progress.walk !== null,
    destination: target ? previewedDestination : (progress.walk?.destination ?? null),
    showNextLoop,
    preview,
    route,
    routeAhead,
    routeDogs: [...crossedDogs, ...preview.avoidedDogs],
    area,
    nearbyDogs,
    dogs,
    selectedDog,
    selectDog,
  };
}

export type MapViewModel = ReturnType<typeof useMapViewModel>;
