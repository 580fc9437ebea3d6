import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { removeCircle } from '@crosspaws/functions/circles/remove-circle';
import { withdrawSitOffer } from '@crosspaws/functions/sit-requests/remove-sit-offer';
import { readDocument } from '../../support/admin';
import { fetchDocumentAs } from '../../support/client-reads';
import { changeMembership, createCircle } from '../../support/fixtures/circles';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { acceptSitter, offerSitting, requestSitter } from '../../support/fixtures/sit-requests';
import { createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';

let admin: TestOwner;
let owner: TestOwner;
let sitter: TestOwner;
let circleId: string;
let requestId: string;

async function readStatus() {
  return (await readDocument(sitRequestCollection, requestId))?.status;
}

beforeAll(async () => {
  [admin, owner, sitter] = await Promise.all([createOwner(), createOwner(), createOwner()]);
});

beforeEach(async () => {
  circleId = await createCircle(admin, [owner, sitter]);
  requestId = (await requestSitter(owner, { circleId })).id;
  await offerSitting(sitter, requestId);
});

test("notifies the circle's other members of a request", async () => {
  const notifiedUids = await listNotifiedUids(requestId, 'sit-request');

  expect(notifiedUids.sort()).toEqual([admin.uid, sitter.uid].sort());
});

test("tells a helper that a removed owner's request left the circle, not that it was closed", async () => {
  await changeMembership(admin, circleId, owner, 'none');

  expect(await listNotifiedUids(requestId, 'sit-request-left-circle')).toEqual([sitter.uid]);
  expect(await listNotifiedUids(requestId, 'sit-request-closed')).toEqual([]);
});

describe('an agreed sitting', () => {
  beforeEach(() => acceptSitter(owner, requestId, sitter));

  test('stays when its owner is removed from the circle', async () => {
    await changeMembership(admin, circleId, owner, 'none');

    expect(await readStatus()).toBe('matched');
    expect(await listNotifiedUids(requestId, 'sit-request-closed')).toEqual([]);
  });

  test('stays readable by a sitter who is removed from the circle', async () => {
    await changeMembership(admin, circleId, sitter, 'none');

    expect(await readStatus()).toBe('matched');
    await expect(
      fetchDocumentAs(sitter, sitRequestCollection.path, requestId),
    ).resolves.toBeDefined();
  });

  test('stays when the circle is deleted', async () => {
    await removeCircle(createTestContext(), circleId);

    expect(await readStatus()).toBe('matched');
  });

  test('does not reopen in a circle that its owner has left', async () => {
    await changeMembership(admin, circleId, owner, 'none');

    await withdrawSitOffer(createCallerContext(sitter.uid), { requestId });

    expect(await readStatus()).toBe('closed');
  });
});
