import { CallableError } from '@crosspaws/domain/core/errors';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createRegionCatalog, type RegionCatalog } from './region-catalog';
import { writeManifest, writeRegion } from './region/region-files';
import { setUpTemporaryDirectories } from './test-support/temporary-directory';
import { createStreetMap, formatPolyline, parsePoint } from './test-support/test-map';

const MADRID = { lat: 40.4168, lng: -3.7038 };

const createDirectory = setUpTemporaryDirectories();
const maps = {
  city: createStreetMap('0,0 2000,0'),
  suburb: createStreetMap('1500,0 2300,0'),
  village: createStreetMap('10000,0 11000,0'),
};
const villageParkId = maps.village.addPark('10000,10 10100,10 10100,90', { name: 'Green' });

async function writeRegions(): Promise<string> {
  const directory = createDirectory();
  const regions = Object.entries(maps).map(([id, map]) => map.buildRegion(id));
  const summaries = await Promise.all(regions.map((region) => writeRegion(directory, region)));
  await writeManifest(directory, summaries);
  return directory;
}

let catalog: RegionCatalog;

beforeAll(async () => {
  catalog = createRegionCatalog(await writeRegions());
});

function findRoute(origin: string, destination: string) {
  const endpoints = { origin: parsePoint(origin), destination: parsePoint(destination) };
  return catalog.findRoute({ ...endpoints, parkId: null, avoidedPoints: [] });
}

test('a route uses the region that contains it', () => {
  expect(formatPolyline(findRoute('10100,0', '10900,0'))).toBe('10100,0 10900,0');
});

test('a route in overlapping regions uses the one with the nearest streets', () => {
  expect(formatPolyline(findRoute('1600,0', '2300,0'))).toBe('1600,0 2300,0');
});

test.each([
  ['from outside every region', '5000,0', '1000,0', 'outside-regions'],
  ['between two regions', '1000,0', '10500,0', 'outside-regions'],
  ['to a point over 25 km away', '0,0', '26000,0', 'route-too-long'],
] as const)('a route %s is rejected', (_description, origin, destination, errorCode) => {
  expect(() => findRoute(origin, destination)).toThrow(new CallableError(errorCode));
});

test('a region is not read until it is used', async () => {
  const directory = await writeRegions();
  await rm(join(directory, 'city'), { recursive: true });

  expect(createRegionCatalog(directory).getPlaceName(parsePoint('10090,20'))).toBe('Green');
});

test('a park is found by its id', () => {
  expect(catalog.findPark(villageParkId)).toMatchObject({ id: villageParkId, name: 'Green' });
});

test('an unknown id finds no park', () => {
  expect(catalog.findPark('way-404')).toBeNull();
});

describe('a point outside every region', () => {
  test('is not in a region', () => {
    expect(catalog.isInRegion(MADRID)).toBe(false);
  });

  test('has no nearby parks', () => {
    expect(catalog.listNearbyParks(MADRID, '')).toEqual([]);
  });

  test('has an unnamed district on a 0.05° grid', () => {
    expect(catalog.getDistrict(MADRID)).toEqual({ name: null, center: { lat: 40.4, lng: -3.7 } });
  });

  test('has no place name', () => {
    expect(catalog.getPlaceName(MADRID)).toBeNull();
  });
});
