import { createStreetMap, formatPolyline } from '../test-support/test-map';

const PARK_CORNERS = '400,-100 800,-100 800,100 400,100';
const PARK_CENTER = '600,0';

test('a route ends where a path enters the park', () => {
  const map = createStreetMap('0,0 600,0');
  const parkId = map.addPark(PARK_CORNERS);

  expect(formatPolyline(map.planRoute('0,0', PARK_CENTER, { parkId }))).toBe('0,0 400,0');
});

test("a route to a park carries the park's outline", () => {
  const map = createStreetMap('0,0 600,0');
  const parkId = map.addPark(PARK_CORNERS);

  expect(map.planRoute('0,0', PARK_CENTER, { parkId }).parkOutline).toHaveLength(1);
});

test('a route ends where a street first borders the park', () => {
  const map = createStreetMap('0,110 1200,110');
  const parkId = map.addPark(PARK_CORNERS);

  const route = map.planRoute('1200,110', PARK_CENTER, { parkId });

  expect(formatPolyline(route)).toBe('1200,110 800,110');
});

test('a route ends at the entrance that is nearest on foot', () => {
  const map = createStreetMap('300,0 300,200 700,200 700,50', '300,0 300,-900 450,-900 450,-50');
  const parkId = map.addPark(PARK_CORNERS);

  const route = map.planRoute('300,0', PARK_CENTER, { parkId });

  expect(formatPolyline(route)).toBe('300,0 300,200 700,200 700,100');
});

test('a bridge over the park is not an entrance', () => {
  const map = createStreetMap('0,0 0,200 600,200 600,50');
  map.addStreet('0,0 1000,0', { bridge: 'yes' });
  const parkId = map.addPark(PARK_CORNERS);

  const route = map.planRoute('0,0', PARK_CENTER, { parkId });

  expect(formatPolyline(route)).toBe('0,0 0,200 600,200 600,100');
});

test('a route to a park that no street meets ends at the closest approach', () => {
  const map = createStreetMap('0,0 1000,0');
  const parkId = map.addPark('300,100 900,800 300,800');

  expect(formatPolyline(map.planRoute('0,0', '500,600', { parkId }))).toBe('0,0 300,0');
});

test('a route from a hole in a multipolygon park ends at its inner ring', () => {
  const map = createStreetMap('0,0 1000,0');
  const outer = ['-500,-500 500,-500 500,500', '-500,-500 -500,500 500,500'];
  const inner = ['-100,-100 100,-100 100,100 -100,100 -100,-100'];
  const parkId = map.addMultipolygon({ outer, inner }, { leisure: 'park', name: 'Ring Park' });

  expect(formatPolyline(map.planRoute('0,0', '300,0', { parkId }))).toBe('0,0 100,0');
});

test.each([
  ['inside', '500,0'],
  ['beside', '500,110'],
])('a route from %s the park has no length', (_description, origin) => {
  const map = createStreetMap('1200,110 0,110 0,0 450,0 550,0');
  const parkId = map.addPark(PARK_CORNERS);

  expect(map.planRoute(origin, PARK_CENTER, { parkId }).distanceM).toBe(0);
});

test('a route to an unknown parkId ends at the destination', () => {
  const route = createStreetMap('0,0 1000,0').planRoute('0,0', '600,0', { parkId: 'way-404' });

  expect(formatPolyline(route)).toBe('0,0 600,0');
});
