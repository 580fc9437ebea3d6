import { profileCollection } from '@crosspaws/domain/account/profile';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import type { Point } from '@crosspaws/domain/geo/point';
import { setHomeArea } from '@crosspaws/functions/account/set-home-area';
import { endSharing, sweepPresence } from '@crosspaws/functions/presence/end-sharing';
import { setPresence } from '@crosspaws/functions/presence/set-presence';
import { range } from 'es-toolkit';
import { readDocument, writeDocument } from '../../support/admin';
import { buildProfile, buildSettings } from '../../support/documents';
import { recordOperations } from '../../support/firestore-operations';
import { createId } from '../../support/ids';
import { isolateDatabase } from '../../support/isolated-database';
import { createDog } from '../../support/owners';
import { buildReportedFix, readPresence } from '../../support/presence';
import { createCallerContext } from '../../support/server-context';
import { addTeardown } from '../../support/teardown';
import { buildPoint, ORIGIN } from '../../support/walking/builders';

const STREET_POINT = buildPoint(0, 2000);

isolateDatabase();

async function createAccount() {
  const uid = createId();
  await writeDocument(profileCollection, buildProfile(uid));
  await writeDocument(settingsCollection, buildSettings(uid));
  await setHomeArea(createCallerContext(uid), { selectedPoint: ORIGIN });
  const dog = await createDog({ uid });
  const start = { sharingId: createId(), dogIds: [dog.id], visibility: 'public' as const };
  return { uid, start };
}

/** Updates each minute until `lastUpdateMinute`, and sweeps each minute until sharing has ended. */
async function simulatePeriod(position: Point, lastUpdateMinute: number) {
  const { uid, start } = await createAccount();
  const startedAt = Date.now();

  for (const minute of range(lastUpdateMinute + 30)) {
    const context = createCallerContext(uid, { now: startedAt + minute * MINUTE_MS });
    const fix = buildReportedFix(position, { timestamp: context.now });
    if (minute <= lastUpdateMinute) await setPresence(context, { action: 'start', ...start, fix });
    await sweepPresence(context);
    const settings = await readDocument(settingsCollection, uid);
    if (!settings?.shareLocation) return { uid, endMinute: minute };
  }
  throw new Error('The sweep did not end the period');
}

test.each([0, 3, 9, 24])(
  'ends a period 10 minutes after a last update in minute %i',
  async (minute) => {
    const { endMinute } = await simulatePeriod(STREET_POINT, minute);

    expect(endMinute).toBe(minute + 10);
  },
);

test('deletes the expired Presence', async () => {
  const owner = await simulatePeriod(STREET_POINT, 0);

  expect(await readPresence(owner)).toBeUndefined();
});

test('ends a period that expired while hidden near home', async () => {
  const { endMinute } = await simulatePeriod(ORIGIN, 3);

  expect(endMinute).toBe(13);
});

test('reads only the record and the Presence of an active period', async () => {
  const { uid, start } = await createAccount();
  const context = createCallerContext(uid);
  await setPresence(context, { action: 'start', ...start, fix: buildReportedFix(STREET_POINT) });
  addTeardown(() => endSharing(context, uid));

  const recording = recordOperations();
  await sweepPresence(context).finally(recording.stopRecording);

  expect(await recording.countReads()).toBe(2);
});
