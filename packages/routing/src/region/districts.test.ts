import type { OsmTags } from '../osm/tags';
import { createStreetMap, parsePoint, type TestMap } from '../test-support/test-map';
import { findDistrict } from './districts';

const OUTLINE = '0,10 900,10 900,400 0,400 0,10';

function createMap(outlineTags: OsmTags = { place: 'neighbourhood' }): TestMap {
  const map = createStreetMap('0,0 1000,0');
  map.addMultipolygon({ outer: [OUTLINE] }, { name: 'Wijk C', ...outlineTags });
  return map;
}

function findName(map: TestMap, position: string): string | undefined {
  return findDistrict(map.buildRegion(), parsePoint(position))?.name;
}

test.each([
  { place: 'neighbourhood' },
  { boundary: 'suburb' },
  { type: 'boundary', boundary: 'administrative', admin_level: '10' },
])('an outline tagged %j outranks a nearer district node', (tags) => {
  const map = createMap(tags);
  map.addNode('-20,20', { place: 'neighbourhood', name: 'Lombok' });

  expect(findName(map, '20,20')).toBe('Wijk C');
});

test('an outline names no point outside it', () => {
  expect(findName(createMap(), '450,450')).toBeUndefined();
});

test("a district's node does not extend its outline", () => {
  const map = createMap();
  map.addNode('450,300', { place: 'neighbourhood', name: 'Wijk C' });

  expect(findName(map, '450,450')).toBeUndefined();
});

test('the smaller of two nested outlines names a point', () => {
  const map = createMap();
  map.addWay('-900,-900 2000,-900 2000,900 -900,900 -900,-900', {
    place: 'suburb',
    name: 'Centrum',
  });

  expect(findName(map, '20,20')).toBe('Wijk C');
});

test('a boundary that the extract clips names no point', () => {
  const map = createMap({ type: 'boundary', boundary: 'administrative', admin_level: '10' });
  map.removeNode('900,400');

  expect(findName(map, '20,20')).toBeUndefined();
});

test('an outline as small as a block is ignored', () => {
  const map = createMap();
  map.addWay('10,15 90,15 90,90 10,90 10,15', { place: 'neighbourhood', name: 'Estate' });

  expect(findName(map, '20,20')).toBe('Wijk C');
});

test('the city names a point that is in no district', () => {
  const map = createMap();
  map.addNode('450,200', { place: 'city', name: 'Utrecht' });

  expect(findName(map, '3000,0')).toBe('Utrecht');
});

test.each([
  ['the nearest district', 'neighbourhood', 'Other'],
  ['a district rather than a nearer town', 'town', 'Pocitos'],
])('without outlines, a point takes the name of %s', (_description, place, expectedName) => {
  const map = createStreetMap('0,0 1000,0');
  map.addNode('900,0', { place: 'suburb', name: 'Pocitos' });
  map.addNode('500,0', { place, name: 'Other' });

  expect(findName(map, '0,0')).toBe(expectedName);
});

test.each([
  ['neighbourhood', 1100],
  ['suburb', 3100],
])('a %s node names no point %d m away', (place, distanceM) => {
  const map = createStreetMap('0,0 1000,0');
  map.addNode(`${distanceM},0`, { place, name: 'Pocitos' });

  expect(findName(map, '0,0')).toBeUndefined();
});
