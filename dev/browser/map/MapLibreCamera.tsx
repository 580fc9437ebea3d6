import { getBounds } from '@crosspaws/mobile/services/map/map-geometry';
import type { MapCamera, MapPadding } from '@crosspaws/mobile/services/map/map-service';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useMap } from './map-context';

const ANIMATION_DURATION_MS = 500;

interface MapLibreCameraProps {
  camera: MapCamera | null;
  padding: MapPadding;
}

export function MapLibreCamera({ camera, padding }: MapLibreCameraProps) {
  const map = useMap();
  const hasMoved = useRef(false);
  const serializedProps = JSON.stringify({ camera, padding });

  const moveCamera = useEffectEvent(() => {
    if (!camera) return;
    const duration = hasMoved.current ? ANIMATION_DURATION_MS : 0;
    hasMoved.current = true;
    if (camera.type === 'center') {
      const { center, zoom, headingDeg = 0 } = camera;
      map.easeTo({ center, zoom, bearing: headingDeg, padding, duration });
      return;
    }
    if (camera.points.length === 0) return;
    const { sw, ne } = getBounds(camera.points);
    // `fitBounds` would add its own `padding` option to the padding that the map already has.
    map.setPadding(padding).fitBounds([sw, ne], { duration, linear: true });
  });

  useEffect(() => moveCamera(), [serializedProps]);

  return null;
}
