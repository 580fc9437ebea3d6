import type { OsmTags } from '../osm/tags';
import { createStreetMap, formatPolyline } from '../test-support/test-map';

const DIRECT_STREET = '0,0 100,0 200,0';
const BYPASS = '0,0 0,300 200,300 200,0';

test('a route passes an open gate', () => {
  const map = createStreetMap(DIRECT_STREET, BYPASS);
  map.addNode('100,0', { barrier: 'gate' });

  expect(formatPolyline(map.planRoute('0,0', '200,0'))).toBe(DIRECT_STREET);
});

test('a route bypasses a locked gate', () => {
  const map = createStreetMap(DIRECT_STREET, BYPASS);
  map.addNode('100,0', { barrier: 'gate', locked: 'yes' });

  expect(formatPolyline(map.planRoute('0,0', '200,0'))).toBe(BYPASS);
});

test('a route reaches the near side of a locked gate', () => {
  const map = createStreetMap(DIRECT_STREET, BYPASS);
  map.addNode('100,0', { barrier: 'gate', locked: 'yes' });

  expect(formatPolyline(map.planRoute('0,0', '95,0'))).toBe('0,0 95,0');
});

test('a route bypasses a way that bans dogs', () => {
  const map = createStreetMap(BYPASS);
  map.addStreet(DIRECT_STREET, { dog: 'no' });

  expect(formatPolyline(map.planRoute('0,0', '200,0'))).toBe(BYPASS);
});

test('a way has a gap at a missing node', () => {
  const map = createStreetMap(DIRECT_STREET, BYPASS);
  map.removeNode('100,0');

  expect(formatPolyline(map.planRoute('0,0', '200,0'))).toBe(BYPASS);
});

test('the rest of a way with a missing node is walkable', () => {
  const map = createStreetMap(`${DIRECT_STREET} 300,0`);
  map.removeNode('300,0');

  expect(formatPolyline(map.planRoute('0,0', '200,0'))).toBe(DIRECT_STREET);
});

test('a plaza connects the streets that meet it', () => {
  const map = createStreetMap(BYPASS);
  map.addWay('0,0 200,0 200,-50 0,-50 0,0', { highway: 'pedestrian', area: 'yes' });

  expect(map.planRoute('0,0', '200,0').distanceM).toBeCloseTo(200, 0);
});

test('a multipolygon plaza connects the streets that meet it', () => {
  const map = createStreetMap(BYPASS);
  map.addMultipolygon(
    { outer: ['0,0 200,0', '0,0 0,-50 200,-50 200,0'] },
    { highway: 'pedestrian' },
  );

  expect(map.planRoute('0,0', '200,0').distanceM).toBeCloseTo(200, 0);
});

describe('a way across closed grounds', () => {
  const GROUNDS = '20,-50 60,-50 60,50 20,50';

  function planAcross(groundsTags: OsmTags, wayTags: OsmTags = {}, corners = GROUNDS): string {
    const map = createStreetMap(BYPASS);
    map.addWay('0,0 200,0', { highway: 'path', ...wayTags });
    map.addPark(corners, groundsTags);
    return formatPolyline(map.planRoute('0,0', '200,0'));
  }

  test.each([
    { dog: 'no' },
    { access: 'private' },
    { fee: 'yes' },
    { leisure: undefined, landuse: 'cemetery', dog: 'no' },
    { leisure: undefined, natural: 'beach', dog: 'no' },
    { leisure: undefined, landuse: 'military' },
    { leisure: undefined, tourism: 'zoo' },
  ])('is bypassed when they are tagged %j', (tags) => {
    expect(planAcross(tags)).toBe(BYPASS);
  });

  test('is bypassed when it admits pedestrians where dogs are banned', () => {
    expect(planAcross({ dog: 'no' }, { foot: 'designated' })).toBe(BYPASS);
  });

  test.each([
    { dog: 'leashed' },
    { highway: 'residential' },
    { highway: 'footway', footway: 'sidewalk' },
    { bridge: 'yes' },
  ])('stays open when it is tagged %j', (tags) => {
    expect(planAcross({ dog: 'no' }, tags)).toBe('0,0 200,0');
  });

  test('stays open as a right of way over private land', () => {
    expect(planAcross({ access: 'private' }, { foot: 'designated' })).toBe('0,0 200,0');
  });

  test('stays open when it only runs along their border', () => {
    expect(planAcross({ dog: 'no' }, {}, '0,0 200,0 100,50')).toBe('0,0 200,0');
  });
});
