import { getDistanceM, movePoint } from '@crosspaws/domain/geo/point';
import { advanceWalker, getWaypoints } from './walker-motion';

const start = { lat: -34.9075, lng: -56.159 };
const corner = movePoint(start, 100, 0);
const end = movePoint(corner, 100, 90);
const walker = { position: start, headingDeg: null, waypoints: [start, corner, end] };

describe('advanceWalker', () => {
  test('carries the remaining distance around a corner', () => {
    const { position } = advanceWalker(walker, 130);

    expect(getDistanceM(position, movePoint(corner, 30, 90))).toBeCloseTo(0);
  });

  test('heads along the current segment', () => {
    expect(advanceWalker(walker, 130).headingDeg).toBeCloseTo(90);
  });

  test('stops at the last waypoint', () => {
    expect(advanceWalker(walker, 500).position).toEqual(end);
  });

  test('strolls when there is no route', () => {
    const { position } = advanceWalker({ ...walker, waypoints: null }, 5);

    expect(getDistanceM(start, position)).toBeCloseTo(5);
  });
});

describe('getWaypoints', () => {
  test('keeps a whole loop whose last vertex is the nearest', () => {
    const loop = [movePoint(start, 20, 0), corner, end, start];

    expect(getWaypoints(start, loop)).toEqual(loop);
  });

  test('skips the vertices before the nearest one', () => {
    expect(getWaypoints(movePoint(corner, 10, 180), [start, corner, end])).toEqual([corner, end]);
  });
});
