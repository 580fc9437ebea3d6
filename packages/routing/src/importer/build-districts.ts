import { listSearchWords } from '@crosspaws/domain/core/text-search';
import { groupBy, partition } from 'es-toolkit';
import { getPolygonAreaM2, isInPolygon } from '../geometry/polygon';
import { unprojectPosition, type Projection } from '../geometry/projection';
import { getPlanarDistanceM } from '../geometry/segment';
import type { OsmExtract } from '../osm/read-extract';
import { getFeatureName, isOneOf, type OsmTags } from '../osm/tags';
import type { RegionDistrict } from '../region/region';
import { listFeatures, type MapFeature } from './features';

/** How far the name of a `place` reaches when it has no outline. */
const PLACE_RADII_M: Partial<Record<string, number>> = {
  neighbourhood: 1000,
  quarter: 1500,
  village: 2000,
  suburb: 3000,
  town: 3000,
  city: 8000,
};
const MUNICIPALITY_PLACES = ['city', 'town'];
const MIN_DISTRICT_ADMIN_LEVEL = 9;
/** A smaller outline is a block or a housing estate, whose name would all but give an address. */
const MIN_OUTLINE_AREA_M2 = 30_000;
const MAX_DISTRICT_AREA_M2 = 30_000_000;
/** A place's node can lie just outside its own outline. */
const MAX_LABEL_DISTANCE_M = 1000;

export function isDistrict(tags: OsmTags): boolean {
  const { place = '', boundary = '', admin_level: adminLevel } = tags;
  const isAdministrative =
    boundary === 'administrative' && Number(adminLevel) >= MIN_DISTRICT_ADMIN_LEVEL;
  const isPlace = (PLACE_RADII_M[place] ?? PLACE_RADII_M[boundary]) !== undefined;
  return (isPlace || isAdministrative) && getFeatureName(tags) !== null;
}

function isMunicipality({ tags, polygon }: MapFeature): boolean {
  return (
    isOneOf(tags.place, MUNICIPALITY_PLACES) || getPolygonAreaM2(polygon) > MAX_DISTRICT_AREA_M2
  );
}

function isLabelOf(area: MapFeature, { center }: MapFeature): boolean {
  return (
    isInPolygon(area.polygon, center) ||
    getPlanarDistanceM(area.center, center) <= MAX_LABEL_DISTANCE_M
  );
}

/** Of a node and an outline for one place, the outline gives the extent and the node the centre. */
function mergeNamesakes(features: MapFeature[], projection: Projection): RegionDistrict[] {
  const name = getFeatureName(features[0].tags) ?? '';
  const [areas, points] = partition(
    features,
    ({ polygon, isClipped }) => polygon.outerRings.length > 0 && !isClipped,
  );
  const outlinedDistricts = areas
    .filter(({ polygon }) => getPolygonAreaM2(polygon) >= MIN_OUTLINE_AREA_M2)
    .map((area) => {
      const label = points.find((point) => isLabelOf(area, point)) ?? area;
      return {
        name,
        center: unprojectPosition(projection, label.center),
        isMunicipality: isMunicipality(area) || isMunicipality(label),
        polygon: area.polygon,
      };
    });
  const pointDistricts = points.flatMap((point) => {
    const radiusM = PLACE_RADII_M[point.tags.place ?? ''];
    if (radiusM === undefined || areas.some((area) => isLabelOf(area, point))) return [];
    const center = unprojectPosition(projection, point.center);
    return { name, center, isMunicipality: isMunicipality(point), radiusM };
  });
  return [...outlinedDistricts, ...pointDistricts];
}

export function buildDistricts(extract: OsmExtract, projection: Projection): RegionDistrict[] {
  const featuresByName = groupBy(listFeatures(extract, projection, isDistrict), ({ tags }) =>
    listSearchWords(getFeatureName(tags) ?? '').join(' '),
  );
  return Object.values(featuresByName).flatMap((features) => mergeNamesakes(features, projection));
}
