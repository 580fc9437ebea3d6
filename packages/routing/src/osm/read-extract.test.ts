import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { encodeHeader, encodeNodes, encodeRelations, encodeWays } from '../test-support/encode-pbf';
import { setUpTemporaryDirectories } from '../test-support/temporary-directory';
import type { OsmRelation } from './elements';
import { findPoint } from './point-table';
import { readExtract, type OsmExtract } from './read-extract';

const LARGE_ID = 12_345_678_901;
const GATE = { id: 1, lat: -34.9075, lng: -56.159, tags: { name: 'Portón' } };
const STREET = { id: 1, nodeIds: [LARGE_ID, 1, 404], tags: { name: 'Street' } };
const PARK_SIDE = { id: 2, nodeIds: [1, 2], tags: {} };
const BUILDING = { id: 3, nodeIds: [2, 3], tags: { building: 'yes' } };
const PARK: OsmRelation = {
  id: 1,
  members: [{ type: 'way', ref: 2, role: 'outer' }],
  tags: { name: 'Park' },
};

const createDirectory = setUpTemporaryDirectories();
let extract: OsmExtract;

beforeAll(async () => {
  const path = join(createDirectory(), 'test.osm.pbf');
  const untaggedNodes = [2, 3, LARGE_ID].map((id) => ({ id, lat: 52.1, lng: 5.1, tags: {} }));
  await writeFile(path, [
    encodeHeader(),
    encodeNodes([...untaggedNodes, GATE]),
    encodeWays([STREET, PARK_SIDE, BUILDING]),
    encodeRelations([PARK]),
  ]);
  extract = await readExtract(path, ({ name }) => name !== undefined);
});

test('keeps only the matching nodes', () => {
  expect(extract.nodes).toEqual([GATE]);
});

test('keeps the matching relations', () => {
  expect(extract.relations).toEqual([PARK]);
});

test('keeps only the ways that match or belong to a matching relation', () => {
  expect([...extract.ways.values()]).toEqual([STREET, PARK_SIDE]);
});

test('keeps the coordinates of a node whose id exceeds 32 bits', () => {
  expect(findPoint(extract.points, LARGE_ID)).toMatchObject({ lat: 52.1, lng: 5.1 });
});

test.each([
  ['of a dropped way', 3],
  ['that the file omits', 404],
])('has no coordinates for a node %s', (_description, id) => {
  expect(findPoint(extract.points, id)).toBeUndefined();
});
