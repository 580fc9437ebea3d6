import { formatPolyline, TestMap } from '../test-support/test-map';
import type { OsmTags } from './tags';

const DIRECT_WAY = '0,0 400,0';

/** A 400 m way, and a footway that is longer by twice `offsetM`. */
function createMap(directTags: OsmTags, offsetM: number): TestMap {
  const map = new TestMap();
  map.addWay(DIRECT_WAY, directTags);
  map.addWay(`0,0 0,${offsetM} 400,${offsetM} 400,0`, { highway: 'footway' });
  return map;
}

function isRouteDirect(map: TestMap): boolean {
  return formatPolyline(map.planRoute('0,0', '400,0')) === DIRECT_WAY;
}

test.each([
  { highway: 'trunk', sidewalk: 'both' },
  { highway: 'primary_link' },
  { highway: 'secondary' },
  { highway: 'tertiary' },
  { highway: 'residential', sidewalk: 'no' },
  { highway: 'residential', sidewalk: 'separate' },
  { highway: 'unclassified', maxspeed: '80' },
  { highway: 'service', service: 'parking_aisle' },
  { highway: 'cycleway' },
])('a route prefers a 420 m footway to a 400 m way tagged %j', (tags) => {
  expect(isRouteDirect(createMap(tags, 10))).toBe(false);
});

test('a route keeps to a quiet street that is shorter than a footway', () => {
  expect(isRouteDirect(createMap({ highway: 'residential' }, 10))).toBe(true);
});

test('a route prefers a path through a park to a quiet street', () => {
  const map = createMap({ highway: 'residential' }, 10);
  map.addPark('-10,5 410,5 410,100 -10,100');

  expect(isRouteDirect(map)).toBe(false);
});

test('a route does not double its length to leave a main road with a sidewalk', () => {
  expect(isRouteDirect(createMap({ highway: 'primary', sidewalk: 'both' }, 200))).toBe(true);
});

test('a route doubles its length to leave a main road with no sidewalk', () => {
  expect(isRouteDirect(createMap({ highway: 'primary', sidewalk: 'no' }, 200))).toBe(false);
});
