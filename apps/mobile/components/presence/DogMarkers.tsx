import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import type { DogMarker } from '../../lib/map/marker-layout';
import type { MapViewport } from '../../services/map/map-service';
import { ClusterMarker } from './ClusterMarker';
import { OwnerMarker } from './OwnerMarker';

interface DogMarkersProps {
  markers: DogMarker[];
  selectedDog: ActiveDog | null;
  zoom: number;
  onSelectDog: (dogId: string) => void;
  onExpandCluster: (viewport: MapViewport) => void;
}

export function DogMarkers({
  markers,
  selectedDog,
  zoom,
  onSelectDog,
  onExpandCluster,
}: DogMarkersProps) {
  return markers.map((marker) =>
    marker.isCluster ? (
      <ClusterMarker key={marker.id} marker={marker} zoom={zoom} onExpand={onExpandCluster} />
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
