import type { FillLayerSpecification, GeoJSONSource, LineLayerSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';
import { useMap } from './map-context';
import { serializeRounded } from './serialize-rounded';

type ShapeStyle =
  | Pick<LineLayerSpecification, 'type' | 'layout' | 'paint'>
  | Pick<FillLayerSpecification, 'type' | 'paint'>;

const NO_FEATURES: GeoJSON.FeatureCollection = { type: 'FeatureCollection', features: [] };

/** Adds a layer above the existing ones. It keeps its position when `geometry` or `style` changes. */
export function useShapeLayer(
  id: string,
  geometry: GeoJSON.Geometry | null,
  style: ShapeStyle,
): void {
  const map = useMap();
  const serializedGeometry = serializeRounded(geometry);
  const serializedPaint = JSON.stringify(style.paint);

  const addLayer = useEffectEvent(() => {
    map.addSource(id, { type: 'geojson', data: NO_FEATURES });
    map.addLayer({ ...style, id, source: id, paint: {} });
  });
  const updateGeometry = useEffectEvent(() => {
    map.getSource<GeoJSONSource>(id)?.setData(geometry ?? NO_FEATURES);
  });
  const updatePaint = useEffectEvent(() => {
    for (const [name, value] of Object.entries(style.paint ?? {})) {
      map.setPaintProperty(id, name, value);
    }
  });

  useEffect(() => {
    addLayer();
    return () => {
      // When the whole map unmounts, its style is removed before this cleanup runs.
      if (map.getStyle()) map.removeLayer(id).removeSource(id);
    };
  }, [map, id]);
  useEffect(() => updateGeometry(), [id, serializedGeometry]);
  useEffect(() => updatePaint(), [id, serializedPaint]);
}
