import { getBounds } from '@crosspaws/mobile/services/map/map-geometry';
import type { MapCamera, MapPadding } from '@crosspaws/mobile/services/map/map-service';
import { LngLatBounds, type CameraOptions, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useMap } from './map-context';
import { serializeRounded } from './serialize-rounded';

const ANIMATION_DURATION_MS = 500;

interface MapLibreCameraProps {
  camera: MapCamera | null;
  padding: MapPadding;
}

/** `cameraForBounds` adds its `padding` option to the padding that the map already has. */
function getPaddingChange(map: MapLibreMap, padding: MapPadding): MapPadding {
  const { top = 0, right = 0, bottom = 0, left = 0 } = map.getPadding();
  return {
    top: padding.top - top,
    right: padding.right - right,
    bottom: padding.bottom - bottom,
    left: padding.left - left,
  };
}

function getCameraOptions(map: MapLibreMap, camera: MapCamera, padding: MapPadding): CameraOptions {
  if (camera.type === 'center') {
    return { center: camera.center, zoom: camera.zoom, bearing: camera.headingDeg ?? 0 };
  }
  if (camera.points.length === 0) return {};
  const { sw, ne } = getBounds(camera.points);
  const bounds = new LngLatBounds(sw, ne);
  const fittedCamera = map.cameraForBounds(bounds, { padding: getPaddingChange(map, padding) });
  return { ...fittedCamera, center: bounds.getCenter() };
}

export function MapLibreCamera({ camera, padding }: MapLibreCameraProps) {
  const map = useMap();
  const hasMoved = useRef(false);
  const serializedProps = serializeRounded({ camera, padding });

  const moveCamera = useEffectEvent(() => {
    if (!camera) return;
    const duration = hasMoved.current ? ANIMATION_DURATION_MS : 0;
    hasMoved.current = true;
    map.easeTo({ ...getCameraOptions(map, camera, padding), padding, duration });
  });

  useEffect(() => moveCamera(), [serializedProps]);

  return null;
}
