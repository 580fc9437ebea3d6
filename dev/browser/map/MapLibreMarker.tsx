import type { MapMarkerProps } from '@crosspaws/mobile/services/map/map-service';
import { Marker } from 'maplibre-gl';
import { useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useMap } from './map-context';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function createMarker(): Marker {
  const element = document.createElement('div');
  // MapLibre would otherwise make the element a button named "Map marker", around the child's own.
  element.role = 'presentation';
  element.ariaLabel = '';
  return new Marker({ element, anchor: 'top-left' });
}

export function MapLibreMarker({
  point,
  anchor = CENTER_ANCHOR,
  isOnTop = false,
  children,
}: MapMarkerProps) {
  const map = useMap();
  const [marker] = useState(createMarker);

  useLayoutEffect(() => {
    marker.setLngLat([point.lng, point.lat]);
    marker.getElement().style.setProperty('z-index', isOnTop ? '1' : '0');
  }, [marker, point.lat, point.lng, isOnTop]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);

  return createPortal(
    <div style={{ translate: `${-100 * anchor.x}% ${-100 * anchor.y}%` }}>{children}</div>,
    marker.getElement(),
  );
}
