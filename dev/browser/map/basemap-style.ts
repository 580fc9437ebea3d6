import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { BasemapKind } from '../../basemap/basemap-kind';

export const COLOR_SCHEME_STATE = 'colorScheme';

const SOURCE_ID = 'basemap';

const COLORS = {
  land: { light: '#ecebe6', dark: '#24262b' },
  green: { light: '#cde8c5', dark: '#1e3929' },
  sand: { light: '#f4ebcf', dark: '#35332b' },
  water: { light: '#b5d9f3', dark: '#17304a' },
  road: { light: '#ffffff', dark: '#3b3e46' },
  label: { light: '#77777d', dark: '#9698a1' },
  parkLabel: { light: '#1a6b34', dark: '#5fdc84' },
};

type ColorName = keyof typeof COLORS;

function getColor(name: ColorName): ExpressionSpecification {
  const { light, dark } = COLORS[name];
  return ['case', ['==', ['global-state', COLOR_SCHEME_STATE], 'dark'], dark, light];
}

function selectFeatures(kind: BasemapKind, layerType: string, minzoom: number) {
  const filter: ExpressionSpecification = ['==', ['get', 'kind'], kind];
  return { id: `${SOURCE_ID}-${kind}-${layerType}`, source: SOURCE_ID, filter, minzoom };
}

function createFillLayer(kind: BasemapKind, color: ColorName): LayerSpecification {
  return {
    ...selectFeatures(kind, 'fill', 0),
    type: 'fill',
    paint: { 'fill-color': getColor(color) },
  };
}

/** `width` is in points at zoom 15. */
function createLineLayer(
  kind: BasemapKind,
  color: ColorName,
  { width, minZoom }: { width: number; minZoom: number },
): LayerSpecification {
  return {
    ...selectFeatures(kind, 'line', minZoom),
    type: 'line',
    layout: { 'line-cap': 'round' },
    paint: {
      'line-color': getColor(color),
      'line-width': [
        'interpolate',
        ['exponential', 1.7],
        ['zoom'],
        11,
        width / 8,
        15,
        width,
        19,
        width * 8,
      ],
      ...(kind === 'path' && { 'line-dasharray': [1.5, 2] }),
    },
  };
}

function createLabelLayer(
  kind: BasemapKind,
  color: ColorName,
  minZoom: number,
  layout: SymbolLayerSpecification['layout'],
): LayerSpecification {
  return {
    ...selectFeatures(kind, 'symbol', minZoom),
    type: 'symbol',
    // With no `glyphs` address in the style, MapLibre draws these local fonts.
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Inter Medium', 'Inter', 'sans-serif'],
      'text-size': 11,
      ...layout,
    },
    paint: {
      'text-color': getColor(color),
      'text-halo-color': getColor('land'),
      'text-halo-width': 1,
    },
  };
}

export function createBasemapStyle(basemapUrl: string): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: { [SOURCE_ID]: { type: 'geojson', data: basemapUrl, maxzoom: 15, buffer: 32 } },
    layers: [
      {
        id: `${SOURCE_ID}-land`,
        type: 'background',
        paint: { 'background-color': getColor('land') },
      },
      createFillLayer('sea', 'water'),
      createFillLayer('sand', 'sand'),
      createFillLayer('green', 'green'),
      createFillLayer('water', 'water'),
      createLineLayer('stream', 'water', { width: 3, minZoom: 11 }),
      createLineLayer('path', 'road', { width: 1, minZoom: 14.5 }),
      createLineLayer('street', 'road', { width: 4, minZoom: 12.5 }),
      createLineLayer('avenue', 'road', { width: 8, minZoom: 9 }),
      createLabelLayer('street', 'label', 15.5, { 'symbol-placement': 'line', 'text-size': 10 }),
      createLabelLayer('avenue', 'label', 14, { 'symbol-placement': 'line', 'text-size': 10 }),
      createLabelLayer('park-label', 'parkLabel', 14, { 'text-max-width': 8, 'text-padding': 24 }),
      createLabelLayer('district-label', 'label', 10, {
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-max-width': 8,
        'text-padding': 16,
      }),
    ],
  };
}
