import { range } from 'es-toolkit/math/range';
import { buildActiveDog, buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { groupDogs, MAX_MARKER_COUNT, type DogGroup } from './dog-groups';

const OPTIONS = { viewport: { center: ORIGIN, zoom: 13.5 }, position: ORIGIN, priorityDogs: [] };
const CROWD = range(10).map((index) => buildActiveDog(`dog-${index}`, buildPoint(0, 800 + index)));

function listUnclusteredIds(groups: DogGroup[]): string[] {
  return groups
    .filter(({ isCluster }) => !isCluster)
    .flatMap(({ dogs }) => dogs.map(({ id }) => id));
}

test('clusters dogs whose markers would overlap', () => {
  const clusters = groupDogs(CROWD, OPTIONS).filter(({ isCluster }) => isCluster);
  expect(clusters.map(({ dogs }) => dogs.length)).toEqual([8]);
});

test('leaves the closest dogs out of clusters', () => {
  expect(listUnclusteredIds(groupDogs(CROWD, OPTIONS))).toEqual(['dog-0', 'dog-1']);
});

test('leaves every dog within the alert radius out of clusters', () => {
  const groups = groupDogs(CROWD, { ...OPTIONS, position: buildPoint(0, 700) });
  expect(listUnclusteredIds(groups)).toHaveLength(CROWD.length);
});

test('leaves a priority dog out of clusters', () => {
  const groups = groupDogs(CROWD, { ...OPTIONS, priorityDogs: [CROWD[7]] });
  expect(listUnclusteredIds(groups)).toContain('dog-7');
});

test('clusters nothing at the closest zoom', () => {
  const groups = groupDogs(CROWD, { ...OPTIONS, viewport: { center: ORIGIN, zoom: 18 } });
  expect(listUnclusteredIds(groups)).toHaveLength(CROWD.length);
});

test("puts an owner's dogs in one marker, the reactive one first", () => {
  const luna = buildActiveDog('Luna', ORIGIN);
  const rex = { ...buildActiveDog('Rex', ORIGIN, ['reactive']), ownerId: luna.ownerId };
  expect(groupDogs([luna, rex], OPTIONS)).toMatchObject([{ isCluster: false, dogs: [rex, luna] }]);
});

test('limits the marker count without omitting a distant priority dog', () => {
  const dogs = range(300).map((index) => buildActiveDog(`dog-${index}`, buildPoint(index * 20, 0)));
  const viewport = { center: ORIGIN, zoom: 18 };

  const groups = groupDogs(dogs, { ...OPTIONS, viewport, priorityDogs: [dogs[299]] });

  expect(groups).toHaveLength(MAX_MARKER_COUNT);
  expect(listUnclusteredIds(groups)).toContain('dog-299');
});
