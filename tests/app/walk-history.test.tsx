import { deleteAccountContract } from '@crosspaws/domain/account/account-data';
import { HOUR_MS, SECOND_MS } from '@crosspaws/domain/core/time';
import { movePoint, type Point } from '@crosspaws/domain/geo/point';
import { EMPTY_RECORDING } from '@crosspaws/domain/walk-history/recording';
import { walkRecordCollection } from '@crosspaws/domain/walk-history/walk-record';
import { getPointAtOffset } from '@crosspaws/domain/walking/polyline';
import { deleteMatches, getDocumentRef, queryByField } from '@crosspaws/functions/core/firestore';
import { screen, waitFor } from '@testing-library/react-native';
import { chunk, isEqual, range, uniqWith } from 'es-toolkit';
import { listTrackIds } from '../../apps/mobile/lib/walk-history/track-files';
import { useActiveWalkStore } from '../../apps/mobile/stores/active-walk-store';
import { getOwnPaceMPerS } from '../../apps/mobile/stores/walk-history-store';
import { DEMO_POSITION } from '../../dev/seed/logins';
import { getAdminDb } from '../support/admin';
import { renderApp, type TestApp } from '../support/app/render-app';
import { runInAct } from '../support/app/run-in-act';
import { enterText, pressButton, pressTab } from '../support/app/user-actions';
import {
  getLinePoints,
  slideToEndWalk,
  startPreviewedWalk,
  startWalkWithoutDestination,
} from '../support/app/walk-actions';
import { createWalkRecord, listWalkRecords } from '../support/fixtures/walk-history';
import { createId } from '../support/ids';
import { createDog, createOwner, type TestOwner } from '../support/owners';
import { getIsolatedPoint } from '../support/points';
import { addTeardown } from '../support/teardown';
import { setMiddayTimeZone } from '../support/time-zone';
import { waitUntil } from '../support/wait-until';
import { buildWalkRecord } from '../support/walking/walk-records';

const WALK_DURATION_S = 360;
const FIX_INTERVAL_S = 60;
const SPEED_M_PER_S = 1.25;
const PROGRESS_TEXT = /6 of 30\smin today/;
const WALK_ROW_NAME = / · 6\smin · 450\sm/;

async function renderDogOwner(position = getIsolatedPoint()) {
  const owner = await createOwner();
  const dog = await createDog(owner, { name: 'Biscuit', temperament: ['friendly'] });
  const app = await renderApp({ owner, position });
  await screen.findByText('No walks yet');
  const listTracks = () => listTrackIds({ uid: owner.uid, services: app.services });
  return { owner, dog, app, position, listTracks };
}

/** Backdates the running walk by six minutes, and delivers their fixes along `path`. */
async function walkAlong({ location }: TestApp, path: Point[]): Promise<void> {
  const startedAt = Date.now() - WALK_DURATION_S * SECOND_MS;
  await runInAct(() =>
    useActiveWalkStore.setState(({ walk }) => ({
      walk: walk && { ...walk, startedAt, recording: EMPTY_RECORDING },
    })),
  );
  for (const elapsedS of range(0, WALK_DURATION_S + 1, FIX_INTERVAL_S)) {
    const point = getPointAtOffset(path, elapsedS * SPEED_M_PER_S);
    await location.emitFix({ ...point, timestamp: startedAt + elapsedS * SECOND_MS });
  }
}

async function walkOutsideEveryRegion() {
  const walker = await renderDogOwner();
  await startWalkWithoutDestination('Start privately');
  await walkAlong(walker.app, [walker.position, movePoint(walker.position, 500, 0)]);
  return walker;
}

async function recordWalk() {
  const walker = await walkOutsideEveryRegion();
  await slideToEndWalk();
  await pressButton('Done');
  await waitUntil(async () => expect(await listWalkRecords(walker.owner)).toHaveLength(1));
  return walker;
}

function listLineIds({ map }: TestApp): string[] {
  return map.getLines().map(({ id }) => id);
}

beforeEach(() => {
  setMiddayTimeZone();
});

test("a loop is in today's progress and on the dog's profile after a restart", async () => {
  const { app, dog } = await renderDogOwner(DEMO_POSITION);
  await pressButton('Start a walk');
  await pressButton('30-minute loop');
  await screen.findByText(/ · arrive /);
  await startPreviewedWalk('Start privately');
  await walkAlong(app, getLinePoints(app, 'route-remaining'));
  await slideToEndWalk();
  await screen.findByRole('heading', { name: 'Nice walk!' });

  await app.restartApp();

  await screen.findByText(PROGRESS_TEXT);
  await app.openScreen('DogProfile', { dogId: dog.id });
  await pressButton(PROGRESS_TEXT);
  expect(await screen.findByRole('button', { name: /^Loop/ })).toBeOnTheScreen();
});

describe('"Just walk" outside every region', () => {
  test('draws its track', async () => {
    const { app } = await walkOutsideEveryRegion();

    expect(listLineIds(app)).toContain('track-0');
  });

  test('is sent once after it ended offline before a restart', async () => {
    const { app, owner, dog } = await walkOutsideEveryRegion();
    await app.setOnline(false);
    await slideToEndWalk();
    await app.restartApp();
    await screen.findByText(PROGRESS_TEXT);

    await app.setOnline(true);

    await waitUntil(async () => {
      expect(await listWalkRecords(owner)).toMatchObject([{ dogIds: [dog.id], distanceM: 450 }]);
    });
  });

  test("adds a photo to the dog's gallery from the summary", async () => {
    const { app, dog } = await walkOutsideEveryRegion();
    await slideToEndWalk();
    app.pickers.supplyPhotos(1);

    await pressButton('Add photo');
    await pressButton('Choose from library');

    const photos = getAdminDb().collection('photos').where('dogId', '==', dog.id);
    await waitUntil(async () => expect((await photos.get()).size).toBe(1));
  });
});

