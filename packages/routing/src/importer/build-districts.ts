import { unprojectPosition, type Projection } from '../geometry/projection';
import type { OsmExtract } from '../osm/read-extract';
import { getFeatureName, isOneOf } from '../osm/tags';
import type { RegionDistrict } from '../region/region';
import { listFeatures } from './features';

const MUNICIPALITY_PLACES = ['city', 'town'];
const DISTRICT_PLACES = ['neighbourhood', 'quarter', 'suburb', 'village', ...MUNICIPALITY_PLACES];

export function buildDistricts(extract: OsmExtract, projection: Projection): RegionDistrict[] {
  const features = listFeatures(extract, projection, ({ place }) =>
    isOneOf(place, DISTRICT_PLACES),
  );
  return features.flatMap(({ tags, center }) => {
    const name = getFeatureName(tags);
    if (name === null) return [];
    return {
      name,
      center: unprojectPosition(projection, center),
      isMunicipality: isOneOf(tags.place, MUNICIPALITY_PLACES),
    };
  });
}
