import { careCardCollection } from '@crosspaws/domain/care/care-card';
import { medicationCollection } from '@crosspaws/domain/care/medication';
import { addCalendarDays } from '@crosspaws/domain/care/schedule';
import { joinIds } from '@crosspaws/domain/core/fields';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { setBlock } from '@crosspaws/functions/moderation/set-block';
import { acceptSitOffer } from '@crosspaws/functions/sit-requests/accept-sit-offer';
import { closeSitRequest } from '@crosspaws/functions/sit-requests/close-sit-request';
import { withdrawSitOffer } from '@crosspaws/functions/sit-requests/remove-sit-offer';
import { submitSitOffer } from '@crosspaws/functions/sit-requests/submit-sit-offer';
import { updateSitRequest } from '@crosspaws/functions/sit-requests/update-sit-request';
import { fetchDocumentAs } from '../../support/client-reads';
import { createCareData } from '../../support/fixtures/care';
import { acceptSitter, offerSitting, requestSitter } from '../../support/fixtures/sit-requests';
import { createDog, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';

const ALLOWED_READS = Array(2).fill({ status: 'fulfilled' });
const DENIED_READS = Array(2).fill({ reason: { code: 'permission-denied' } });

let owner: TestOwner;
let sitter: TestOwner;
let care: Awaited<ReturnType<typeof createCareData>>;
let request: Awaited<ReturnType<typeof requestSitter>>;

/** Reads the care card and the medication under the security rules. */
function readCareAs(reader: TestOwner) {
  return Promise.allSettled([
    fetchDocumentAs(reader, careCardCollection.path, joinIds(owner.uid, care.dog.id)),
    fetchDocumentAs(reader, medicationCollection.path, care.medication.id),
  ]);
}

beforeAll(async () => {
  [owner, sitter] = await Promise.all([createOwner(), createOwner()]);
});

beforeEach(async () => {
  care = await createCareData(owner);
  request = await requestSitter(owner, { dogIds: [care.dog.id] });
  await offerSitting(sitter, request.id);
});

test('a declined helper cannot read the care data', async () => {
  const chosenSitter = await createOwner();
  await offerSitting(chosenSitter, request.id);

  await acceptSitter(owner, request.id, chosenSitter);

  expect(await readCareAs(sitter)).toMatchObject(DENIED_READS);
});

test('a blocked sitter cannot read the care data', async () => {
  const blockedSitter = await createOwner();
  await offerSitting(blockedSitter, request.id);
  await acceptSitter(owner, request.id, blockedSitter);

  await setBlock(createCallerContext(owner.uid), { ownerId: blockedSitter.uid, isBlocked: true });

  expect(await readCareAs(blockedSitter)).toMatchObject(DENIED_READS);
});

test('a past sitter cannot read the care data', async () => {
  const now = Date.now() - 7 * DAY_MS;
  const { id: requestId } = await requestSitter(owner, { dogIds: [care.dog.id] }, now);
  await submitSitOffer(createCallerContext(sitter.uid, { now }), { requestId, message: '' });

  await acceptSitOffer(createCallerContext(owner.uid, { now }), {
    requestId,
    helperId: sitter.uid,
  });

  expect(await readCareAs(sitter)).toMatchObject(DENIED_READS);
});

describe('the accepted sitter', () => {
  function editRequest(changes: Parameters<typeof updateSitRequest>[1]['changes']) {
    return updateSitRequest(createCallerContext(owner.uid), { id: request.id, changes });
  }

  beforeEach(() => acceptSitter(owner, request.id, sitter));

  test('reads the care data before the first day', async () => {
    expect(await readCareAs(sitter)).toMatchObject(ALLOWED_READS);
  });

  test('loses access by withdrawing', async () => {
    await withdrawSitOffer(createCallerContext(sitter.uid), { requestId: request.id });

    expect(await readCareAs(sitter)).toMatchObject(DENIED_READS);
  });

  test('keeps access by withdrawing from another sitting of the same dog', async () => {
    const { id: requestId } = await requestSitter(owner, { dogIds: [care.dog.id] });
    await offerSitting(sitter, requestId);
    await acceptSitter(owner, requestId, sitter);

    await withdrawSitOffer(createCallerContext(sitter.uid), { requestId });

    expect(await readCareAs(sitter)).toMatchObject(ALLOWED_READS);
  });

  test('loses access when the request is closed', async () => {
    await closeSitRequest(createCallerContext(owner.uid), { requestId: request.id });

    expect(await readCareAs(sitter)).toMatchObject(DENIED_READS);
  });

  test('loses access to a dog that is removed from the request', async () => {
    const otherDog = await createDog(owner);

    await editRequest({ dogIds: { added: [otherDog.id], removed: [care.dog.id] } });

    expect(await readCareAs(sitter)).toMatchObject(DENIED_READS);
  });

  test('keeps access while asked about a longer sitting', async () => {
    await editRequest({ toDate: addCalendarDays(request.toDate, 1) });

    expect(await readCareAs(sitter)).toMatchObject(ALLOWED_READS);
  });

  test('loses access when the sitting moves to other days', async () => {
    const date = addCalendarDays(request.toDate, 1);

    await editRequest({ fromDate: date, toDate: date });

    expect(await readCareAs(sitter)).toMatchObject(DENIED_READS);
  });

  test('loses access when replaced before confirming new dates', async () => {
    const otherSitter = await createOwner();
    await editRequest({ toDate: addCalendarDays(request.toDate, 1) });
    await offerSitting(otherSitter, request.id);

    await acceptSitter(owner, request.id, otherSitter);

    expect(await readCareAs(sitter)).toMatchObject(DENIED_READS);
  });
});
