import {
  closeSitRequest,
  removeSitRequest,
} from '@crosspaws/functions/sit-requests/close-sit-request';
import { confirmSitDates } from '@crosspaws/functions/sit-requests/confirm-sit-dates';
import { withdrawSitOffer } from '@crosspaws/functions/sit-requests/remove-sit-offer';
import { updateSitRequest } from '@crosspaws/functions/sit-requests/update-sit-request';
import { createCircle } from '../../support/fixtures/circles';
import {
  listNotifications,
  listNotifiedUids,
  waitForFanOuts,
} from '../../support/fixtures/notifications';
import { acceptSitter, offerSitting, requestSitter } from '../../support/fixtures/sit-requests';
import { createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';

let owner: TestOwner;
let sitter: TestOwner;
let otherHelper: TestOwner;
let requestId: string;
let toDate: string;

beforeEach(async () => {
  [owner, sitter, otherHelper] = await Promise.all([createOwner(), createOwner(), createOwner()]);
  const circleId = await createCircle(owner, [sitter, otherHelper]);
  ({ id: requestId, toDate } = await requestSitter(owner, { circleId }));
  await offerSitting(sitter, requestId);
  await offerSitting(otherHelper, requestId);
  await acceptSitter(owner, requestId, sitter);
  await waitForFanOuts(requestId);
});

test('a matched request no longer asks its circle for help', async () => {
  expect(await listNotifiedUids(requestId, 'sit-request')).toEqual([]);
});

test('a change of sitter leaves only the notifications of the new one', async () => {
  await withdrawSitOffer(createCallerContext(sitter.uid), { requestId });

  await acceptSitter(owner, requestId, otherHelper);

  const records = await listNotifications(requestId);
  expect(records.map(({ type }) => type).sort()).toEqual(['sit-offer', 'sit-offer-accepted']);
  expect(await listNotifiedUids(requestId, 'sit-offer-accepted')).toEqual([otherHelper.uid]);
});

test("a closure withdraws the sitter's acceptance", async () => {
  await closeSitRequest(createCallerContext(owner.uid), { requestId });

  expect(await listNotifiedUids(requestId, 'sit-offer-accepted')).toEqual([]);
});

test('a confirmation withdraws the question about new dates', async () => {
  const changes = { fromDate: toDate };
  await updateSitRequest(createCallerContext(owner.uid), { id: requestId, changes });

  await confirmSitDates(createCallerContext(sitter.uid), { requestId, ...changes, toDate });

  expect(await listNotifiedUids(requestId, 'sit-dates-changed')).toEqual([]);
});

test('a removal by the operator leaves only a notice that names no dog', async () => {
  await removeSitRequest(createTestContext(), requestId);

  expect(await listNotifications(requestId)).toMatchObject([
    { recipientId: sitter.uid, params: { dogName: null }, target: { type: 'sit-request-list' } },
  ]);
});
