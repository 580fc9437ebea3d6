import { createCirclePolygon, createLineString } from '@crosspaws/mobile/services/map/map-geometry';
import type {
  MapCircleProps,
  MapLineProps,
  MapService,
  MapViewProps,
} from '@crosspaws/mobile/services/map/map-service';
import { MapLibreMarker } from './MapLibreMarker';
import { MapLibreView } from './MapLibreView';
import { useShapeLayer } from './use-shape-layer';

/** In line widths. */
const DASH_PATTERN = [1, 2];

function MapLibreLine({ id, points, color, width, isDashed }: MapLineProps) {
  useShapeLayer(`${id}-line`, points.length > 1 ? createLineString(points) : null, {
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': width,
      'line-dasharray': isDashed ? DASH_PATTERN : undefined,
    },
  });
  return null;
}

function MapLibreCircle({ id, center, radiusM, color, opacity }: MapCircleProps) {
  useShapeLayer(`${id}-circle`, createCirclePolygon(center, radiusM), {
    type: 'fill',
    paint: { 'fill-color': color, 'fill-opacity': opacity },
  });
  return null;
}

export function createMapLibreMap(basemapUrl: string): MapService {
  function View(props: MapViewProps) {
    return <MapLibreView {...props} basemapUrl={basemapUrl} />;
  }
  return { View, Marker: MapLibreMarker, Line: MapLibreLine, Circle: MapLibreCircle };
}
