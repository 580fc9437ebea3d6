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

test('a corner a few metres from the origin is not a turn', () => {
  const map = createNamedMap({ Rivera: '0,0 100,0', Libertad: '100,0 100,100' });

  expect(map.planRoute('96,0', '100,100').turns).toEqual([]);
});
