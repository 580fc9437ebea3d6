import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import { getPairId } from '@crosspaws/domain/core/fields';
import {
  acceptSitOfferContract,
  sitOfferCollection,
  submitSitOfferContract,
  withdrawSitOfferContract,
} from '@crosspaws/domain/sit-requests/sit-offer';
import {
  closeSitRequestContract,
  sitRequestCollection,
} from '@crosspaws/domain/sit-requests/sit-request';
import { listData, queryByField } from '@crosspaws/functions/core/firestore';
import { setBlock } from '@crosspaws/functions/moderation/set-block';
import { getAdminDb, readDocument } from '../../support/admin';
import { createCircle } from '../../support/fixtures/circles';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { acceptSitter, offerSitting, requestSitter } from '../../support/fixtures/sit-requests';
import { createBlock, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';

let owner: TestOwner;
let helper: TestOwner;
let otherHelper: TestOwner;
let requestId: string;

beforeAll(async () => {
  [owner, helper, otherHelper] = await Promise.all([createOwner(), createOwner(), createOwner()]);
});

beforeEach(async () => {
  requestId = (await requestSitter(owner)).id;
  await offerSitting(helper, requestId);
  await offerSitting(otherHelper, requestId);
});

async function listAcceptedHelperIds(): Promise<string[]> {
  const offers = listData(
    await queryByField(getAdminDb(), sitOfferCollection, 'requestId', requestId).get(),
  );
  return offers.filter(({ status }) => status === 'accepted').map(({ helperId }) => helperId);
}

describe('an open request', () => {
  test('notifies its owner of each offer', async () => {
    expect(await listNotifiedUids(requestId, 'sit-offer')).toEqual([owner.uid, owner.uid]);
  });

  test('drops the notification of a withdrawn offer', async () => {
    await helper.call(withdrawSitOfferContract, { requestId });

    expect(await listNotifiedUids(requestId, 'sit-offer')).toHaveLength(1);
  });

  test('notifies its owner of a second offer by the same helper', async () => {
    await helper.call(withdrawSitOfferContract, { requestId });

    await offerSitting(helper, requestId);

    expect(await listNotifiedUids(requestId, 'sit-offer')).toHaveLength(2);
  });

  test('rejects an offer by its owner', async () => {
    await expect(
      owner.call(submitSitOfferContract, { requestId, message: '' }),
    ).rejects.toMatchObject({ code: 'own-request' });
  });

  test('rejects an offer by a blocked user', async () => {
    const blockedOwner = await createOwner();
    await createBlock(owner, blockedOwner);

    await expect(offerSitting(blockedOwner, requestId)).rejects.toMatchObject({ code: 'blocked' });
  });

  test('rejects an offer from outside its circle', async () => {
    const { id } = await requestSitter(owner, { circleId: await createCircle(owner) });

    await expect(offerSitting(helper, id)).rejects.toMatchObject({ code: 'not-a-member' });
  });

  test('rejects a helper who accepts their own offer', async () => {
    await expect(
      helper.call(acceptSitOfferContract, { requestId, helperId: helper.uid }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot be closed by a helper', async () => {
    await expect(helper.call(closeSitRequestContract, { requestId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('has exactly one accepted offer after two simultaneous accepts', async () => {
    const results = await Promise.allSettled([
      acceptSitter(owner, requestId, helper),
      acceptSitter(owner, requestId, otherHelper),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'request-closed' } },
    ]);
    expect(await listAcceptedHelperIds()).toHaveLength(1);
  });

  test('notifies each helper once when closing is retried', async () => {
    await owner.call(closeSitRequestContract, { requestId });
    await owner.call(closeSitRequestContract, { requestId });

    const notifiedUids = await listNotifiedUids(requestId, 'sit-request-closed');
    expect(notifiedUids.sort()).toEqual([helper.uid, otherHelper.uid].sort());
  });
});

describe('a matched request', () => {
  beforeEach(() => acceptSitter(owner, requestId, helper));

  test('does not name its sitter', async () => {
    const request = await readDocument(sitRequestCollection, requestId);

    expect(request?.status).toBe('matched');
    expect(JSON.stringify(request)).not.toContain(helper.uid);
  });

  test('has a conversation with its sitter', async () => {
    expect(
      await readDocument(conversationCollection, getPairId(owner.uid, helper.uid)),
    ).toBeDefined();
  });

  test('notifies every helper of the outcome once when the accept is retried', async () => {
    await acceptSitter(owner, requestId, helper);

    expect(await listNotifiedUids(requestId, 'sit-offer-accepted')).toEqual([helper.uid]);
    expect(await listNotifiedUids(requestId, 'sit-offer-not-chosen')).toEqual([otherHelper.uid]);
  });

  test('keeps the accepted offer when its submission is retried', async () => {
    await offerSitting(helper, requestId);

    expect(await listAcceptedHelperIds()).toEqual([helper.uid]);
  });

  test('rejects a withdrawal that was confirmed before the acceptance', async () => {
    const withdrawal = helper.call(withdrawSitOfferContract, {
      requestId,
      expectedStatus: 'offered',
    });

    await expect(withdrawal).rejects.toMatchObject({ code: 'changed-meanwhile' });
  });

  test('rejects a closure that was confirmed while it was open', async () => {
    const closure = owner.call(closeSitRequestContract, { requestId, expectedStatus: 'open' });

    await expect(closure).rejects.toMatchObject({ code: 'changed-meanwhile' });
  });

  test('rejects a new offer', async () => {
    await expect(offerSitting(await createOwner(), requestId)).rejects.toMatchObject({
      code: 'request-closed',
    });
  });

  test('accepts another offer after its sitter withdraws', async () => {
    await helper.call(withdrawSitOfferContract, { requestId });

    await acceptSitter(owner, requestId, otherHelper);

    expect(await listAcceptedHelperIds()).toEqual([otherHelper.uid]);
  });

  test('notifies its owner when the sitter withdraws', async () => {
    await helper.call(withdrawSitOfferContract, { requestId });

    expect(await listNotifiedUids(requestId, 'sit-offer-withdrawn')).toEqual([owner.uid]);
  });

  test('stays matched when another helper withdraws', async () => {
    await otherHelper.call(withdrawSitOfferContract, { requestId });

    expect(await readDocument(sitRequestCollection, requestId)).toMatchObject({
      status: 'matched',
    });
  });

  test('notifies only its sitter when closed', async () => {
    await owner.call(closeSitRequestContract, { requestId });

    expect(await listNotifiedUids(requestId, 'sit-request-closed')).toEqual([helper.uid]);
  });
});

test.each(['owner', 'sitter'])(
  'reopens a matched request when the %s blocks the other',
  async (role) => {
    const sitter = await createOwner();
    await offerSitting(sitter, requestId);
    await acceptSitter(owner, requestId, sitter);
    const [blocker, blocked] = role === 'owner' ? [owner, sitter] : [sitter, owner];

    await setBlock(createCallerContext(blocker.uid), { ownerId: blocked.uid, isBlocked: true });

    expect(await readDocument(sitRequestCollection, requestId)).toMatchObject({ status: 'open' });
  },
);
