import { FillLayer, LineLayer, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { createCirclePolygon, createLineString, toPosition } from './map-geometry';
import type { MapCircleProps, MapLineProps, MapMarkerProps } from './map-service';
import { useAnimatedPoint } from './use-animated-point';

const EMPTY_SHAPE: GeoJSON.FeatureCollection = { type: 'FeatureCollection', features: [] };

/** Dash and gap lengths are in line widths. */
const DASHED_LINE_STYLE = { lineDasharray: [1, 2] };

export function MapboxMarker({ point, isOnTop, isAnimated, children }: MapMarkerProps) {
  const shownPoint = useAnimatedPoint(point, isAnimated);
  // Both overlap flags default to false, which hides the dogs closest to each other or to the user.
  return (
    <MarkerView
      coordinate={toPosition(shownPoint)}
      isSelected={isOnTop}
      allowOverlap
      allowOverlapWithPuck
    >
      {children}
    </MarkerView>
  );
}

export function MapboxLine({ id, points, color, width, isDashed }: MapLineProps) {
  // A LineString needs two positions. An empty source keeps the layer's index in the stack.
  const shape = points.length < 2 ? EMPTY_SHAPE : createLineString(points);
  return (
    <ShapeSource id={`${id}-line-source`} shape={shape}>
      <LineLayer
        id={`${id}-line-layer`}
        style={{
          lineColor: color,
          lineWidth: width,
          lineCap: 'round',
          lineJoin: 'round',
          ...(isDashed && DASHED_LINE_STYLE),
        }}
      />
    </ShapeSource>
  );
}

export function MapboxCircle({ id, center, radiusM, color, opacity }: MapCircleProps) {
  return (
    <ShapeSource id={`${id}-circle-source`} shape={createCirclePolygon(center, radiusM)}>
      <FillLayer id={`${id}-circle-layer`} style={{ fillColor: color, fillOpacity: opacity }} />
    </ShapeSource>
  );
}
