import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { useWindowDimensions } from 'react-native';
import { layOutMarkers, type LayoutOptions } from '../../lib/map/marker-layout';
import type { MapViewport } from '../../services/map/map-service';
import { ClusterMarker } from './ClusterMarker';
import { OwnerMarker } from './OwnerMarker';

interface DogMarkersProps extends Omit<LayoutOptions, 'mapWidth'> {
  dogs: ActiveDog[];
  onSelectDog: (dogId: string) => void;
  onExpandCluster: (viewport: MapViewport) => void;
}

export function DogMarkers({ dogs, onSelectDog, onExpandCluster, ...options }: DogMarkersProps) {
  const { viewport, selectedDog } = options;
  const mapWidth = useWindowDimensions().width;

  return layOutMarkers(dogs, { ...options, mapWidth }).map((marker) =>
    marker.isCluster ? (
      <ClusterMarker
        key={marker.id}
        marker={marker}
        zoom={viewport.zoom}
        onExpand={onExpandCluster}
      />
    ) : (
      <OwnerMarker
        key={marker.id}
        marker={marker}
        selectedDogId={selectedDog?.ownerId === marker.id ? selectedDog.id : null}
        onSelectDog={onSelectDog}
      />
    ),
  );
}
