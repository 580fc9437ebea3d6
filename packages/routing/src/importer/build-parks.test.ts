import { isInPolygon } from '../geometry/polygon';
import { createStreetMap } from '../test-support/test-map';

const STREET = '0,0 1000,0';
const SMALL_SQUARE = '0,10 50,10 50,60 0,60';

test.each([
  { leisure: undefined, landuse: 'recreation_ground' },
  { leisure: 'dog_park', name: undefined },
])('a small area tagged %p is a park', (tags) => {
  const map = createStreetMap(STREET);
  map.addPark(SMALL_SQUARE, tags);

  expect(map.buildRegion().parks).toHaveLength(1);
});

test.each([
  { name: undefined },
  { dog: 'no' },
  { access: 'private' },
  { fee: 'yes' },
  { opening_hours: 'closed' },
  { tourism: 'zoo' },
  { leisure: 'golf_course', landuse: 'recreation_ground' },
])('a small area tagged %p is omitted', (tags) => {
  const map = createStreetMap(STREET);
  map.addPark(SMALL_SQUARE, tags);

  expect(map.buildRegion().parks).toEqual([]);
});

test('adjacent features of the same name merge under the id of the largest', () => {
  const map = createStreetMap(STREET);
  map.addNode('25,35', { leisure: 'park', name: 'Parque Rodó' });
  map.addPark(SMALL_SQUARE, { name: 'PARQUE RODO' });
  const largestId = map.addPark('80,10 400,10 400,200 80,200', { name: 'Parque Rodó' });

  expect(map.buildRegion().parks).toMatchObject([{ id: largestId, name: 'Parque Rodó' }]);
});

test('distant parks of the same name stay separate', () => {
  const map = createStreetMap(STREET);
  map.addPark(SMALL_SQUARE);
  map.addPark('900,10 950,10 950,60 900,60');

  expect(map.buildRegion().parks).toHaveLength(2);
});

test('a dog park stays separate from the park of the same name around it', () => {
  const map = createStreetMap(STREET);
  map.addPark('-10,5 400,5 400,200 -10,200');
  map.addPark(SMALL_SQUARE, { leisure: 'dog_park' });

  expect(map.buildRegion().parks).toMatchObject([{ isDogPark: false }, { isDogPark: true }]);
});

test.each([
  ['unordered ways', ['0,10 90,10', '90,90 0,90', '90,90 90,10', '0,10 0,90']],
  ['a missing way', ['90,10 90,90', '0,10 90,10', '90,90 0,90']],
])('a multipolygon with %s forms one closed ring', (_description, outer) => {
  const map = createStreetMap(STREET);
  map.addMultipolygon({ outer }, { leisure: 'park', name: 'Park' });

  const [{ polygon }] = map.buildRegion().parks;

  expect(polygon.outerRings.map((ring) => ring.length)).toEqual([5]);
});

test('the centre of a U-shaped park lies inside it', () => {
  const map = createStreetMap(STREET);
  map.addPark('0,10 300,10 300,300 250,300 250,50 50,50 50,300 0,300');

  const [{ polygon, center }] = map.buildRegion().parks;

  expect(isInPolygon(polygon, center)).toBe(true);
});

test.each([
  [{ dog: 'leashed' }, 'on-lead'],
  [{ dog: 'unleashed' }, 'off-lead'],
  [{ dog: 'yes' }, null],
])('a park tagged %j has the lead rule %s', (tags, leadRule) => {
  const map = createStreetMap(STREET);
  map.addPark(SMALL_SQUARE, tags);

  expect(map.buildRegion().parks).toMatchObject([{ leadRule }]);
});
