import { getDistanceM, toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { range } from 'es-toolkit/math/range';
import {
  buildActiveDog,
  buildMovingDog,
  buildPoint,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { LAYOUT_OPTIONS } from '../../../../tests/support/walking/layout-options';
import { getMetresPerPt } from './cameras';
import { layOutMarkers, PORTRAIT_SIZES, type LayoutOptions } from './marker-layout';

const LUNA = buildActiveDog('Luna', buildPoint(200, 300));
const WALK_PIN = { id: 'walk', point: toPoint(LUNA), caption: 'Today 5:30 pm' };

function layOutDogs(dogs: ActiveDog[], overrides?: Partial<LayoutOptions>) {
  return layOutMarkers(dogs, { ...LAYOUT_OPTIONS, ...overrides }).dogMarkers;
}

function getDistancePt(from: Point, to: Point): number {
  return getDistanceM(from, to) / getMetresPerPt(LAYOUT_OPTIONS.viewport);
}

test('draws a dog with free space around it in full, on its point', () => {
  expect(layOutDogs([LUNA])).toMatchObject([
    { point: toPoint(LUNA), portraitSize: PORTRAIT_SIZES.regular, captionSide: 'bottom' },
  ]);
});

describe('markers that would overlap', () => {
  test('shrinks the friendly dog instead of the reactive one', () => {
    const rex = buildActiveDog('Rex', LUNA, ['reactive']);

    expect(layOutDogs([LUNA, rex])).toMatchObject([
      { portraitSize: PORTRAIT_SIZES.compact },
      { portraitSize: PORTRAIT_SIZES.regular },
    ]);
  });

  test('separates 20 owners who share one point', () => {
    const dogs = range(20).map((index) => buildActiveDog(`dog-${index}`, LUNA));

    const points = layOutDogs(dogs, { priorityDogs: dogs }).map(({ point }) => point);

    const distancesPt = points.flatMap((point, index) =>
      points.slice(0, index).map((otherPoint) => getDistancePt(point, otherPoint)),
    );
    expect(Math.min(...distancesPt)).toBeGreaterThan(PORTRAIT_SIZES.compact);
  });

  test.each([0, 90, 200])(
    "keeps a dog on its side of the user's dot at heading %p°",
    (headingDeg) => {
      const dog = buildActiveDog('Miso', buildPoint(10, 0));
      const viewport = { ...LAYOUT_OPTIONS.viewport, headingDeg };

      const [{ point }] = layOutDogs([dog], { viewport });

      expect(point.lng).toBeGreaterThan(buildPoint(25, 0).lng);
    },
  );

  test('moves a dog off a pin', () => {
    const [{ point }] = layOutDogs([LUNA], { pins: [WALK_PIN] });

    expect(getDistancePt(point, WALK_PIN.point)).toBeGreaterThan(PORTRAIT_SIZES.compact);
  });

  test('moves the less important of two pins', () => {
    const pins = [{ ...WALK_PIN, id: 'lost' }, WALK_PIN];

    const { lost, walk } = layOutMarkers([], { ...LAYOUT_OPTIONS, pins }).pinPlacements;

    expect(lost.point).toEqual(WALK_PIN.point);
    expect(getDistancePt(walk.point, lost.point)).toBeGreaterThan(PORTRAIT_SIZES.regular);
  });

  test('keeps every dog of a crowd that it cannot separate', () => {
    const dogs = range(30).map((index) => buildActiveDog(`dog-${index}`, ORIGIN));

    expect(layOutDogs(dogs)).toHaveLength(dogs.length);
  });
});

describe('captions', () => {
  test("moves one off the user's dot", () => {
    const dog = buildActiveDog('Miso', buildPoint(0, 40));

    expect(layOutDogs([dog])).toMatchObject([{ captionSide: 'right' }]);
  });

  test('moves one off a pin', () => {
    const pins = [{ ...WALK_PIN, point: buildPoint(200, 250) }];

    expect(layOutDogs([LUNA], { pins })).toMatchObject([{ captionSide: 'right' }]);
  });

  test.each([
    ['a short name', 'Luna', 1, 'bottom'],
    ['a long name', 'Luna Lovegood', 1, 'left'],
    ['large text', 'Luna', 2, 'left'],
  ])('near the right edge, fits one with %s', (_description, name, fontScale, captionSide) => {
    const viewportSize = { width: 530, height: 1000 };

    expect(layOutDogs([{ ...LUNA, name }], { viewportSize, fontScale })).toMatchObject([
      { captionSide },
    ]);
  });

  test('moves one that the panel would cover', () => {
    const dog = buildActiveDog('Miso', buildPoint(0, -465));

    expect(layOutDogs([dog])).toMatchObject([{ captionSide: 'right' }]);
  });

  test('omits one for a dog outside the viewport', () => {
    const dog = buildActiveDog('Miso', buildPoint(505, 0));

    expect(layOutDogs([dog])).toMatchObject([{ captionSide: null }]);
  });

  test("moves a pin's caption that the edge would clip", () => {
    const viewportSize = { width: 460, height: 1000 };

    const layout = layOutMarkers([], { ...LAYOUT_OPTIONS, viewportSize, pins: [WALK_PIN] });

    expect(layout.pinPlacements.walk.captionSide).toBe('left');
  });
});

describe('with a route', () => {
  const route = STRAIGHT_ROUTE;

  test("puts a crossed dog's caption on the side away from it", () => {
    const dogs = [buildActiveDog('Miso', buildPoint(-40, 300))];

    expect(layOutDogs(dogs, { route, priorityDogs: dogs })).toMatchObject([
      { captionSide: 'left' },
    ]);
  });

  test('fits a caption between it and the edge', () => {
    const dogs = [buildActiveDog('Miso', buildPoint(40, 300))];
    const viewportSize = { width: 280, height: 1000 };

    expect(layOutDogs(dogs, { route, priorityDogs: dogs, viewportSize })).toMatchObject([
      { captionSide: 'bottomRight' },
    ]);
  });

  test('keeps a caption that fits only across it', () => {
    const dogs = [buildActiveDog('Miso', buildPoint(40, 300))];
    const viewportSize = { width: 200, height: 1000 };

    expect(layOutDogs(dogs, { route, priorityDogs: dogs, viewportSize })).toMatchObject([
      { captionSide: 'bottom' },
    ]);
  });

  test('moves a portrait off it', () => {
    const dogs = [buildActiveDog('Miso', buildPoint(5, 300))];

    const [{ point }] = layOutDogs(dogs, { route, priorityDogs: dogs });

    expect(getDistancePt(point, buildPoint(0, 300))).toBeGreaterThan(PORTRAIT_SIZES.regular / 2);
  });

  test('reduces a dog that is off it to a small portrait', () => {
    expect(layOutDogs([LUNA], { route })).toMatchObject([
      { portraitSize: PORTRAIT_SIZES.small, captionSide: null },
    ]);
  });

  test.each([
    ['selected', { selectedDog: LUNA }],
    ['within the alert radius', { position: buildPoint(100, 300) }],
  ])('keeps the caption of a dog that is off it but %s', (_description, options) => {
    expect(layOutDogs([LUNA], { route, ...options })).toMatchObject([{ captionSide: 'bottom' }]);
  });
});

describe('a course arrow', () => {
  test('turns with the map', () => {
    const viewport = { ...LAYOUT_OPTIONS.viewport, headingDeg: 90 };

    const { dogMarkers } = layOutMarkers([buildMovingDog(LUNA, 10)], {
      ...LAYOUT_OPTIONS,
      viewport,
    });

    expect(dogMarkers[0].course?.rotationDeg).toBe(270);
  });

  test('is absent while the motion is unknown', () => {
    expect(layOutMarkers([LUNA], LAYOUT_OPTIONS).dogMarkers[0].course).toBeNull();
  });
});
