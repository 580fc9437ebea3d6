import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { getRepeatedWalkDefaults } from './planned-walk-form';

function getLocalTime(day: number, hour: number): number {
  return new Date(2027, 2, day, hour).getTime();
}

const TEMPLATE: PlannedWalk = {
  id: 'walk',
  hostId: 'ana',
  createdAt: 0,
  lat: 0,
  lng: 0,
  tileIds: [],
  parkId: 'park',
  placeName: 'Prado',
  startAt: getLocalTime(1, 18),
  endAt: getLocalTime(1, 19),
  durationMin: 60,
  note: 'By the lake',
  dogIds: [],
  visibility: 'public',
  status: 'done',
  participantIds: ['ana', 'bruno'],
  unnamedGuestCount: 0,
  dogIdsByGuestId: {},
  remindAt: null,
};

test.each([
  { hour: 9, expectedDay: 30 },
  { hour: 20, expectedDay: 31 },
])('at $hour:00 on day 30, repeats an 18:00 walk on day $expectedDay', ({ hour, expectedDay }) => {
  const owner = { uid: 'ana', ownDogs: [], now: getLocalTime(30, hour) };

  expect(getRepeatedWalkDefaults(TEMPLATE, owner).startAt).toBe(getLocalTime(expectedDay, 18));
});

test.each([
  { uid: 'ana', expectedValues: { note: 'By the lake', visibility: 'public' } },
  { uid: 'bruno', expectedValues: { note: '', visibility: 'friends' } },
])("keeps the host's choices only for the host: $uid", ({ uid, expectedValues }) => {
  const owner = { uid, ownDogs: [], now: getLocalTime(30, 9) };

  expect(getRepeatedWalkDefaults(TEMPLATE, owner)).toMatchObject(expectedValues);
});
