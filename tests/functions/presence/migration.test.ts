import { pointSchema } from '@crosspaws/domain/geo/point';
import { setPresence } from '@crosspaws/functions/presence/set-presence';
import { sharingPeriodCollection } from '@crosspaws/functions/presence/sharing-record';
import { buildBlock } from '@crosspaws/domain/moderation/block';
import { z } from 'zod';
import { getAdminDb, readDocument } from '../../support/admin';
import {
  migrateVersion1Server,
  readVersion1Fixture,
  restoreVersion1Server,
} from '../../support/format-versions/version-1';
import { isolateDatabase } from '../../support/isolated-database';
import { buildReportedFix, readPresence } from '../../support/presence';
import { createCallerContext } from '../../support/server-context';

isolateDatabase();

const fixture = readVersion1Fixture();
const uid = fixture.ownerId;
const sharedPoint = pointSchema.parse(fixture.documents[`presence/${uid}`]);

beforeAll(async () => {
  const block = buildBlock('blocker', 'blocked', 0);
  fixture.documents[`blocks/${block.id}`] = block;
  await restoreVersion1Server(fixture);
  await migrateVersion1Server(fixture);
});

test("deletes the Presence under the owner's uid", async () => {
  expect((await getAdminDb().doc(`presence/${uid}`).get()).exists).toBe(false);
});

test('keeps the dog on the map', async () => {
  expect(await readPresence({ uid })).toMatchObject(sharedPoint);
});

test('offers friends only to an owner who had blocked someone', async () => {
  const record = await readDocument(sharingPeriodCollection, 'blocker');

  expect(record?.defaultVisibility).toBe('friends');
});

test('continues a running period', async () => {
  const { sharingId, lastFixAt } = z
    .object({ sharingId: z.string(), lastFixAt: z.number() })
    .parse(fixture.documents[`sharingPeriods/${uid}`].period);
  const context = createCallerContext(uid, { now: lastFixAt + 1 });
  const fix = buildReportedFix(sharedPoint, { timestamp: context.now });

  const status = await setPresence(context, { action: 'update', sharingId, fix });

  expect(status).toMatchObject({ isHiddenNearHome: false });
});
