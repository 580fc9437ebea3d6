import { addLastStretch } from '@crosspaws/domain/walking/arrival';
import { createWalk } from '@crosspaws/domain/walking/walk';
import {
  buildDestination,
  buildPoint,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { getInstruction, toWalkingMinutes } from './guidance-text';

const WALK = createWalk({ destination: buildDestination(STRAIGHT_ROUTE), routeErrorCode: null }, 0);
const TURNS = [
  { direction: 'left', streetName: 'Hepburn Street', offsetM: 400 },
  { direction: 'right', streetName: null, offsetM: 600 },
] as const;
const STATE = {
  walk: WALK,
  route: { ...STRAIGHT_ROUTE, turns: [...TURNS] },
  isLoadingRoute: false,
  position: ORIGIN,
};

test.each([
  [360, 'Left onto Hepburn Street', 'in 40\u00a0m'],
  [397, 'Left onto Hepburn Street', 'now'],
  [500, 'Turn right', 'in 100\u00a0m'],
  [700, 'Continue to Western Park', 'in 300\u00a0m'],
])('at %i m along the route, says "%s" "%s"', (progressM, title, detail) => {
  expect(getInstruction({ ...STATE, walk: { ...WALK, progressM } })).toMatchObject({
    title,
    detail,
  });
});

test('moves a long street name out of the title', () => {
  const streetName = 'General Arquitecto Alfredo Baldomir';
  const route = { ...STRAIGHT_ROUTE, turns: [{ ...TURNS[0], streetName, offsetM: 5 }] };

  expect(getInstruction({ ...STATE, route })).toMatchObject({
    title: 'Turn left',
    detail: `now · ${streetName}`,
  });
});

test('points to the destination without a route', () => {
  expect(getInstruction({ ...STATE, route: null }).detail).toBe('1\u00a0km north of you');
});

test.each([
  [false, "You're off the route"],
  [true, 'Finding a new route…'],
])(
  'points back to the route after a wrong turn, with isLoadingRoute %s',
  (isLoadingRoute, title) => {
    const deviation = { fixCount: 5, initialDistanceM: 50, distanceM: 60 };
    const walk = { ...WALK, progressM: 200, deviation };

    expect(
      getInstruction({ ...STATE, walk, isLoadingRoute, position: buildPoint(60, 200) }),
    ).toMatchObject({
      title,
      detail: 'The route is 60\u00a0m west of you',
    });
  },
);

test('points to the destination from the end of the streets', () => {
  const route = addLastStretch(STRAIGHT_ROUTE, buildPoint(110, 1000));
  const walk = { ...WALK, progressM: 1000 };

  expect(getInstruction({ ...STATE, walk, route, position: buildPoint(0, 1000) })).toMatchObject({
    title: 'Last stretch to Western Park',
    detail: '110\u00a0m east of you',
  });
});

test('rounds a few seconds up to one minute', () => {
  expect(toWalkingMinutes(5)).toBe(1);
});
