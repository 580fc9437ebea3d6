import { isClosedBarrier, isWalkableWay } from './walking-access';

test.each([
  { highway: 'steps' },
  { highway: 'residential', oneway: 'yes' },
  { highway: 'service', access: 'private', foot: 'yes' },
  { highway: 'track', access: 'forestry;destination' },
  { highway: 'motorway', foot: 'designated' },
  { highway: 'footway', dog: 'leashed' },
])('a way tagged %j is walkable', (tags) => {
  expect(isWalkableWay(tags)).toBe(true);
});

test.each([
  { highway: 'motorway' },
  { highway: 'trunk', motorroad: 'yes' },
  { highway: 'construction', foot: 'yes' },
  { highway: 'service', access: 'private' },
  { highway: 'track', access: 'agricultural; forestry' },
  { highway: 'primary', access: 'yes', foot: 'no' },
  { highway: 'footway', foot: 'yes', dog: 'no' },
  { highway: 'path', sac_scale: 'alpine_hiking' },
  { route: 'ferry', foot: 'yes' },
])('a way tagged %j is not walkable', (tags) => {
  expect(isWalkableWay(tags)).toBe(false);
});

test.each([
  { barrier: 'gate' },
  { barrier: 'bollard' },
  { barrier: 'gate', access: 'private', foot: 'yes' },
  { barrier: 'lift_gate', locked: 'yes', foot: 'yes' },
  { barrier: 'fence', access: 'yes' },
])('a barrier tagged %j is open', (tags) => {
  expect(isClosedBarrier(tags)).toBe(false);
});

test.each([
  { barrier: 'gate', locked: 'yes' },
  { barrier: 'gate', access: 'private' },
  { barrier: 'gate', access: 'yes', foot: 'no' },
  { barrier: 'gate', foot: 'yes', dog: 'no' },
  { barrier: 'wall' },
])('a barrier tagged %j is closed', (tags) => {
  expect(isClosedBarrier(tags)).toBe(true);
});
