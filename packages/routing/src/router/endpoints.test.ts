import { CallableError } from '@crosspaws/domain/core/errors';
import { createStreetMap, formatPolyline } from '../test-support/test-map';

const MAIN_STREET = '0,0 9000,0';

test('both ends snap to the middle of an edge', () => {
  const route = createStreetMap(MAIN_STREET).planRoute('700,30', '200,-40');

  expect(formatPolyline(route)).toBe('700,0 200,0');
});

test('an end snaps to the nearest edge, not the nearest bounding box', () => {
  const map = createStreetMap('0,-20 500,-20', '0,-20 0,0 500,500');

  expect(formatPolyline(map.planRoute('0,-20', '400,10'))).toBe('0,-20 400,-20');
});

test.each([
  ['a short disconnected path', '450,50 550,50', {}],
  ['a long disconnected path', '450,50 3000,50', {}],
  ['a motorway', '0,0 0,50 900,50', { highway: 'motorway' }],
  ['a tunnel', '0,0 0,50 900,50', { tunnel: 'yes' }],
])('an end does not snap to %s', (_description, line, tags) => {
  const map = createStreetMap(MAIN_STREET);
  map.addStreet(line, tags);

  expect(formatPolyline(map.planRoute('100,0', '500,50'))).toBe('100,0 500,0');
});

test('a route passes through a pedestrian tunnel', () => {
  const map = createStreetMap('0,0 100,0', '900,0 1000,0');
  map.addStreet('100,0 900,0', { highway: 'footway', tunnel: 'yes' });

  expect(map.planRoute('0,0', '1000,0').distanceM).toBeCloseTo(1000, 0);
});

test('an island has routes of its own', () => {
  const map = createStreetMap(MAIN_STREET, '0,2000 3000,2000');

  expect(formatPolyline(map.planRoute('100,2000', '900,2000'))).toBe('100,2000 900,2000');
});

test('a destination on an island is rejected', () => {
  const map = createStreetMap(MAIN_STREET, '0,2000 3000,2000');

  expect(() => map.planRoute('0,0', '900,2000')).toThrow(new CallableError('no-route'));
});

test.each([
  ['an origin', '100,501', '900,0'],
  ['a destination', '100,0', '900,501'],
])('%s more than 500 m from a street is rejected', (_description, origin, destination) => {
  const map = createStreetMap(MAIN_STREET);

  expect(() => map.planRoute(origin, destination)).toThrow(new CallableError('no-nearby-street'));
});
