import { CallableError } from '@crosspaws/domain/core/errors';
import { createStreetMap, formatPolyline } from '../test-support/test-map';

test('five kilometres take one hour', () => {
  const route = createStreetMap('0,0 5000,0').planRoute('0,0', '5000,0');

  expect(route.durationS).toBeCloseTo(3600, 0);
});

test('a route from a point to itself has two points', () => {
  const route = createStreetMap('0,0 100,0 200,0').planRoute('100,0', '100,0');

  expect(formatPolyline(route)).toBe('100,0 100,0');
});

test('a route over 25 km between nearby points is rejected', () => {
  const map = createStreetMap('0,0 0,12500 1000,12500 1000,0');

  expect(() => map.planRoute('0,0', '1000,0')).toThrow(new CallableError('route-too-long'));
});
