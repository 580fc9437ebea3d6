import { getTrack } from '@crosspaws/domain/walk-history/recording';
import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';
import { useTranslation } from 'react-i18next';
import { LastSeenArea } from '../../components/lost-dogs/LastSeenArea';
import { MapPin } from '../../components/map/MapPin';
import { UserMarker } from '../../components/map/UserMarker';
import { DogMarkers } from '../../components/presence/DogMarkers';
import { SavedPlacePin } from '../../components/saved-places/SavedPlacePin';
import { TrackLine } from '../../components/walk-history/TrackLine';
import { RouteLine } from '../../components/walking/RouteLine';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import { useMapMarkers } from '../../hooks/map/use-map-markers';
import type { MapViewModel } from '../../hooks/map/use-map-view-model';
import type { Size } from '../../lib/map/screen-boxes';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSessionStore } from '../../stores/session-store';

const ALERT_AREA_OPACITY = 0.12;

interface MapLayersProps {
  viewModel: MapViewModel;
  viewportSize: Size;
}

export function MapLayers({ viewModel, viewportSize }: MapLayersProps) {
  const { t } = useTranslation('walking');
  const { map } = useServices();
  const { colors } = useTheme();
  const fix = useSessionStore((state) => state.fix);
  const areAlertsPaused = useActiveWalkStore((state) => state.locationStatus !== 'ok');
  const { mode, isWalking, destination, route, cameraControls } = viewModel;
  const walk = mode.name === 'walking' ? mode.walk : null;
  const { dogMarkers, lostDogPins, walkPins, placePins, pinPlacements, endPoint } = useMapMarkers(
    viewModel,
    viewportSize,
  );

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
      {placePins.map((pin) => (
        <SavedPlacePin
          key={pin.id}
          point={pinPlacements[pin.id].point}
          name={pin.destination.name}
          onPress={() => viewModel.openPreview({ destination: pin.destination })}
        />
      ))}
      {walkPins.map(({ id, ...pin }) => (
        <MapPin
          key={id}
          {...pin}
          placement={pinPlacements[id]}
          symbol="walk"
          color={colors.accent}
        />
      ))}
      {walk && <TrackLine track={getTrack(walk.recording)} isDimmed={route !== null} />}
      {mode.name === 'summary' && <TrackLine track={mode.summary.track} />}
      {route && (
        <RouteLine
          route={route}
          otherRoute={viewModel.preview.otherRoute}
          progressM={walk?.progressM ?? 0}
        />
      )}
      {destination && endPoint && (
        <MapPin
          point={endPoint}
          symbol="flag-checkered"
          color={colors.success}
          label={t('route.destination', { name: destination.name })}
        />
      )}
      <DogMarkers
        markers={dogMarkers}
        selectedDog={viewModel.selectedDog}
        zoom={cameraControls.viewport.zoom}
        onSelectDog={viewModel.selectDog}
        onExpandCluster={cameraControls.showViewport}
      />
      {lostDogPins.map(({ id, ...pin }) => (
        <LastSeenArea key={id} {...pin} placement={pinPlacements[id]} />
      ))}
      {fix && <UserMarker point={fix} />}
    </>
  );
}