describe('a track', () => {
  test('is deleted with its walk', async () => {
    const { app, owner, listTracks } = await recordWalk();
    await pressButton(PROGRESS_TEXT);
    await pressButton(WALK_ROW_NAME);
    await screen.findByLabelText('Map of this walk');

    await pressButton('Delete walk');
    await app.dialogs.confirm();

    await waitUntil(async () => {
      expect(await listWalkRecords(owner)).toEqual([]);
      expect(await listTracks()).toEqual([]);
    });
  });

  test('is deleted when another phone deletes its walk', async () => {
    const { listTracks } = await recordWalk();
    const [recordId] = await listTracks();

    await getDocumentRef(getAdminDb(), walkRecordCollection, recordId).delete();

    await screen.findByText('No walks yet');
    await waitUntil(async () => expect(await listTracks()).toEqual([]));
  });

  test('stays after sign-out', async () => {
    const { app, listTracks } = await recordWalk();
    await pressTab('Profile');

    await pressButton('Sign out');
    await app.dialogs.confirm();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await listTracks()).toHaveLength(1);
  });

  test('is deleted when another phone deletes the account', async () => {
    const { owner, listTracks } = await recordWalk();

    await owner.call(deleteAccountContract, { isConfirmed: true });

    await screen.findByRole('button', { name: 'Sign in' });
    await waitUntil(async () => expect(await listTracks()).toEqual([]));
  });

  test('is deleted with the account', async () => {
    const { app, owner, listTracks } = await recordWalk();
    await app.openScreen('DeleteAccount');
    await enterText('Password', owner.password);

    await pressButton('Delete my account');
    await app.dialogs.confirm();

    await screen.findByRole('button', { name: 'Sign in' });
    // The server revokes the session before it replies.
    await waitUntil(async () => expect(await listTracks()).toEqual([]));
  });
});

test("a new daily goal changes today's progress", async () => {
  await renderDogOwner();
  await pressButton(/0 of 30\smin today/);
  await pressButton('Change the daily goal');

  await pressButton('5 minutes more');
  await pressButton('Save');

  await pressButton('Go to the map');
  expect(await screen.findByText(/0 of 35\smin today/)).toBeOnTheScreen();
});

test('Repeat previews a recorded loop', async () => {
  const { app, owner } = await renderDogOwner(DEMO_POSITION);
  const record = await createWalkRecord(owner, { loop: { lengthM: 1200, variant: 0 } });
  await app.openScreen('RecordedWalk', { recordId: record.id });

  await pressButton('Repeat');

  expect(await screen.findByText(/1\.\d\skm · arrive /)).toBeOnTheScreen();
});

test('three recorded walks set the own pace', async () => {
  const { owner, dog } = await renderDogOwner();

  await Promise.all(
    range(3).map(() => createWalkRecord(owner, { dogIds: [dog.id], paceMPerS: 0.9 })),
  );

  await screen.findByText(/75 of 30\smin today/);
  await waitFor(() => expect(getOwnPaceMPerS()).toBe(0.9));
});

/** Two walks a day, of which every second is with the dog. */
async function createHistory(walkCount: number): Promise<TestOwner> {
  const db = getAdminDb();
  const owner = await createOwner();
  const dog = await createDog(owner);
  addTeardown(() => deleteMatches(queryByField(db, walkRecordCollection, 'ownerId', owner.uid)));
  const records = range(walkCount).map((index) =>
    buildWalkRecord({
      id: createId(),
      ownerId: owner.uid,
      dogIds: index % 2 === 0 ? [dog.id] : [],
      startedAt: Date.now() - index * 12 * HOUR_MS,
      destinationName: 'The pond',
    }),
  );
  for (const page of chunk(records, 500)) {
    const batch = db.batch();
    for (const record of page)
      batch.set(getDocumentRef(db, walkRecordCollection, record.id), record);
    await batch.commit();
  }
  return owner;
}

/** The app parses every delivered document. Listeners of one query share its reads. */
function spyOnReadRecords(): () => number {
  const parseSpy = jest.spyOn(walkRecordCollection.schema, 'safeParse');
  addTeardown(() => parseSpy.mockRestore());
  return () => uniqWith(parseSpy.mock.calls, isEqual).length;
}

test.each([200, 2000])('with %i walks, each screen loads one page', async (walkCount) => {
  const owner = await createHistory(walkCount);
  const countReadRecords = spyOnReadRecords();

  await renderApp({ owner });
  await screen.findByText(/^Last walk/);
  expect(countReadRecords()).toBe(20);

  await pressButton(/min today/);
  await waitFor(() => expect(countReadRecords()).toBeGreaterThan(20));
  // Ten of the dog's latest 20 walks are among the owner's latest 20.
  expect(countReadRecords()).toBe(30);
  expect(await screen.findAllByText('The pond')).toHaveLength(10);
});
