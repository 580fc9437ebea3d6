import type { Park } from '@crosspaws/domain/walking/route';
import { buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { createParkOption, searchOptions } from './destinations';

function buildOption(northM: number, overrides: Partial<Park>) {
  const park = {
    ...buildPoint(0, northM),
    id: `way-${northM}`,
    name: null,
    isDogPark: false,
    outline: [],
    ...overrides,
  };
  return createParkOption(park, ORIGIN, []);
}

test('names an unnamed dog park', () => {
  expect(buildOption(100, { isDogPark: true }).destination.name).toBe('Dog park');
});

test("measures the distance to a park's outline", () => {
  const outline = [[buildPoint(0, 200), buildPoint(500, 1500), buildPoint(-500, 1500)]];
  expect(buildOption(1000, { outline }).distanceM).toBeCloseTo(200);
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
