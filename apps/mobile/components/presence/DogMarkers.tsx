import type { Point } from '@crosspaws/domain/geo/point';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { sortBy } from 'es-toolkit/array';
import { layOutMarkers } from '../../lib/map/marker-layout';
import type { MapViewport } from '../../services/map/map-service';
import { ClusterMarker } from './ClusterMarker';
import { OwnerMarker } from './OwnerMarker';

interface DogMarkersProps {
  dogs: ActiveDog[];
  /** Never clustered, like the selected dog and those closest to `position`. */
  crossedDogs: ActiveDog[];
  selectedDog: ActiveDog | null;
  position: Point;
  viewport: MapViewport;
  onSelectDog: (dogId: string) => void;
  onExpandCluster: (viewport: MapViewport) => void;
}

export function DogMarkers({
  dogs,
  crossedDogs,
  selectedDog,
  position,
  viewport,
  onSelectDog,
  onExpandCluster,
}: DogMarkersProps) {
  const priorityDogs = selectedDog ? [selectedDog, ...crossedDogs] : crossedDogs;
  // A stable order, because the native map removes and re-adds a child that changes its index.
  const groups = sortBy(layOutMarkers(dogs, { viewport, position, priorityDogs }), ['id']);

  return groups.map((group) =>
    group.isCluster ? (
      <ClusterMarker key={group.id} group={group} zoom={viewport.zoom} onExpand={onExpandCluster} />
    ) : (
      <OwnerMarker
        key={group.id}
        group={group}
        selectedDogId={selectedDog?.ownerId === group.id ? selectedDog.id : null}
        onSelectDog={onSelectDog}
      />
    ),
  );
}
