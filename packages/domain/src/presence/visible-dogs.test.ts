import { buildActiveDog, buildPresence, ORIGIN } from '../../../../tests/support/walking/builders';
import { listVisibleDogs } from './visible-dogs';

const REX = buildActiveDog('Rex', ORIGIN);
const NOW = REX.updatedAt;
const PRESENCE = { ...buildPresence(REX), isFriend: false };

test('omits expired Presence', () => {
  expect(listVisibleDogs([{ ...PRESENCE, expiresAt: NOW }], NOW)).toEqual([]);
});

test("lists each of an owner's dogs", () => {
  const presence = { ...PRESENCE, dogs: [REX, buildActiveDog('Luna', ORIGIN)] };

  expect(listVisibleDogs([presence], NOW)).toMatchObject([{ name: 'Rex' }, { name: 'Luna' }]);
});

test("marks a friend's dog", () => {
  expect(listVisibleDogs([{ ...PRESENCE, isFriend: true }], NOW)).toMatchObject([
    { isFriend: true },
  ]);
});
