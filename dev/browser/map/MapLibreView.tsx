import { NO_PADDING } from '@crosspaws/mobile/services/map/map-geometry';
import type { MapViewProps } from '@crosspaws/mobile/services/map/map-service';
import { Map as MapLibreMap } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useRef, useState } from 'react';
import { COLOR_SCHEME_STATE, createBasemapStyle } from './basemap-style';
import { MapContext } from './map-context';
import './map.css';
import { MapLibreCamera } from './MapLibreCamera';
import { MapLibreEvents } from './MapLibreEvents';

interface MapLibreViewProps extends MapViewProps {
  basemapUrl: string;
}

function createMap(container: HTMLElement, basemapUrl: string, interactive: boolean): MapLibreMap {
  const style = createBasemapStyle(basemapUrl);
  const map = new MapLibreMap({
    container,
    style,
    interactive,
    attributionControl: false,
    fadeDuration: 0,
    maxPitch: 0,
  });
  container.setAttribute('aria-busy', 'true');
  for (const eventType of ['movestart', 'render']) {
    map.on(eventType, () => container.setAttribute('aria-busy', 'true'));
  }
  map.on('idle', () => container.setAttribute('aria-busy', 'false'));
  return map;
}

export function MapLibreView({
  basemapUrl,
  camera,
  padding = NO_PADDING,
  colorScheme,
  accessibilityLabel,
  isInteractive = true,
  children,
  ...eventProps
}: MapLibreViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current, basemapUrl, isInteractive);
    map.on('style.load', () => setLoadedMap(map));
    return () => {
      setLoadedMap(null);
      map.remove();
    };
  }, [basemapUrl, isInteractive]);

  useEffect(() => {
    loadedMap?.setGlobalStateProperty(COLOR_SCHEME_STATE, colorScheme);
  }, [loadedMap, colorScheme]);

  return (
    <div className="map">
      <div ref={containerRef} role="group" aria-label={accessibilityLabel} />
      <a
        className="map-attribution"
        style={{ left: padding.left, bottom: padding.bottom }}
        href="https://www.openstreetmap.org/copyright"
        target="_blank"
        rel="noreferrer"
      >
        © OpenStreetMap contributors
      </a>
      {loadedMap && (
        <MapContext value={loadedMap}>
          <MapLibreEvents {...eventProps} />
          <MapLibreCamera camera={camera} padding={padding} />
          {children}
        </MapContext>
      )}
    </div>
  );
}
