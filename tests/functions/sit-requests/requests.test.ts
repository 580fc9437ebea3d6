import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import {
  createSitRequestContract,
  sitRequestCollection,
} from '@crosspaws/domain/sit-requests/sit-request';
import { requireHome } from '@crosspaws/functions/account/account-queries';
import { closeEndedSitRequests } from '@crosspaws/functions/sit-requests/close-sit-request';
import { syncSitRequestsDog } from '@crosspaws/functions/sit-requests/dog-references';
import { getAdminDb, readDocument } from '../../support/admin';
import { createCircle } from '../../support/fixtures/circles';
import { buildSitRequestInput, requestSitter } from '../../support/fixtures/sit-requests';
import { createDog, createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let owner: TestOwner;

beforeEach(async () => {
  owner = await createOwner();
});

test("locates a request at its owner's district centre", async () => {
  const { district } = await requireHome(getAdminDb(), owner.uid);
  const input = buildSitRequestInput((await createDog(owner)).id);

  await owner.call(createSitRequestContract, input);

  expect(await readDocument(sitRequestCollection, input.id)).toMatchObject(
    toLocated(district.center),
  );
});

test("rejects another owner's dog", async () => {
  const dog = await createDog(await createOwner());

  await expect(requestSitter(owner, { dogIds: [dog.id] })).rejects.toMatchObject({
    code: 'dog-not-found',
  });
});

test("rejects the id of another owner's request", async () => {
  const { id } = await requestSitter(await createOwner());

  await expect(requestSitter(owner, { id })).rejects.toMatchObject({ code: 'forbidden' });
});

test('rejects a circle of which the owner is not a member', async () => {
  const circleId = await createCircle(await createOwner());

  await expect(requestSitter(owner, { circleId })).rejects.toMatchObject({ code: 'not-a-member' });
});

test.each([
  [-3, 'start-in-past'],
  [400, 'date-too-late'],
])('rejects a date %i days from today with %s', async (dayOffset, code) => {
  const date = toCalendarDate(Date.now() + dayOffset * DAY_MS);

  await expect(requestSitter(owner, { fromDate: date, toDate: date })).rejects.toMatchObject({
    code,
  });
});

test('closes only requests whose last day has passed', async () => {
  // The job reads the shared database, so `now` precedes the requests of other test files.
  const now = Date.now() - 30 * DAY_MS;
  const pastRequest = await requestSitter(owner, {}, now - 7 * DAY_MS);
  const currentRequest = await requestSitter(owner, {}, now - 3 * DAY_MS);

  await closeEndedSitRequests(createTestContext({ now }));

  expect(await readDocument(sitRequestCollection, pastRequest.id)).toMatchObject({
    status: 'closed',
  });
  expect(await readDocument(sitRequestCollection, currentRequest.id)).toMatchObject({
    status: 'open',
  });
});

test('refreshes the copy of an edited dog', async () => {
  const {
    id,
    dogIds: [dogId],
  } = await requestSitter(owner);
  await createDog(owner, { id: dogId, name: 'Galleta' });

  await syncSitRequestsDog(createTestContext(), owner.uid, dogId);

  expect(await readDocument(sitRequestCollection, id)).toMatchObject({
    dogs: [{ name: 'Galleta' }],
  });
});

test('removes the request of a deleted dog', async () => {
  const {
    id,
    dogIds: [dogId],
  } = await requestSitter(owner);
  await getAdminDb().doc(`dogs/${dogId}`).delete();

  await syncSitRequestsDog(createTestContext(), owner.uid, dogId);

  expect(await readDocument(sitRequestCollection, id)).toBeUndefined();
});

test('keeps a request for its other dog when one is deleted', async () => {
  const [deletedDog, keptDog] = await Promise.all([createDog(owner), createDog(owner)]);
  const { id } = await requestSitter(owner, { dogIds: [deletedDog.id, keptDog.id] });
  await getAdminDb().doc(`dogs/${deletedDog.id}`).delete();

  await syncSitRequestsDog(createTestContext(), owner.uid, deletedDog.id);

  expect(await readDocument(sitRequestCollection, id)).toMatchObject({
    dogIds: [keptDog.id],
    dogs: [{ id: keptDog.id }],
  });
});
