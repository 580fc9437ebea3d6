import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { roundPoint, type Point } from '@crosspaws/domain/geo/point';
import { toPosition } from '@crosspaws/mobile/services/map/map-geometry';
import { getPolygonAreaM2 } from '@crosspaws/routing/geometry/polygon';
import { createProjection, unprojectPosition } from '@crosspaws/routing/geometry/projection';
import { listFeatures, type MapFeature } from '@crosspaws/routing/importer/features';
import { listAreas } from '@crosspaws/routing/osm/areas';
import { findPoint } from '@crosspaws/routing/osm/point-table';
import { readExtract, type OsmExtract } from '@crosspaws/routing/osm/read-extract';
import { getAreaKind, getLabelKind, getLineKind, isBasemapElement } from './classify-tags';

/** About a metre. */
const COORDINATE_STEP_DEG = 0.00001;
/** Excludes named traffic islands, whose labels would crowd the markers. */
const MIN_LABELLED_PARK_AREA_M2 = 2500;
/** The Montevideo extract has no coastline. */
const SEA_FEATURE_PATH = join(__dirname, 'montevideo-sea.geojson');

function toRoundedPosition(point: Point): GeoJSON.Position {
  return toPosition(roundPoint(point, COORDINATE_STEP_DEG));
}

/** Draws no holes: an inner ring that matters, such as a lake in a park, is an area of its own. */
function createAreaFeatures(extract: OsmExtract): GeoJSON.Feature[] {
  return listAreas(extract, (tags) => getAreaKind(tags) !== null).map(({ tags, outerRings }) => ({
    type: 'Feature',
    properties: { kind: getAreaKind(tags) },
    geometry: {
      type: 'MultiPolygon',
      coordinates: outerRings.map((ring) => [ring.map(toRoundedPosition)]),
    },
  }));
}

function createLineFeatures({ points, ways }: OsmExtract): GeoJSON.Feature[] {
  return [...ways.values()].flatMap(({ tags, nodeIds }) => {
    const kind = getLineKind(tags);
    const coordinates = nodeIds.flatMap((id) => findPoint(points, id) ?? []).map(toRoundedPosition);
    if (kind === null || coordinates.length < 2) return [];
    return {
      type: 'Feature',
      properties: { kind, name: tags.name },
      geometry: { type: 'LineString', coordinates },
    };
  });
}

function isProminent({ tags, polygon }: MapFeature): boolean {
  return (
    getLabelKind(tags) === 'district-label' ||
    getPolygonAreaM2(polygon) >= MIN_LABELLED_PARK_AREA_M2
  );
}

function createLabelFeatures(extract: OsmExtract): GeoJSON.Feature[] {
  const { points } = extract;
  const projection = createProjection([...points.ids].flatMap((id) => findPoint(points, id) ?? []));
  const places = listFeatures(extract, projection, (tags) => getLabelKind(tags) !== null);
  return places.filter(isProminent).map(({ tags, center }) => ({
    type: 'Feature',
    properties: { kind: getLabelKind(tags), name: tags.name },
    geometry: {
      type: 'Point',
      coordinates: toRoundedPosition(unprojectPosition(projection, center)),
    },
  }));
}

/** Writes one GeoJSON file for all the `.osm.pbf` extracts in `regionsDirectory`. */
export async function buildBasemap(regionsDirectory: string, outputPath: string): Promise<void> {
  const fileNames = (await readdir(regionsDirectory)).filter((name) => name.endsWith('.osm.pbf'));
  const extracts = await Promise.all(
    fileNames.map((name) => readExtract(join(regionsDirectory, name), isBasemapElement)),
  );
  const features = extracts.flatMap((extract) => [
    ...createAreaFeatures(extract),
    ...createLineFeatures(extract),
    ...createLabelFeatures(extract),
  ]);
  features.push(JSON.parse(await readFile(SEA_FEATURE_PATH, 'utf8')));
  await mkdir(dirname(outputPath), { recursive: true });
  await writeFile(outputPath, JSON.stringify({ type: 'FeatureCollection', features }));
}
