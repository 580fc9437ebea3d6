import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';
import { useTranslation } from 'react-i18next';
import { LostDogPins } from '../../components/lost-dogs/LostDogPins';
import { MapPin } from '../../components/map/MapPin';
import { UserMarker } from '../../components/map/UserMarker';
import { PlannedWalkPins } from '../../components/planned-walks/PlannedWalkPins';
import { DogMarkers } from '../../components/presence/DogMarkers';
import { SavedPlacePins } from '../../components/saved-places/SavedPlacePins';
import { RouteLine } from '../../components/walking/RouteLine';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import { useCaptionedPins } from '../../hooks/map/use-captioned-pins';
import type { MapViewModel } from '../../hooks/map/use-map-view-model';
import { useRouteProgressStore } from '../../stores/route-progress-store';
import { useSessionStore } from '../../stores/session-store';

const ALERT_AREA_OPACITY = 0.12;

interface MapLayersProps {
  viewModel: MapViewModel;
}

export function MapLayers({ viewModel }: MapLayersProps) {
  const { t } = useTranslation('walking');
  const { map } = useServices();
  const { colors } = useTheme();
  const fix = useSessionStore((state) => state.fix);
  const areAlertsPaused = useRouteProgressStore((state) => state.locationStatus !== 'ok');
  const { mode, isWalking, destination, route, area, cameraControls } = viewModel;
  const walk = mode.name === 'walking' ? mode.walk : null;
  const pins = useCaptionedPins(area, viewModel.hasTabBar);
  const endPoint = route?.polyline.at(-1) ?? destination;

  return (
    <>
      {isWalking && !areAlertsPaused && fix && (
        <map.Circle
          id="alert-area"
          center={fix}
          radiusM={PROXIMITY_RADIUS_M}
          color={colors.accent}
          opacity={ALERT_AREA_OPACITY}
        />
      )}
      {viewModel.hasTabBar && (
        <>
          <SavedPlacePins
            center={cameraControls.viewport.center}
            onSelect={viewModel.setDestination}
          />
          <PlannedWalkPins area={area} />
        </>
      )}
      {route && <RouteLine route={route} progressM={walk?.progressM ?? 0} />}
      {destination && endPoint && (
        <MapPin
          point={endPoint}
          symbol="flag-checkered"
          color={colors.success}
          label={t('route.destination', { name: destination.name })}
        />
      )}
      <DogMarkers
        dogs={viewModel.dogs}
        priorityDogs={viewModel.routeDogs}
        selectedDog={viewModel.selectedDog}
        route={viewModel.routeAhead}
        pins={endPoint ? [...pins, { point: endPoint, hasCaption: false }] : pins}
        position={fix ?? area.center}
        viewport={cameraControls.viewport}
        onSelectDog={viewModel.selectDog}
        onExpandCluster={cameraControls.showViewport}
      />
      <LostDogPins />
      {fix && <UserMarker point={fix} />}
    </>
  );
}
