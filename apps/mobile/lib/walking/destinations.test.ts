import type { Park } from '@crosspaws/domain/walking/route';
import { buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { createParkOption, searchOptions, searchParks } from './destinations';

function buildPark(northM: number, overrides: Partial<Park>): Park {
  return {
    ...buildPoint(0, northM),
    id: `way-${northM}`,
    name: null,
    otherNames: [],
    isDogPark: false,
    isFenced: false,
    leadRule: null,
    areaM2: 0,
    outline: [],
    ...overrides,
  };
}

function buildOption(northM: number, overrides: Partial<Park>) {
  const park = buildPark(northM, overrides);
  return createParkOption(park, ORIGIN);
}

function buildOutline(southM: number) {
  const corners = [buildPoint(-500, southM), buildPoint(500, southM), buildPoint(0, 1500)];
  return [[...corners, corners[0]]];
}

test('names an unnamed dog park', () => {
  expect(buildOption(100, { isDogPark: true }).destination.name).toBe('Dog park');
});

test("measures the distance to a park's nearest side", () => {
  expect(buildOption(1000, { outline: buildOutline(200) }).distanceM).toBeCloseTo(200, 0);
});

test('measures no distance from inside a park', () => {
  expect(buildOption(1000, { outline: buildOutline(-200) }).distanceM).toBe(0);
});

test("lists a park's mapped tags", () => {
  const park = {
    name: 'Meola Reef',
    isDogPark: true,
    isFenced: true,
    leadRule: 'off-lead',
  } as const;
  expect(buildOption(100, park).parkTags).toEqual(['dog-park', 'fenced', 'off-lead']);
});

test('lists the nearest option first', () => {
  const [far, near] = [buildOption(900, {}), buildOption(100, {})];
  expect(searchOptions([far, near], '')).toEqual([near, far]);
});

test('matches text as people type it', () => {
  const [rodo, other] = [
    buildOption(100, { name: 'Parque Rodó' }),
    buildOption(200, { name: 'Prado' }),
  ];
  expect(searchOptions([rodo, other], ' RODO ')).toEqual([rodo]);
});

describe('searchParks', () => {
  const square = buildPark(100, {
    name: 'Constitución',
    otherNames: ['Plaza Matriz'],
    areaM2: 200,
  });
  const largePark = buildPark(700, { name: 'Prado', areaM2: 250_000, leadRule: 'on-lead' });
  const dogPark = buildPark(900, { name: 'Meola Reef', isDogPark: true, isFenced: true });
  const distantPark = buildPark(9000, { name: 'Forest', areaM2: 9_000_000, leadRule: 'off-lead' });
  const parks = [square, largePark, dogPark, distantPark];

  test('weighs size against distance', () => {
    expect(searchParks(parks, ORIGIN, '')).toEqual([largePark, dogPark, square, distantPark]);
  });

  test.each([
    ['plaza matriz', square],
    ['Parque del Prado', largePark],
    ['Dog Park', dogPark],
    ['dogpark', dogPark],
    ['dog pa', dogPark],
    ['parques para perros', dogPark],
    ['fenced', dogPark],
    ['off-leash', distantPark],
    ['sin correa', distantPark],
  ])('finds one park for "%s"', (searchText, expectedPark) => {
    expect(searchParks(parks, ORIGIN, searchText)).toEqual([expectedPark]);
  });
});
