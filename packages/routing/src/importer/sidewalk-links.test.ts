import type { OsmTags } from '../osm/tags';
import { createStreetMap, formatPolyline } from '../test-support/test-map';

const DISTANCE_VIA_END_M = 1010;

/** A footway 10 m beside a street, which it meets only at its ends. */
function createPromenadeMap(streetTags: OsmTags = {}, footwayTags: OsmTags = {}) {
  const map = createStreetMap('400,100 400,0', '600,100 600,0');
  map.addStreet('0,0 400,0 600,0 1100,0', { sidewalk: 'right', ...streetTags });
  map.addWay('0,0 0,-10 1100,-10 1100,0', { highway: 'footway', ...footwayTags });
  return map;
}

test.each([400, 600])('a route joins a sidewalk at the junction %i m along it', (x) => {
  const route = createPromenadeMap().planRoute(`${x},100`, '500,-10');

  expect(formatPolyline(route)).toBe(`${x},100 ${x},0 ${x},-10 500,-10`);
});

test('a linked sidewalk keeps its length', () => {
  expect(createPromenadeMap().planRoute('100,-10', '900,-10').distanceM).toBeCloseTo(800, 0);
});

test.each([
  ['no tag calls it a sidewalk', { sidewalk: undefined }, {}],
  ['the street is a trunk road', { highway: 'trunk' }, {}],
  ['the street is a bridge', { bridge: 'yes' }, {}],
  ['it is on another layer', {}, { layer: '-1' }],
])('a footway is not linked when %s', (_description, streetTags, footwayTags) => {
  const route = createPromenadeMap(streetTags, footwayTags).planRoute('400,100', '500,-10');

  expect(route.distanceM).toBeCloseTo(DISTANCE_VIA_END_M, 0);
});

test('a sidewalk is not linked through a fence', () => {
  const map = createPromenadeMap();
  map.addWay('10,-5 1090,-5', { barrier: 'fence' });

  expect(map.planRoute('400,100', '500,-10').distanceM).toBeCloseTo(DISTANCE_VIA_END_M, 0);
});

test('a route uses a mapped crossing near the junction', () => {
  const map = createStreetMap('400,100 400,0', '0,0 300,0 400,0 1100,0');
  map.addWay('300,0 300,-10 1100,-10', { highway: 'footway', footway: 'sidewalk' });

  expect(formatPolyline(map.planRoute('400,100', '500,-10'))).toContain('300,0 300,-10');
});
