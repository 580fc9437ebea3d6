import { HOUR_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit/math/range';
import {
  buildActiveDog,
  buildPoint,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import {
  PUBLIC_CHOICE,
  startTestPhone,
  startWalkingPhone,
} from '../../../../tests/support/walking/test-phone';
import { createWalkingTrace } from '../../../../tests/support/walking/traces';
import { useWalkHistoryStore } from '../../stores/walk-history-store';
import { getUserStorageKey } from '../offline/storage-keys';
import { endWalk } from '../walking/end-walk';
import { listTrackEntries, listTrackIds, readTrackFile } from './track-files';
import { queueFinishedWalks } from './walk-record-writes';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

function listRecords() {
  return useWalkHistoryStore.getState().unqueuedRecords;
}

async function walkFor(durationS: number) {
  const phone = await startWalkingPhone();
  await phone.setDogs(buildActiveDog('Rex', buildPoint(50, 250)));
  await phone.replayTrace(createWalkingTrace(STRAIGHT_ROUTE.polyline).slice(0, durationS));
  return phone;
}

async function finishWalk(durationS = 150) {
  const phone = await walkFor(durationS);
  await endWalk(phone.session);
  return phone;
}

test('records a finished walk', async () => {
  await finishWalk();

  expect(listRecords()).toMatchObject([
    {
      durationS: 150,
      distanceM: expect.closeTo(200, -2),
      destinationName: expect.any(String),
      passedDogIds: [expect.any(String)],
    },
  ]);
});

test.each([
  [59, 0],
  [60, 1],
])('after a walk of %i s, the record count is %i', async (durationS, expectedCount) => {
  await finishWalk(durationS);

  expect(listRecords()).toHaveLength(expectedCount);
});

test("keeps the coordinates only in the track's file", async () => {
  const { session } = await finishWalk();
  const [record] = listRecords();

  expect(JSON.stringify(record)).not.toMatch(/"lat"|"lng"/);
  expect((await readTrackFile(session, record.id))?.track).toHaveLength(1);
});

test('records a killed walk up to its last movement, at the next launch', async () => {
  const phone = await walkFor(300);
  await phone.killProcess();
  jest.advanceTimersByTime(2 * HOUR_MS);

  await phone.openApp();

  expect(listRecords()).toMatchObject([
    { durationS: expect.closeTo(300, -2), distanceM: expect.closeTo(400, -2) },
  ]);
});

test('records a walk that was left running in GPS drift up to its last step', async () => {
  const phone = await walkFor(300);

  for (const index of range(14)) {
    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    await phone.location.emitFix(buildPoint(index % 2 === 0 ? 20 : -20, 410));
  }

  expect(listRecords()).toHaveLength(1);
  expect(listRecords()[0].durationS).toBeLessThanOrEqual(300);
});

test('records a walk that format version 1 left running', async () => {
  const phone = await startTestPhone();
  await phone.killProcess();
  const movedAt = Date.now() - 2 * HOUR_MS;
  const walk = {
    destination: null,
    avoidance: null,
    routeErrorCode: null,
    startedAt: movedAt - 10 * MINUTE_MS,
    progressM: 0,
    deviation: null,
    routeRequestedAt: null,
    hasArrived: false,
    walkedM: 800,
    movedTo: buildPoint(0, 800),
    movedAt,
    encounters: [],
  };
  const sharing = { choice: PUBLIC_CHOICE, period: null, pendingStopIds: [] };
  for (const [name, value] of Object.entries({ walk: { walk, route: null }, sharing })) {
    await AsyncStorage.setItem(
      getUserStorageKey(phone.session.uid, name),
      JSON.stringify({ version: 1, value }),
    );
  }

  await phone.openApp();

  expect(listRecords()).toMatchObject([
    { dogIds: PUBLIC_CHOICE.dogIds, durationS: 600, distanceM: 800 },
  ]);
});

test('keeps a record that was not queued before the process was killed', async () => {
  const phone = await finishWalk();
  const records = listRecords();
  await phone.killProcess();

  await phone.openApp();

  expect(listRecords()).toEqual(records);
});

test('keeps a record that the outbox could not store', async () => {
  const { session } = await finishWalk();

  await expect(
    queueFinishedWalks(session, () => Promise.reject(new Error('Disk full'))),
  ).rejects.toThrow('Disk full');

  expect(listRecords()).toHaveLength(1);
});

test("shows the next account nothing of another's walk", async () => {
  const phone = await finishWalk();
  phone.disconnectSession();

  await phone.openApp('other');

  expect(listRecords()).toEqual([]);
  expect(await listTrackIds({ ...phone.session, uid: 'other' })).toEqual([]);
});

test('exports a track as GeoJSON', async () => {
  const { session } = await finishWalk();
  const { lat, lng } = STRAIGHT_ROUTE.polyline[0];

  const [entry] = await listTrackEntries(session);

  const { geometry } = JSON.parse(Buffer.from((await entry.readContent()) ?? []).toString());
  expect(entry.path).toBe(`tracks/${listRecords()[0].id}.geojson`);
  expect(geometry.coordinates[0][0]).toEqual([expect.closeTo(lng, 3), expect.closeTo(lat, 3)]);
});
