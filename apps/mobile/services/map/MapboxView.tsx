import { Camera, MapView, type CameraStop } from '@rnmapbox/maps';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaListener } from 'react-native-safe-area-context';
import { fitViewport, fromPosition, NO_PADDING, toPosition, type Size } from './map-geometry';
import type { MapCamera, MapPadding, MapViewProps } from './map-service';
import { useCameraEvents } from './use-camera-events';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const CAMERA_ANIMATION_MS = 700;
const ORNAMENT_MARGIN_PT = 8;

function toCameraStop(camera: MapCamera, mapPadding: MapPadding, size: Size): CameraStop {
  const padding = {
    paddingTop: mapPadding.top,
    paddingRight: mapPadding.right,
    paddingBottom: mapPadding.bottom,
    paddingLeft: mapPadding.left,
  };
  if (camera.type === 'fit' && camera.points.length === 0) return { padding };
  // A stop with `bounds` adds its padding to that of the previous stop (rnmapbox/maps#4217).
  const viewport = camera.type === 'fit' ? fitViewport(camera.points, size, mapPadding) : camera;
  return {
    centerCoordinate: toPosition(viewport.center),
    zoomLevel: viewport.zoom,
    heading: viewport.headingDeg ?? 0,
    padding,
  };
}

export function MapboxView({
  camera,
  padding = NO_PADDING,
  colorScheme,
  accessibilityLabel,
  isInteractive = true,
  onPress,
  onLongPress,
  children,
  ...cameraListeners
}: MapViewProps) {
  const isMotionReduced = useReducedMotion();
  const events = useCameraEvents(cameraListeners);
  const [size, setSize] = useState<Size | null>(null);
  const [bottomInset, setBottomInset] = useState(0);
  const cameraStop = camera && size ? toCameraStop(camera, padding, size) : undefined;
  // iOS measures an ornament's margin from the map's safe area, and Android from the map's edge.
  const nativeInset = Platform.OS === 'ios' ? bottomInset : 0;
  const ornamentBottom = Math.max(0, padding.bottom - nativeInset) + ORNAMENT_MARGIN_PT;

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onTouchStart={events.handleTouchStart}
      onTouchEnd={events.handleTouchEnd}
    >
      <SafeAreaListener
        style={StyleSheet.absoluteFill}
        onChange={({ insets }) => setBottomInset(insets.bottom)}
      />
      {size && (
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
          attributionPosition={{
            bottom: ornamentBottom,
            right: padding.right + ORNAMENT_MARGIN_PT,
          }}
          // Android's SurfaceView ignores rounded clipping and screen transitions.
          surfaceView={false}
          // Otherwise an enclosing ScrollView takes over vertical pans on Android.
          requestDisallowInterceptTouchEvent={isInteractive}
          onPress={({ geometry }) => onPress?.(fromPosition(geometry.coordinates))}
          onLongPress={({ geometry }) => onLongPress?.(fromPosition(geometry.coordinates))}
          onCameraChanged={events.handleCameraChange}
          onMapIdle={events.handleRest}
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
      )}
    </View>
  );
}
