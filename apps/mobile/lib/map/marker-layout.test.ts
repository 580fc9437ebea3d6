import {
  buildActiveDog,
  buildPoint,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { layOutMarkers, PORTRAIT_SIZES, type LayoutOptions } from './marker-layout';

/** At this zoom a point is about a metre. */
const OPTIONS: LayoutOptions = {
  viewport: { center: ORIGIN, zoom: 16 },
  position: ORIGIN,
  priorityDogs: [],
  selectedDog: null,
  route: null,
  pins: [],
  mapWidth: 1000,
};
const ROUTE_OPTIONS = { ...OPTIONS, route: STRAIGHT_ROUTE };
const LUNA = buildActiveDog('Luna', buildPoint(200, 300));

test('draws a dog with room around it in full', () => {
  expect(layOutMarkers([LUNA], OPTIONS)).toMatchObject([
    { portraitSize: PORTRAIT_SIZES.regular, captionSide: 'bottom' },
  ]);
});

test('shrinks the friendly dog where it would cover a reactive one', () => {
  const rex = buildActiveDog('Rex', buildPoint(230, 300), ['reactive']);

  expect(layOutMarkers([LUNA, rex], OPTIONS)).toMatchObject([
    { portraitSize: PORTRAIT_SIZES.compact },
    { portraitSize: PORTRAIT_SIZES.regular },
  ]);
});

test("moves a caption off the user's dot", () => {
  const dog = buildActiveDog('Miso', buildPoint(0, 40));

  expect(layOutMarkers([dog], OPTIONS)).toMatchObject([{ captionSide: 'right' }]);
});

test('moves a caption off a pin', () => {
  const pins = [{ point: buildPoint(200, 250), hasCaption: true }];

  expect(layOutMarkers([LUNA], { ...OPTIONS, pins })).toMatchObject([{ captionSide: 'right' }]);
});

test("moves a caption that the map's edge would cut", () => {
  expect(layOutMarkers([LUNA], { ...OPTIONS, mapWidth: 460 })).toMatchObject([
    { captionSide: 'left' },
  ]);
});

describe('with a route', () => {
  test("puts a crossed dog's caption on the side away from it", () => {
    const dogs = [buildActiveDog('Miso', buildPoint(-40, 300))];

    expect(layOutMarkers(dogs, { ...ROUTE_OPTIONS, priorityDogs: dogs })).toMatchObject([
      { captionSide: 'left' },
    ]);
  });

  test('shrinks a portrait that covers it', () => {
    const dogs = [buildActiveDog('Miso', buildPoint(5, 300))];

    expect(layOutMarkers(dogs, { ...ROUTE_OPTIONS, priorityDogs: dogs })).toMatchObject([
      { portraitSize: PORTRAIT_SIZES.compact },
    ]);
  });

  test('reduces a dog that is off it to a small portrait', () => {
    expect(layOutMarkers([LUNA], ROUTE_OPTIONS)).toMatchObject([
      { portraitSize: PORTRAIT_SIZES.small, captionSide: null },
    ]);
  });

  test.each([
    ['selected', { selectedDog: LUNA }],
    ['within the alert radius', { position: buildPoint(100, 300) }],
  ])('keeps the caption of a dog that is off it but %s', (_description, options) => {
    expect(layOutMarkers([LUNA], { ...ROUTE_OPTIONS, ...options })).toMatchObject([
      { captionSide: 'bottom' },
    ]);
  });
});
