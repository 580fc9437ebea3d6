import { createStreetMap, TestMap } from '../test-support/test-map';

function createNamedMap(linesByName: Record<string, string>): TestMap {
  const map = new TestMap();
  for (const [name, line] of Object.entries(linesByName)) map.addStreet(line, { name });
  return map;
}

test.each([
  ['left', '100,100'],
  ['slight-left', '200,70'],
  ['straight', '200,10'],
  ['slight-right', '200,-70'],
  ['right', '100,-100'],
  ['u-turn', '0,20'],
])('a %s manoeuvre names the next street', (direction, destination) => {
  const map = createNamedMap({ Rivera: '0,0 100,0', Libertad: `100,0 ${destination}` });

  expect(map.planRoute('0,0', destination).turns).toEqual([
    { direction, streetName: 'Libertad', offsetM: expect.closeTo(100, 0) },
  ]);
});

test('a turn at a junction of unnamed paths has no street name', () => {
  const map = createStreetMap('0,0 100,0 200,0', '100,0 100,100');

  expect(map.planRoute('0,0', '100,100').turns).toMatchObject([
    { direction: 'left', streetName: null },
  ]);
});

test('a bend with no junction is not a turn', () => {
  const map = createStreetMap('0,0 100,0 100,100');

  expect(map.planRoute('0,0', '100,100').turns).toEqual([]);
});

test('a gentle bend past a side street is not a turn', () => {
  const map = createNamedMap({ Rivera: '0,0 100,0 200,60', Libertad: '100,0 100,-100' });

  expect(map.planRoute('0,0', '200,60').turns).toEqual([]);
});

test('crossing a street is not a turn', () => {
  const map = createNamedMap({ Rivera: '0,0 100,0 200,0', Libertad: '100,-100 100,0 100,100' });

  expect(map.planRoute('0,0', '200,0').turns).toEqual([]);
});

test('a staggered junction is one manoeuvre', () => {
  const map = createNamedMap({
    Rivera: '0,0 100,0',
    Libertad: '100,-100 100,0 100,15 100,100',
    Sucre: '100,15 200,15',
  });

  expect(map.planRoute('0,0', '200,15').turns).toMatchObject([
    { direction: 'straight', streetName: 'Sucre' },
  ]);
});

test('an unnamed stretch of a straight street is not a turn', () => {
  const map = createStreetMap('100,0 200,0');
  map.addStreet('0,0 100,0', { name: 'Rivera' });
  map.addStreet('200,0 300,0', { name: 'Rivera' });

  expect(map.planRoute('0,0', '300,0').turns).toEqual([]);
});

test('a turn onto a short unnamed link names the street that it leads to', () => {
  const map = createNamedMap({ Rivera: '0,0 100,0 200,0', Libertad: '100,70 100,300' });
  map.addWay('100,0 100,70', { highway: 'footway' });

  expect(map.planRoute('0,0', '100,300').turns).toMatchObject([
    { direction: 'left', streetName: 'Libertad' },
  ]);
});

test('a corner a few metres from the origin is not a turn', () => {
  const map = createNamedMap({ Rivera: '0,0 100,0', Libertad: '100,0 100,100' });

  expect(map.planRoute('96,0', '100,100').turns).toEqual([]);
});

describe('on sidewalks', () => {
  const SIDEWALK = { highway: 'footway', footway: 'sidewalk' };

  /** A sidewalk along y = 0 that crosses three side streets. */
  function createCrossingsMap(setbackM: number, crossingLengthM: number): TestMap {
    const map = new TestMap();
    map.addStreet('0,-8 100,-8 200,-8 300,-8 400,-8', { name: 'Rivera', sidewalk: 'separate' });
    let startX = 0;
    for (const x of [100, 200, 300]) {
      const [westX, eastX] = [x - crossingLengthM / 2, x + crossingLengthM / 2];
      map.addStreet(`${x},-8 ${x},${setbackM} ${x},100`, { name: `Calle ${x}` });
      map.addWay(`${startX},0 ${westX},0 ${westX},${setbackM} ${westX},100`, SIDEWALK);
      map.addWay(`${westX},${setbackM} ${x},${setbackM} ${eastX},${setbackM}`, {
        highway: 'footway',
        footway: 'crossing',
      });
      map.addWay(`${eastX},0 ${eastX},${setbackM} ${eastX},100`, SIDEWALK);
      startX = eastX;
    }
    map.addWay(`${startX},0 400,0`, SIDEWALK);
    return map;
  }

  test.each([
    [4, 12],
    [4, 20],
    [2, 40],
    [8, 24],
  ])('crossings set back %d m that are %d m long prompt no turn', (setbackM, lengthM) => {
    expect(createCrossingsMap(setbackM, lengthM).planRoute('0,0', '400,0').turns).toEqual([]);
  });

  test.each([
    ['before', '190,100'],
    ['after', '210,100'],
  ])('a turn %s a crossing is one prompt with the name of the street', (_when, destination) => {
    expect(createCrossingsMap(4, 20).planRoute('0,0', destination).turns).toMatchObject([
      { direction: 'left', streetName: 'Calle 200' },
    ]);
  });

  test.each([
    ['an untagged path beside a street takes its name', 110, 'Libertad'],
    ['a path far from a parallel street has no name', 160, null],
  ])('%s', (_description, streetX, streetName) => {
    const map = createNamedMap({
      Rivera: `0,0 100,0 ${streetX},0`,
      Libertad: `${streetX},0 ${streetX},200`,
    });
    map.addWay('100,0 100,10 100,200', { highway: 'footway' });

    expect(map.planRoute('0,0', '100,200').turns).toMatchObject([{ streetName }]);
  });
});
