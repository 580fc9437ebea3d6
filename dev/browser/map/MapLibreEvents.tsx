import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { MapViewport, MapViewProps } from '@crosspaws/mobile/services/map/map-service';
import type { MapEventType, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useMap } from './map-context';

const LONG_PRESS_DELAY_MS = 500;

type MapLibreEventsProps = Pick<
  MapViewProps,
  'onPress' | 'onLongPress' | 'onGesture' | 'onCameraMove' | 'onViewportChange'
>;

function useMapEvent<Type extends keyof MapEventType>(
  type: Type,
  listener: (event: MapEventType[Type]) => void,
): void {
  const map = useMap();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => map.on(type, (event) => handleEvent(event)).unsubscribe, [map, type]);
}

/** False for an event that bubbled from a marker. */
function isCanvasEvent({ originalEvent, target }: MapMouseEvent | MapTouchEvent): boolean {
  return originalEvent.target === target.getCanvas();
}

export function MapLibreEvents({
  onPress,
  onLongPress,
  onGesture,
  onCameraMove,
  onViewportChange,
}: MapLibreEventsProps) {
  const map = useMap();
  const longPressTimer = useRef<number>(undefined);
  const isLongPress = useRef(false);

  function reportLongPress(point: Point): void {
    if (!onLongPress) return;
    isLongPress.current = true;
    onLongPress(point);
  }

  function cancelLongPress(): void {
    window.clearTimeout(longPressTimer.current);
  }

  function startPress(event: MapMouseEvent | MapTouchEvent): void {
    cancelLongPress();
    isLongPress.current = false;
    if (!isCanvasEvent(event)) return;
    const point = toPoint(event.lngLat.wrap());
    longPressTimer.current = window.setTimeout(() => reportLongPress(point), LONG_PRESS_DELAY_MS);
  }

  function getViewport(): MapViewport {
    const center = toPoint(map.getCenter().wrap());
    return { center, zoom: map.getZoom(), headingDeg: map.getBearing() };
  }

  useMapEvent('mousedown', startPress);
  useMapEvent('touchstart', startPress);
  useMapEvent('mouseup', cancelLongPress);
  useMapEvent('touchend', cancelLongPress);
  useMapEvent('click', (event) => {
    if (isCanvasEvent(event) && !isLongPress.current) onPress?.(toPoint(event.lngLat.wrap()));
  });
  useMapEvent('movestart', ({ originalEvent }) => {
    if (!originalEvent) return;
    cancelLongPress();
    onGesture?.();
  });
  useMapEvent('move', () => onCameraMove?.(getViewport()));
  useMapEvent('moveend', () => onViewportChange?.(getViewport()));

  return null;
}
