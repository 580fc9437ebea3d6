import type { Point } from '@crosspaws/domain/geo/point';
import { Camera, MapView, type CameraStop, type MapState } from '@rnmapbox/maps';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getBounds, NO_PADDING, toPosition } from './map-geometry';
import type { MapCamera, MapPadding, MapViewProps } from './map-service';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const CAMERA_ANIMATION_MS = 700;
const ORNAMENT_MARGIN_PT = 8;

function fromPosition([lng, lat]: GeoJSON.Position): Point {
  return { lat, lng };
}

function toCameraStop(camera: MapCamera, { top, right, bottom, left }: MapPadding): CameraStop {
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  if (camera.type === 'center') {
    return {
      centerCoordinate: toPosition(camera.center),
      zoomLevel: camera.zoom,
      heading: camera.headingDeg ?? 0,
      padding,
    };
  }
  if (camera.points.length === 0) return { padding };
  return { bounds: getBounds(camera.points), heading: 0, padding };
}

export function MapboxView({
  camera,
  padding = NO_PADDING,
  colorScheme,
  accessibilityLabel,
  isInteractive = true,
  onPress,
  onLongPress,
  onGesture,
  onViewportChange,
  children,
}: MapViewProps) {
  const isMotionReduced = useReducedMotion();
  const wasGestureActive = useRef(false);
  const cameraStop = camera ? toCameraStop(camera, padding) : undefined;
  const ornamentBottom = padding.bottom + ORNAMENT_MARGIN_PT;

  function handleCameraChange({ gestures }: MapState) {
    if (gestures.isGestureActive && !wasGestureActive.current) onGesture?.();
    wasGestureActive.current = gestures.isGestureActive;
  }

  function handleIdle({ properties }: MapState) {
    wasGestureActive.current = false;
    const { center, zoom, heading } = properties;
    onViewportChange?.({ center: fromPosition(center), zoom, headingDeg: heading });
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[colorScheme]}
      accessibilityLabel={accessibilityLabel}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={isInteractive}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: padding.left + ORNAMENT_MARGIN_PT }}
      attributionPosition={{ bottom: ornamentBottom, right: padding.right + ORNAMENT_MARGIN_PT }}
      // Android's SurfaceView ignores rounded clipping and screen transitions.
      surfaceView={false}
      // Otherwise an enclosing ScrollView takes over vertical pans on Android.
      requestDisallowInterceptTouchEvent={isInteractive}
      onPress={({ geometry }) => onPress?.(fromPosition(geometry.coordinates))}
      onLongPress={({ geometry }) => onLongPress?.(fromPosition(geometry.coordinates))}
      onCameraChanged={handleCameraChange}
      onMapIdle={handleIdle}
    >
      {/* `followUserLocation` makes Mapbox ignore camera stops, so callers follow with `camera`. */}
      <Camera
        {...cameraStop}
        defaultSettings={cameraStop}
        animationMode={isMotionReduced ? 'none' : 'easeTo'}
        animationDuration={isMotionReduced ? 0 : CAMERA_ANIMATION_MS}
      />
      {children}
    </MapView>
  );
}
