import { isPark } from '@crosspaws/routing/osm/park-tags';
import { isOneOf, type OsmTags } from '@crosspaws/routing/osm/tags';
import type { BasemapKind } from './basemap-kind';

const AVENUE_HIGHWAYS = ['motorway', 'trunk', 'primary', 'secondary'];
const PATH_HIGHWAYS = ['footway', 'path', 'cycleway', 'steps', 'track'];
const UNBUILT_HIGHWAYS = ['proposed', 'construction'];
const GREEN_LANDUSES = ['grass', 'forest', 'meadow', 'cemetery', 'recreation_ground'];
const GREEN_LEISURES = ['golf_course', 'pitch'];

export function getAreaKind(tags: OsmTags): BasemapKind | null {
  const { natural, waterway, landuse, leisure } = tags;
  if (natural === 'water' || waterway === 'riverbank') return 'water';
  if (isOneOf(natural, ['beach', 'sand'])) return 'sand';
  if (isPark(tags) || isOneOf(landuse, GREEN_LANDUSES) || isOneOf(leisure, GREEN_LEISURES)) {
    return 'green';
  }
  return null;
}

export function getLineKind({ highway, waterway }: OsmTags): BasemapKind | null {
  if (isOneOf(waterway, ['river', 'stream', 'canal'])) return 'stream';
  if (highway === undefined || isOneOf(highway, UNBUILT_HIGHWAYS)) return null;
  if (isOneOf(highway, AVENUE_HIGHWAYS)) return 'avenue';
  return isOneOf(highway, PATH_HIGHWAYS) ? 'path' : 'street';
}

export function getLabelKind(tags: OsmTags): BasemapKind | null {
  if (!tags.name) return null;
  if (isOneOf(tags.place, ['suburb', 'neighbourhood'])) return 'district-label';
  return isPark(tags) ? 'park-label' : null;
}

export function isBasemapElement(tags: OsmTags): boolean {
  return (getAreaKind(tags) ?? getLineKind(tags) ?? getLabelKind(tags)) !== null;
}
