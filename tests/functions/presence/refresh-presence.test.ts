import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { endSharing } from '@crosspaws/functions/presence/end-sharing';
import {
  refreshPresenceDogs,
  restrictSharingToFriends,
} from '@crosspaws/functions/presence/refresh-presence';
import { syncPresenceRelation } from '@crosspaws/functions/presence/relations';
import { sharingPeriodCollection } from '@crosspaws/functions/presence/sharing-record';
import { getAdminDb, readDocument, writeDocument } from '../../support/admin';
import { createId } from '../../support/ids';
import { createDog } from '../../support/owners';
import { startSharing } from '../../support/presence';
import { createTestContext } from '../../support/server-context';
import { createSharer } from './sharer';

describe('restrictSharingToFriends', () => {
  test('restricts the published Presence', async () => {
    const sharer = await createSharer();
    await sharer.startSharing();

    await restrictSharingToFriends(createTestContext(), sharer.uid);

    expect(await sharer.readPresence()).toMatchObject({ isPublic: false });
  });

  test('restricts a period that is hidden near home', async () => {
    const sharer = await createSharer();
    const { updatePosition } = await startSharing(sharer, [sharer.dog], sharer.home);

    await restrictSharingToFriends(createTestContext(), sharer.uid);

    expect(await updatePosition(sharer.position)).toMatchObject({ visibility: 'friends' });
    expect(await sharer.readPresence()).toMatchObject({ isPublic: false });
  });
});

describe('refreshPresenceDogs', () => {
  test('publishes an edit', async () => {
    const sharer = await createSharer();
    await sharer.startSharing();
    await writeDocument(dogCollection, { ...sharer.dog, temperament: ['reactive'] });

    await refreshPresenceDogs(createTestContext(), sharer.uid);

    expect(await sharer.readPresence()).toMatchObject({ dogs: [{ temperament: ['reactive'] }] });
  });

  test('removes a deleted dog from later updates too', async () => {
    const sharer = await createSharer();
    const deletedDog = await createDog(sharer);
    const { updatePosition } = await startSharing(
      sharer,
      [sharer.dog, deletedDog],
      sharer.position,
    );
    await getAdminDb().doc(`dogs/${deletedDog.id}`).delete();

    await refreshPresenceDogs(createTestContext(), sharer.uid);
    await updatePosition(sharer.position);

    expect(await sharer.readPresence()).toMatchObject({ dogs: [{ id: sharer.dog.id }] });
  });

  test('ends sharing with the last dog', async () => {
    const sharer = await createSharer();
    await sharer.startSharing();
    await getAdminDb().doc(`dogs/${sharer.dog.id}`).delete();

    await refreshPresenceDogs(createTestContext(), sharer.uid);

    expect(await sharer.readPresence()).toBeUndefined();
    expect(await sharer.readShareLocation()).toBe(false);
  });
});

test('ends sharing for a user whose settings are already deleted', async () => {
  const sharer = await createSharer();
  const { updatePosition } = await sharer.startSharing();
  await getAdminDb().doc(`settings/${sharer.uid}`).delete();

  await endSharing(createTestContext(), sharer.uid);

  await expect(updatePosition(sharer.position)).rejects.toMatchObject({ code: 'sharing-ended' });
  expect(await sharer.readPresence()).toBeUndefined();
});

test.each([endSharing, refreshPresenceDogs, syncPresenceRelation])(
  '%p creates no record for a user who has none',
  async (operation) => {
    const uid = createId();

    await operation(createTestContext(), uid, createId());

    expect(await readDocument(sharingPeriodCollection, uid)).toBeUndefined();
  },
);
