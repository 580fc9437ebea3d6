import { useWindowDimensions } from 'react-native';
import { layOutMarkers } from '../../lib/map/marker-layout';
import type { Size } from '../../lib/map/screen-boxes';
import { useLostDogPins } from '../lost-dogs/use-lost-dog-pins';
import { usePlannedWalkPins } from '../planned-walks/use-planned-walk-pins';
import { useSavedPlacePins } from '../saved-places/use-saved-place-pins';
import type { MapViewModel } from './use-map-view-model';
import { useUserPosition } from './use-user-position';

/** The map's pins and dogs, laid out together so that none covers another. */
export function useMapMarkers(viewModel: MapViewModel, viewportSize: Size) {
  const { hasTabBar, route, destination } = viewModel;
  const { viewport } = viewModel.cameraControls;
  const { fontScale } = useWindowDimensions();
  const position = useUserPosition();
  const lostDogPins = useLostDogPins(viewport.center);
  const walkPins = usePlannedWalkPins(viewModel.area, viewport.center, hasTabBar);
  const allPlacePins = useSavedPlacePins(viewport.center);
  const placePins = viewModel.hasSavedPlaces ? allPlacePins : [];
  const endPoint = route?.polyline.at(-1) ?? destination;

  const layout = layOutMarkers(viewModel.dogs, {
    viewport,
    viewportSize,
    fontScale,
    position,
    endPoint,
    route: viewModel.routeAhead,
    priorityDogs: viewModel.routeDogs,
    selectedDog: viewModel.selectedDog,
    pins: [...lostDogPins, ...walkPins, ...placePins],
  });
  return { ...layout, lostDogPins, walkPins, placePins, endPoint };
}
