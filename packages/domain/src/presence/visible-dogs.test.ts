import {
  buildActiveDog,
  buildPoint,
  buildPresence,
  ORIGIN,
} from '../../../../tests/support/walking/builders';
import { listVisibleDogs } from './visible-dogs';

const VIEWER = { uid: 'viewer', blockedUids: new Set(['blocked']) };
const REX = buildActiveDog('Rex', ORIGIN);
const NOW = REX.updatedAt;

test.each([
  ["the viewer's own", { id: 'viewer' }],
  ["a blocked owner's", { id: 'blocked' }],
  ['expired', { expiresAt: NOW }],
])('omits %s Presence', (_kind, overrides) => {
  expect(listVisibleDogs([buildPresence(REX, overrides)], VIEWER, NOW)).toEqual([]);
});

test("lists each of an owner's dogs", () => {
  const presence = buildPresence(REX, { dogs: [REX, buildActiveDog('Luna', ORIGIN)] });

  expect(listVisibleDogs([presence], VIEWER, NOW)).toMatchObject([
    { name: 'Rex' },
    { name: 'Luna' },
  ]);
});

test('keeps the latest of two results for one owner', () => {
  const movedRex = { ...REX, ...buildPoint(0, 30), updatedAt: NOW + 1 };

  expect(listVisibleDogs([buildPresence(REX), buildPresence(movedRex)], VIEWER, NOW)).toEqual([
    movedRex,
  ]);
});
