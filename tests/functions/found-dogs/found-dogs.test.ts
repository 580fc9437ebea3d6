import { HOUR_MS } from '@crosspaws/domain/core/time';
import {
  closeFoundDogContract,
  createFoundDogContract,
  deleteFoundDogContract,
  foundDogCollection,
  updateFoundDogContract,
} from '@crosspaws/domain/found-dogs/found-dog';
import { movePoint } from '@crosspaws/domain/geo/point';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import { markReunitedContract } from '@crosspaws/domain/lost-dogs/lost-report';
import { readDocument } from '../../support/admin';
import { uploadTestPhoto } from '../../support/dev-server';
import { createFoundDog } from '../../support/fixtures/found-dogs';
import { createLostReport } from '../../support/fixtures/lost-dogs';
import { listNotifiedUids, waitForFanOuts } from '../../support/fixtures/notifications';
import { isFileStored } from '../../support/media';
import { createBlock, createOwner, type TestOwner } from '../../support/owners';

let finder: TestOwner;
let owner: TestOwner;

beforeEach(async () => {
  [finder, owner] = await Promise.all([createOwner(), createOwner()]);
});

function reportLossAt(distanceM: number) {
  return createLostReport(owner, { lastSeenPoint: movePoint(finder.home, distanceM, 0) });
}

function listRecipientIds({ id }: { id: string }) {
  return listNotifiedUids(id, 'found-dog-nearby');
}

describe('createFoundDog', () => {
  test('stores only a 200 m area', async () => {
    const { id } = await createFoundDog(finder);

    const foundDog = await readDocument(foundDogCollection, id);

    expect(foundDog).toMatchObject(snapLastSeenPoint(finder.home));
  });

  test('notifies the owner of an open report within 5 km', async () => {
    await reportLossAt(4600);

    expect(await listRecipientIds(await createFoundDog(finder))).toEqual([owner.uid]);
  });

  test('skips the owner of a report beyond 5 km', async () => {
    await reportLossAt(5400);

    expect(await listRecipientIds(await createFoundDog(finder))).toEqual([]);
  });

  test('skips the owner of a reunited dog', async () => {
    await owner.call(markReunitedContract, { reportId: (await reportLossAt(500)).id });

    expect(await listRecipientIds(await createFoundDog(finder))).toEqual([]);
  });

  test('skips an owner who blocked the finder', async () => {
    await reportLossAt(500);
    await createBlock(owner, finder);

    expect(await listRecipientIds(await createFoundDog(finder))).toEqual([]);
  });

  test('rejects a foundAt in the future', async () => {
    await expect(createFoundDog(finder, { foundAt: Date.now() + HOUR_MS })).rejects.toMatchObject({
      code: 'date-in-future',
    });
  });

  test("rejects another user's photo", async () => {
    const photoUrl = await uploadTestPhoto(owner);

    await expect(createFoundDog(finder, { photoUrl })).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('does not restore a deleted post when retried', async () => {
    const input = await createFoundDog(finder);
    await finder.call(deleteFoundDogContract, { foundDogId: input.id });

    await finder.call(createFoundDogContract, input);

    expect(await readDocument(foundDogCollection, input.id)).toBeUndefined();
  });
});

describe('updateFoundDog', () => {
  test('notifies the owners who search around a corrected point', async () => {
    await createLostReport(owner);
    const { id } = await createFoundDog(finder);

    await finder.call(updateFoundDogContract, { id, changes: { point: owner.home } });

    expect(await listRecipientIds({ id })).toEqual([owner.uid]);
  });

  test('removes a replaced photo', async () => {
    const photoUrl = await uploadTestPhoto(finder);
    const { id } = await createFoundDog(finder, { photoUrl });

    await finder.call(updateFoundDogContract, { id, changes: { photoUrl: null } });

    expect(await isFileStored(photoUrl)).toBe(false);
  });

  test('rejects a caller who is not the finder', async () => {
    const { id } = await createFoundDog(finder);

    await expect(
      owner.call(updateFoundDogContract, { id, changes: { custody: 'loose' } }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe.each([closeFoundDogContract, deleteFoundDogContract])('$name', (contract) => {
  test('rejects a caller who is not the finder', async () => {
    const { id: foundDogId } = await createFoundDog(finder);

    await expect(owner.call(contract, { foundDogId })).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("removes the post's notifications", async () => {
    await reportLossAt(500);
    const { id } = await createFoundDog(finder);
    await waitForFanOuts(id);

    await finder.call(contract, { foundDogId: id });

    expect(await listRecipientIds({ id })).toEqual([]);
  });
});
