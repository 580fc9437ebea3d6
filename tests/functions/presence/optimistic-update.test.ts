import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { getDistanceM, movePoint, type Point } from '@crosspaws/domain/geo/point';
import { PRESENCE_LIFETIME_MS, setPresenceContract } from '@crosspaws/domain/presence/sharing';
import { endSessions } from '@crosspaws/functions/account/disable-account';
import { setPresence } from '@crosspaws/functions/presence/set-presence';
import { DocumentReference } from 'firebase-admin/firestore';
import { recordOperations } from '../../support/firestore-operations';
import { blockOwner } from '../../support/fixtures/moderation';
import { createOwner } from '../../support/owners';
import { buildReportedFix } from '../../support/presence';
import { createCallerContext, createTestContext } from '../../support/server-context';
import { addTeardown } from '../../support/teardown';
import { createSharer, type Sharer } from './sharer';

let sharer: Sharer;
let sharingId: string;
let startedAt: number;
/** From an update at `startedAt`. */
let firstToken: string | undefined;

/** Sends a fix that was taken, and is handled, `elapsedMs` after `startedAt`. */
function sendUpdate(updateToken: string | undefined, elapsedMs: number, point?: Point) {
  const now = startedAt + elapsedMs;
  const context = createCallerContext(sharer.uid, { now, signedInAt: startedAt });
  const fix = buildReportedFix(point ?? sharer.position, { timestamp: now });
  return setPresence(context, { action: 'update', sharingId, fix, updateToken });
}

async function listTrailTimesMs(): Promise<number[]> {
  return (await sharer.requirePresence()).trail.map(({ recordedAt }) => recordedAt - startedAt);
}

beforeEach(async () => {
  sharer = await createSharer();
  const request = sharer.buildStartRequest();
  const context = createCallerContext(sharer.uid);
  await setPresence(context, request);
  sharingId = request.sharingId;
  startedAt = context.now;
  firstToken = (await sendUpdate(undefined, 0))?.updateToken;
});

describe('an update with the latest token', () => {
  test('moves Presence', async () => {
    const previous = await sharer.requirePresence();

    await sendUpdate(firstToken, SECOND_MS, movePoint(sharer.position, 25, 0));

    expect(getDistanceM(previous, await sharer.requirePresence())).toBeCloseTo(25, 0);
  });

  test('extends the trail', async () => {
    const reply = await sendUpdate(firstToken, 1000);

    await sendUpdate(reply?.updateToken, 2000);

    expect(await listTrailTimesMs()).toEqual([0, 0, 1000, 2000]);
  });

  test('costs one read each time', async () => {
    const recording = recordOperations();
    addTeardown(recording.stopRecording);

    const reply = await sendUpdate(firstToken, 1000);
    await sendUpdate(reply?.updateToken, 2000);

    expect(await recording.countReads()).toBe(2);
  });

  test('costs one write', async () => {
    const recording = recordOperations();

    await sendUpdate(firstToken, SECOND_MS).finally(recording.stopRecording);

    expect(recording.listWrittenPaths()).toEqual([expect.stringMatching(/^presence\//)]);
  });

  test('hides the owner near home', async () => {
    await sendUpdate(firstToken, SECOND_MS, sharer.home);

    expect(await sharer.readPresence()).toBeUndefined();
  });

  test('is rejected for an older fix', async () => {
    await expect(sendUpdate(firstToken, -SECOND_MS)).rejects.toMatchObject({ code: 'stale-fix' });
  });

  test('is rejected once the period has expired', async () => {
    const update = sendUpdate(firstToken, PRESENCE_LIFETIME_MS);

    await expect(update).rejects.toMatchObject({ code: 'sharing-ended' });
  });

  test('is rejected for a replaced period', async () => {
    await sharer.startSharing();

    const update = sendUpdate(firstToken, SECOND_MS);

    await expect(update).rejects.toMatchObject({ code: 'sharing-ended' });
  });

  test('is rejected for a revoked session', async () => {
    await endSessions(createTestContext(), sharer.uid);

    const update = sendUpdate(firstToken, SECOND_MS);

    await expect(update).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('an update with a used token', () => {
  beforeEach(() => sendUpdate(firstToken, 2000));

  test('keeps the point of the update whose reply was lost', async () => {
    await sendUpdate(firstToken, 3000);

    expect(await listTrailTimesMs()).toEqual([0, 0, 2000, 3000]);
  });

  test('is rejected when a later fix overtook it', async () => {
    await expect(sendUpdate(firstToken, 1000)).rejects.toMatchObject({ code: 'stale-fix' });
  });
});

test('an update with an invalid token is published', async () => {
  await sendUpdate('invalid', 1000);

  expect(await listTrailTimesMs()).toEqual([0, 0, 1000]);
});

describe("between an update's read and its write", () => {
  function runBeforeNextWrite(action: () => Promise<unknown>): void {
    const spy = jest.spyOn(DocumentReference.prototype, 'update');
    addTeardown(() => spy.mockRestore());
    spy.mockImplementationOnce(async function (this: DocumentReference, ...parameters) {
      await action();
      return this.update(...parameters);
    });
  }

  test('a stop leaves no Presence', async () => {
    runBeforeNextWrite(() => sharer.call(setPresenceContract, { action: 'stop', sharingId }));

    const update = sendUpdate(firstToken, SECOND_MS);

    await expect(update).rejects.toMatchObject({ code: 'sharing-ended' });
    expect(await sharer.readPresence()).toBeUndefined();
  });

  test('a block narrows the audience', async () => {
    runBeforeNextWrite(async () => blockOwner(sharer, await createOwner()));

    const reply = await sendUpdate(firstToken, SECOND_MS);

    expect(reply?.visibility).toBe('friends');
    expect(await sharer.readPresence()).toMatchObject({ isPublic: false });
  });

  test('a new home at the fix hides the owner', async () => {
    runBeforeNextWrite(() => sharer.call(setHomeAreaContract, { selectedPoint: sharer.position }));

    await sendUpdate(firstToken, SECOND_MS);

    expect(await sharer.readPresence()).toBeUndefined();
  });
});
