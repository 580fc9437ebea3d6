import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';
import { LostDogPins } from '../../components/lost-dogs/LostDogPins';
import { UserMarker } from '../../components/map/UserMarker';
import { PlannedWalkPins } from '../../components/planned-walks/PlannedWalkPins';
import { DogMarkers } from '../../components/presence/DogMarkers';
import { SavedPlacePins } from '../../components/saved-places/SavedPlacePins';
import { RouteLayer } from '../../components/walking/RouteLayer';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import type { MapViewModel } from '../../hooks/map/use-map-view-model';
import { useSessionStore } from '../../stores/session-store';

const ALERT_AREA_OPACITY = 0.12;

interface MapLayersProps {
  viewModel: MapViewModel;
}

export function MapLayers({ viewModel }: MapLayersProps) {
  const { map } = useServices();
  const { colors } = useTheme();
  const fix = useSessionStore((state) => state.fix);
  const { mode, isWalking, destination, route, area, cameraControls } = viewModel;
  const walk = mode.name === 'walking' ? mode.walk : null;

  return (
    <>
      {isWalking && fix && (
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
      {mode.name !== 'preview' && <LostDogPins />}
      <DogMarkers
        dogs={viewModel.dogs}
        crossedDogs={viewModel.hasRouteAhead ? viewModel.listedDogs.map(({ dog }) => dog) : []}
        selectedDog={viewModel.selectedDog}
        position={fix ?? area.center}
        viewport={cameraControls.viewport}
        onSelectDog={viewModel.selectDog}
        onExpandCluster={cameraControls.showViewport}
      />
      {destination && (
        <RouteLayer route={route} progressM={walk?.progressM ?? 0} destination={destination} />
      )}
      {fix && <UserMarker point={fix} />}
    </>
  );
}
