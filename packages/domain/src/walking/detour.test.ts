import {
  buildActiveDog,
  buildDestination,
  buildPoint,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { getAvoidance } from './avoidance';
import { createDetour, selectDogsToAvoid, type DetourRequest } from './detour';

const REACTIVE_DOG = buildActiveDog('Rex', buildPoint(0, 300), ['reactive']);
const FRIENDLY_DOG = buildActiveDog('Miso', buildPoint(0, 500));
const SOLITARY_DOG = buildActiveDog('Zeus', buildPoint(0, 700), ['not-with-dogs']);
const DOGS = [REACTIVE_DOG, FRIENDLY_DOG, SOLITARY_DOG];

const REQUEST: DetourRequest = {
  origin: ORIGIN,
  destination: buildDestination(STRAIGHT_ROUTE),
  route: STRAIGHT_ROUTE,
  progressM: 0,
  avoidance: getAvoidance([FRIENDLY_DOG], []),
};

test('avoids the dogs with a warning temperament', () => {
  expect(selectDogsToAvoid(REQUEST, DOGS)).toEqual([REACTIVE_DOG, SOLITARY_DOG]);
});

test('avoids a marked dog too', () => {
  expect(
    selectDogsToAvoid({ ...REQUEST, avoidance: getAvoidance([], [FRIENDLY_DOG.id]) }, DOGS),
  ).toEqual(DOGS);
});

test.each([REACTIVE_DOG, SOLITARY_DOG])(
  "avoids every dog when the user's dog is $temperament",
  (ownDog) => {
    expect(selectDogsToAvoid({ ...REQUEST, avoidance: getAvoidance([ownDog], []) }, DOGS)).toEqual(
      DOGS,
    );
  },
);

test('keeps the dogs on the route when more than 200 qualify', () => {
  const offRouteDogs = Array.from({ length: 250 }, (_, index) =>
    buildActiveDog(`Dog-${index}`, buildPoint(300, 0), ['reactive']),
  );

  const selectedDogs = selectDogsToAvoid(REQUEST, [...offRouteDogs, SOLITARY_DOG]);

  expect(selectedDogs).toHaveLength(200);
  expect(selectedDogs).toContain(SOLITARY_DOG);
});

test('counts the cost against the remaining route', () => {
  const detour = createDetour({ ...REQUEST, progressM: 500 }, [], {
    ...STRAIGHT_ROUTE,
    durationS: 480,
  });

  expect(detour.extraDurationS).toBeCloseTo(120);
});

test('names the dogs that the router could not avoid', () => {
  const detour = createDetour(REQUEST, [REACTIVE_DOG, SOLITARY_DOG], {
    ...STRAIGHT_ROUTE,
    unavoidedIndexes: [1],
  });

  expect(detour).toMatchObject({ avoidedDogs: [REACTIVE_DOG], unavoidedDogs: [SOLITARY_DOG] });
});
