import { createWalk } from '@crosspaws/domain/walking/walk';
import {
  buildDestination,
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

test('gives no turn while a new route is loading', () => {
  expect(getInstruction({ ...STATE, isLoadingRoute: true }).title).toBe('Finding a new route…');
});

test('points to the destination without a route', () => {
  expect(getInstruction({ ...STATE, route: null }).detail).toBe('1\u00a0km north of you');
});

test('gives no turn while off the route', () => {
  const walk = { ...WALK, deviation: { fixCount: 5, initialDistanceM: 50, distanceM: 60 } };
  expect(getInstruction({ ...STATE, walk }).title).toBe("You're off the route");
});

test('rounds a few seconds up to one minute', () => {
  expect(toWalkingMinutes(5)).toBe(1);
});
