import { getDistanceM } from '@crosspaws/domain/geo/point';
import { createProjection, projectPoint, unprojectPosition } from './projection';
import { getPlanarDistanceM } from './segment';

test('a planar distance does not exceed the true distance', () => {
  const [west, east, north] = [
    { lat: 60, lng: 24.5 },
    { lat: 60, lng: 24.9 },
    { lat: 60.4, lng: 24.7 },
  ];
  const projection = createProjection([west, east, north]);

  const distanceM = getPlanarDistanceM(
    projectPoint(projection, west),
    projectPoint(projection, north),
  );

  expect(distanceM).toBeLessThanOrEqual(getDistanceM(west, north));
});

describe('a point across the antimeridian', () => {
  const point = { lat: 0, lng: -179.995 };
  const projection = createProjection([{ lat: 0, lng: 179.995 }]);

  test('projects beside the origin', () => {
    expect(projectPoint(projection, point)).toEqual([expect.closeTo(1112, 0), 0]);
  });

  test('unprojects to its own longitude', () => {
    expect(unprojectPosition(projection, projectPoint(projection, point))).toEqual(point);
  });
});
