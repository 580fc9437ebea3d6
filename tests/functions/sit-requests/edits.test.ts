import { addCalendarDays } from '@crosspaws/domain/care/schedule';
import { sitRequestCollection, type SitDates } from '@crosspaws/domain/sit-requests/sit-request';
import { confirmSitDates } from '@crosspaws/functions/sit-requests/confirm-sit-dates';
import { updateSitRequest } from '@crosspaws/functions/sit-requests/update-sit-request';
import { readDocument } from '../../support/admin';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { acceptSitter, offerSitting, requestSitter } from '../../support/fixtures/sit-requests';
import { createDog, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';

let owner: TestOwner;
let sitter: TestOwner;
let request: Awaited<ReturnType<typeof requestSitter>>;

function editRequest(changes: Parameters<typeof updateSitRequest>[1]['changes'], editor = owner) {
  return updateSitRequest(createCallerContext(editor.uid), { id: request.id, changes });
}

function confirmDates({ fromDate, toDate }: SitDates) {
  return confirmSitDates(createCallerContext(sitter.uid), {
    requestId: request.id,
    fromDate,
    toDate,
  });
}

function readRequest() {
  return readDocument(sitRequestCollection, request.id);
}

beforeAll(async () => {
  [owner, sitter] = await Promise.all([createOwner(), createOwner()]);
});

beforeEach(async () => {
  request = await requestSitter(owner);
  await offerSitting(sitter, request.id);
});

test('adds a dog', async () => {
  const { id } = await createDog(owner, { name: 'Luna' });

  await editRequest({ dogIds: { added: [id], removed: [] } });

  expect((await readRequest())?.dogs).toMatchObject([{ id: request.dogIds[0] }, { name: 'Luna' }]);
});

test('rejects the removal of the last dog', async () => {
  await expect(
    editRequest({ dogIds: { added: [], removed: request.dogIds } }),
  ).rejects.toMatchObject({ code: 'changed-meanwhile' });
});

test('rejects a fromDate after the stored toDate', async () => {
  await expect(editRequest({ fromDate: addCalendarDays(request.toDate, 1) })).rejects.toMatchObject(
    { code: 'end-before-start' },
  );
});

test('rejects an edit by a helper', async () => {
  await expect(editRequest({ note: '' }, sitter)).rejects.toMatchObject({ code: 'forbidden' });
});

test('rejects a confirmation by a helper who was not accepted', async () => {
  await expect(confirmDates(request)).rejects.toMatchObject({ code: 'request-closed' });
});

test('keeps the sitter when only the note changes', async () => {
  await acceptSitter(owner, request.id, sitter);

  await editRequest({ note: 'Bring a towel.' });

  expect(await readRequest()).toMatchObject({ status: 'matched', note: 'Bring a towel.' });
});

describe('new dates for an agreed sitting', () => {
  let toDate: string;

  beforeEach(async () => {
    await acceptSitter(owner, request.id, sitter);
    toDate = addCalendarDays(request.toDate, 2);
    await editRequest({ toDate });
  });

  test('ask the sitter again', async () => {
    expect(await listNotifiedUids(request.id, 'sit-dates-changed')).toEqual([sitter.uid]);
    expect(await readRequest()).toMatchObject({ status: 'open' });
  });

  test('are agreed once the sitter confirms', async () => {
    await confirmDates({ ...request, toDate });

    expect(await readRequest()).toMatchObject({ status: 'matched' });
    expect(await listNotifiedUids(request.id, 'sit-dates-confirmed')).toEqual([owner.uid]);
  });

  test('reject a confirmation of the earlier dates', async () => {
    await expect(confirmDates(request)).rejects.toMatchObject({ code: 'changed-meanwhile' });
  });

  test("cannot be accepted by the owner on the sitter's behalf", async () => {
    await expect(acceptSitter(owner, request.id, sitter)).rejects.toMatchObject({
      code: 'changed-meanwhile',
    });
  });
});
