import { getDistanceM } from '@crosspaws/domain/geo/point';
import {
  createCirclePolygon,
  createLineString,
  fitViewport,
  getBounds,
  NO_PADDING,
} from './map-geometry';

const CENTER = { lat: -34.9, lng: -56.2 };

test('a line lists longitude before latitude', () => {
  expect(createLineString([CENTER, { lat: 1, lng: 2 }]).coordinates).toEqual([
    [-56.2, -34.9],
    [2, 1],
  ]);
});

test('every vertex of a circle is radiusM from its centre', () => {
  const [ring] = createCirclePolygon(CENTER, 150).coordinates;

  const distancesM = ring.map(([lng, lat]) => Math.round(getDistanceM(CENTER, { lat, lng })));

  expect(new Set(distancesM)).toEqual(new Set([150]));
});

test('the ring of a circle is closed', () => {
  const [ring] = createCirclePolygon(CENTER, 150).coordinates;

  expect(ring.at(-1)).toEqual(ring[0]);
});

test('bounds enclose every point', () => {
  const points = [
    { lat: 1, lng: 5 },
    { lat: 3, lng: 4 },
    { lat: 2, lng: 6 },
  ];

  expect(getBounds(points)).toEqual({ sw: [4, 1], ne: [6, 3] });
});

test('the bounds of a single point have a minimum span', () => {
  expect(getBounds([{ lat: 0, lng: 0 }])).toEqual({ sw: [-0.001, -0.001], ne: [0.001, 0.001] });
});

describe('fitViewport', () => {
  // The corners of the tile x=2, y=1 at zoom 2. A tile is 512 points wide at its own zoom.
  const TILE_CORNERS = [
    { lat: 0, lng: 0 },
    { lat: 66.51326, lng: 90 },
  ];
  const SIZE = { width: 512, height: 512 };

  test('centres on the projected middle of the points', () => {
    const { center } = fitViewport(TILE_CORNERS, SIZE, NO_PADDING);

    expect(center).toEqual({ lat: expect.closeTo(40.9799, 3), lng: 45 });
  });

  test.each([
    [{}, 2],
    [{ top: 56, bottom: 200 }, 1],
    [{ left: 192, right: 192 }, 0],
  ])('with padding %j has zoom %d', (padding, expectedZoom) => {
    const { zoom } = fitViewport(TILE_CORNERS, SIZE, { ...NO_PADDING, ...padding });

    expect(zoom).toBeCloseTo(expectedZoom);
  });

  test('has a finite zoom when the padding exceeds the map', () => {
    const { zoom } = fitViewport(TILE_CORNERS, SIZE, { ...NO_PADDING, bottom: 600 });

    expect(Number.isFinite(zoom)).toBe(true);
  });
});
