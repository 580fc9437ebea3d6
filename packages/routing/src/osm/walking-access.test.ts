import { isClosedBarrier, isWalkableWay } from './walking-access';

test.each([
  { highway: 'steps' },
  { highway: 'residential', oneway: 'yes' },
  { highway: 'service', access: 'private', foot: 'yes' },
  { highway: 'track', access: 'forestry;destination' },
  { highway: 'motorway', foot: 'designated' },
  { highway: 'footway', dog: 'leashed' },
  { highway: 'footway', tunnel: 'yes' },
  { highway: 'footway', fee: 'no', indoor: 'no', conveying: 'no' },
  { highway: 'primary', tunnel: 'yes', 'sidewalk:right': 'yes' },
  { highway: 'primary', toll: 'yes' },
  { highway: 'residential', tunnel: 'building_passage' },
  { highway: 'trunk', 'sidewalk:left': 'no', 'sidewalk:right': 'yes' },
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
  { highway: 'secondary', foot: 'use_sidepath' },
  { highway: 'trunk', sidewalk: 'no', foot: 'yes' },
  { highway: 'trunk_link', 'sidewalk:both': 'no' },
  { highway: 'secondary', sidewalk: 'none', maxspeed: '50 mph' },
  { highway: 'residential', tunnel: 'yes' },
  { highway: 'service', tunnel: 'yes' },
  { highway: 'primary', tunnel: 'yes', foot: 'yes' },
  { highway: 'steps', conveying: 'yes', foot: 'yes' },
  { highway: 'footway', conveying: 'forward' },
  { highway: 'corridor', foot: 'yes' },
  { highway: 'footway', indoor: 'yes' },
  { highway: 'path', ladder: 'yes' },
  { highway: 'footway', fee: 'yes' },
  { highway: 'path', toll: 'yes' },
  { highway: 'footway', access: 'customers' },
])('a way tagged %j is not walkable', (tags) => {
  expect(isWalkableWay(tags)).toBe(false);
});

test.each([
  { barrier: 'gate' },
  { barrier: 'bollard' },
  { barrier: 'gate', access: 'private', foot: 'yes' },
  { barrier: 'lift_gate', locked: 'yes', foot: 'yes' },
  { barrier: 'fence', access: 'yes' },
  { barrier: 'stile', dog: 'yes' },
  { entrance: 'main' },
])('a barrier tagged %j is open', (tags) => {
  expect(isClosedBarrier(tags)).toBe(false);
});

test.each([
  { barrier: 'gate', locked: 'yes' },
  { barrier: 'gate', access: 'private' },
  { barrier: 'gate', access: 'yes', foot: 'no' },
  { barrier: 'gate', foot: 'yes', dog: 'no' },
  { barrier: 'wall' },
  { barrier: 'gate', fee: 'yes' },
  { barrier: 'stile', foot: 'yes' },
  { barrier: 'turnstile' },
  { entrance: 'yes', dog: 'no' },
])('a barrier tagged %j is closed', (tags) => {
  expect(isClosedBarrier(tags)).toBe(true);
});
