import { createStreetMap, formatPoint, type TestMap } from '../test-support/test-map';

const PARK_CORNERS = '400,-100 800,-100 800,0 800,100 400,100 400,0';
const PARK_RING = `${PARK_CORNERS} 400,-100`;
const FENCE = { barrier: 'fence' };
const GATE = { barrier: 'gate' };
const FOOTWAY = { highway: 'footway' };

/** A street from the west that then runs all around the park, 10 m from it. */
function createMap(): TestMap {
  return createStreetMap('0,0 390,0 390,110 810,110 810,0 810,-110 390,-110 390,0');
}

function findRouteEnd(map: TestMap, origin = '0,0'): string | undefined {
  const [{ id: parkId }] = map.buildRegion().parks;
  return map.planRoute(origin, '600,0', { parkId }).polyline.map(formatPoint).at(-1);
}

const FENCE_MAPPINGS: Record<string, (map: TestMap) => void> = {
  'barrier=fence on its outline': (map) => map.addPark(PARK_CORNERS, FENCE),
  'barrier=hedge on its outline': (map) => map.addPark(PARK_CORNERS, { barrier: 'hedge' }),
  'fenced=yes': (map) => map.addPark(PARK_CORNERS, { fenced: 'yes' }),
  'a fence along a multipolygon': (map) => {
    map.addMultipolygon({ outer: [PARK_RING] }, { leisure: 'park' });
    map.addWay(PARK_RING, FENCE);
  },
  'walls just inside its outline': (map) => {
    map.addPark(PARK_CORNERS);
    map.addWay('403,-97 797,-97 800,0 797,97', { barrier: 'wall' });
    map.addWay('797,97 403,97 403,-97', { barrier: 'wall' });
  },
};

describe.each(Object.entries(FENCE_MAPPINGS))('a park with %s', (_description, addPark) => {
  let map: TestMap;

  beforeEach(() => {
    map = createMap();
    addPark(map);
  });

  test('is fenced', () => {
    expect(map.buildRegion().parks).toMatchObject([{ isFenced: true }]);
  });

  test('is entered by the path through its far side', () => {
    map.addWay('810,0 800,0 700,0', FOOTWAY);

    expect(findRouteEnd(map)).toBe('800,0');
  });

  test('is reached at a far gate that no path leads to', () => {
    map.addNode('800,0', GATE);

    expect(findRouteEnd(map)).toBe('810,0');
  });

  test('is not reached by standing at its fence', () => {
    map.addNode('800,0', GATE);

    expect(findRouteEnd(map, '390,20')).toBe('810,0');
  });

  test('is reached at its nearest side when no gate is mapped', () => {
    expect(findRouteEnd(map)).toBe('390,0');
  });
});

test.each([{ locked: 'yes' }, { dog: 'no' }])('a route passes a gate tagged %j', (tags) => {
  const map = createMap();
  map.addPark(PARK_CORNERS, FENCE);
  map.addWay('390,0 400,0 800,0 810,0', FOOTWAY);
  map.addNode('400,0', { ...GATE, ...tags });

  expect(findRouteEnd(map)).toBe('800,0');
});

test('a route to a point inside a fenced park ends at its gate', () => {
  const map = createMap();
  map.addPark(PARK_CORNERS, FENCE);
  map.addNode('800,0', GATE);

  expect(map.planRoute('0,0', '420,0').polyline.map(formatPoint).at(-1)).toBe('810,0');
});

test('a gap in a fence is an entrance', () => {
  const map = createMap();
  map.addPark(PARK_CORNERS);
  map.addWay('800,2 800,100 400,100 400,-100 800,-100 800,-2', FENCE);

  expect(findRouteEnd(map)).toBe('810,0');
});

describe('a park with a fence around its near half', () => {
  const map = createMap();
  map.addPark(PARK_CORNERS);
  map.addWay('600,100 400,100 400,-100 700,-100', FENCE);

  test('is reached where the fence ends', () => {
    expect(findRouteEnd(map)).toBe('610,110');
  });

  test('is not fenced', () => {
    expect(map.buildRegion().parks).toMatchObject([{ isFenced: false }]);
  });
});
