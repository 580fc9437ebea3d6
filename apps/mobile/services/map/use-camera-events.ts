import type { MapState } from '@rnmapbox/maps';
import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { fromPosition } from './map-geometry';
import type { MapViewport, MapViewProps } from './map-service';

const CAMERA_REST_MS = 150;
// Android's ViewConfiguration allows 300 ms and 100 dp between the taps of a double tap.
const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_SLOP_PT = 100;

type CameraListeners = Pick<MapViewProps, 'onGesture' | 'onCameraMove' | 'onViewportChange'>;

function toViewport({ properties: { center, zoom, heading } }: MapState): MapViewport {
  return { center: fromPosition(center), zoom, headingDeg: heading };
}

function isSecondTap(touch: NativeTouchEvent, release: NativeTouchEvent | null): boolean {
  return (
    release !== null &&
    touch.timestamp - release.timestamp <= DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(touch.pageX - release.pageX, touch.pageY - release.pageY) <= DOUBLE_TAP_SLOP_PT
  );
}

/** Derives the events of `MapViewProps` from Mapbox's camera events and the touches on the map. */
export function useCameraEvents({ onGesture, onCameraMove, onViewportChange }: CameraListeners) {
  const wasGestureActive = useRef(false);
  const lastRelease = useRef<NativeTouchEvent>(null);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(restTimer.current), []);

  function handleRest(state: MapState) {
    clearTimeout(restTimer.current);
    wasGestureActive.current = false;
    onViewportChange?.(toViewport(state));
  }

  function handleCameraChange(state: MapState) {
    const { isGestureActive } = state.gestures;
    if (isGestureActive && !wasGestureActive.current) onGesture?.();
    wasGestureActive.current = isGestureActive;
    onCameraMove?.(toViewport(state));
    // Mapbox's idle event also waits for every tile, which takes seconds on a weak connection.
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => handleRest(state), CAMERA_REST_MS);
  }

  /** Android does not set `isGestureActive` for the zoom of a double tap or a two-finger tap. */
  function handleTouchStart({ nativeEvent: touch }: GestureResponderEvent) {
    if (touch.touches.length > 1 || isSecondTap(touch, lastRelease.current)) onGesture?.();
  }

  function handleTouchEnd({ nativeEvent }: GestureResponderEvent) {
    lastRelease.current = nativeEvent;
  }

  return { handleCameraChange, handleRest, handleTouchStart, handleTouchEnd };
}
