import type { MapMarkerProps } from '@crosspaws/mobile/services/map/map-service';
import { useAnimatedPoint } from '@crosspaws/mobile/services/map/use-animated-point';
import { Marker } from 'maplibre-gl';
import { useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useMap } from './map-context';

function createMarker(): Marker {
  const element = document.createElement('div');
  // MapLibre would otherwise make the element a button named "Map marker", around the child's own.
  element.role = 'presentation';
  element.ariaLabel = '';
  return new Marker({ element });
}

export function MapLibreMarker({ point, isOnTop = false, isAnimated, children }: MapMarkerProps) {
  const { lat, lng } = useAnimatedPoint(point, isAnimated);
  const map = useMap();
  const [marker] = useState(createMarker);

  useLayoutEffect(() => {
    marker.setLngLat([lng, lat]);
    marker.getElement().style.setProperty('z-index', isOnTop ? '1' : '0');
  }, [marker, lat, lng, isOnTop]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);

  return createPortal(children, marker.getElement());
}
