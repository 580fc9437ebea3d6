import { range } from 'es-toolkit';
import { createStreetMap, parsePoint, TestMap } from '../test-support/test-map';
import { findPlaceName, listNearestParks } from './places';

const ORIGIN = parsePoint('0,0');

function createMapWithPlazas(plazaCount: number): TestMap {
  const map = createStreetMap('0,0 1000,0');
  for (const number of range(plazaCount, 0, -1)) {
    map.addNode(`${number * 10},50`, { leisure: 'park', name: `Plaza ${number}` });
  }
  return map;
}

function listParkNames(map: TestMap, searchText = ''): (string | null)[] {
  return listNearestParks(map.buildRegion(), ORIGIN, searchText).map(({ name }) => name);
}

describe('listNearestParks', () => {
  test('lists the nearest park first', () => {
    expect(listParkNames(createMapWithPlazas(3))).toEqual(['Plaza 1', 'Plaza 2', 'Plaza 3']);
  });

  test('lists at most 30 parks', () => {
    expect(listParkNames(createMapWithPlazas(40))).toHaveLength(30);
  });

  test('lists a large park whose edge is near', () => {
    const map = createMapWithPlazas(40);
    map.addPark('0,-20 4000,-20 4000,-4000 0,-4000', { name: 'Forest' });

    expect(listParkNames(map)).toContain('Forest');
  });

  test('searches beyond the nearest parks', () => {
    const map = createMapWithPlazas(40);
    map.addNode('9000,50', { leisure: 'park', name: 'Parque Rodó' });

    expect(listParkNames(map, ' RODO ')).toEqual(['Parque Rodó']);
  });

  test.each([
    { alt_name: 'Plaza Mayor;Plaza Matriz' },
    { old_name: 'Plaza Matriz' },
    { loc_name: 'Plaza Matriz' },
    { 'name:pt-BR': 'Plaza Matriz' },
  ])('finds a park by its tag %j', (tags) => {
    const map = createMapWithPlazas(3);
    map.addNode('900,50', { leisure: 'park', name: 'Plaza de la Constitución', ...tags });

    expect(listParkNames(map, 'plaza matriz')).toEqual(['Plaza de la Constitución']);
  });

  test('finds a distant dog park by its kind', () => {
    const map = createMapWithPlazas(40);
    map.addNode('9000,50', { leisure: 'dog_park', name: 'Meola Reef' });

    expect(listParkNames(map, 'dog park')).toEqual(['Meola Reef']);
  });

  test('lists a large park before nearer small squares', () => {
    const map = createMapWithPlazas(40);
    map.addPark('700,10 1200,10 1200,500 700,500', { name: 'Parque Rodó' });

    expect(listParkNames(map)[0]).toBe('Parque Rodó');
  });

  test('bounds the size of an outline', () => {
    const map = createMapWithPlazas(0);
    const jaggedSide = range(1000).map((index) => `${index * 5},${500 + (index % 2) * 10}`);
    map.addPark(`${jaggedSide.join(' ')} 5000,10 0,10`);

    const [{ outline }] = listNearestParks(map.buildRegion(), ORIGIN, '');

    expect(outline[0].length).toBeLessThanOrEqual(120);
  });
});

describe('findPlaceName', () => {
  test.each([
    ['inside a park', '20,20', 'Outer Park'],
    ['inside nested parks', '150,150', 'Rose Garden'],
    ['on an unnamed street', '900,200', 'Avenida Brasil'],
    ['far from every named street', '900,900', null],
  ])('names a point %s', (_description, position, expectedName) => {
    const map = new TestMap();
    map.addStreet('0,0 900,0', { name: 'Avenida Brasil' });
    map.addStreet('900,0 900,900');
    map.addPark('0,10 400,10 400,400 0,400', { name: 'Outer Park' });
    map.addPark('100,100 200,100 200,200 100,200', { name: 'Rose Garden' });

    expect(findPlaceName(map.buildRegion(), parsePoint(position))).toBe(expectedName);
  });
});
