import {
  answerApplicationContract,
  applicationCollection,
  submitApplicationContract,
  withdrawApplicationContract,
} from '@crosspaws/domain/adoption/application';
import { listingCollection, setListingStatusContract } from '@crosspaws/domain/adoption/listing';
import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import { getPairId, joinIds } from '@crosspaws/domain/core/fields';
import { readDocument } from '../../support/admin';
import {
  acceptApplication,
  buildApplicationInput,
  createApplication,
  createListing,
} from '../../support/fixtures/adoption';
import { listNotifications, listNotifiedUids } from '../../support/fixtures/notifications';
import { createBlock, createOwner, type TestOwner } from '../../support/owners';

let lister: TestOwner;
let firstApplicant: TestOwner;
let secondApplicant: TestOwner;
let listingId: string;

async function readStatuses() {
  const [listing, first, second] = await Promise.all([
    readDocument(listingCollection, listingId),
    readDocument(applicationCollection, joinIds(listingId, firstApplicant.uid)),
    readDocument(applicationCollection, joinIds(listingId, secondApplicant.uid)),
  ]);
  return { listing: listing?.status, first: first?.status, second: second?.status };
}

async function createBothApplications() {
  await createApplication(firstApplicant, listingId);
  await createApplication(secondApplicant, listingId);
}

beforeEach(async () => {
  [lister, firstApplicant, secondApplicant] = await Promise.all([
    createOwner(),
    createOwner(),
    createOwner(),
  ]);
  listingId = (await createListing(lister)).id;
});

describe('submitApplication', () => {
  test('notifies the lister', async () => {
    await firstApplicant.call(submitApplicationContract, buildApplicationInput(listingId));

    expect(await listNotifiedUids(listingId, 'application-received')).toEqual([lister.uid]);
  });

  test('accepts a retry that arrives after the answer', async () => {
    const input = await createApplication(firstApplicant, listingId);
    await acceptApplication(lister, listingId, firstApplicant);

    await firstApplicant.call(submitApplicationContract, input);

    expect(await readStatuses()).toMatchObject({ first: 'accepted' });
  });

  test('rejects a second application with the same text', async () => {
    await createApplication(firstApplicant, listingId);

    await expect(createApplication(firstApplicant, listingId)).rejects.toMatchObject({
      code: 'already-applied',
    });
  });

  test('rejects the lister', async () => {
    await expect(createApplication(lister, listingId)).rejects.toMatchObject({
      code: 'own-listing',
    });
  });

  test('rejects a blocked applicant', async () => {
    await createBlock(lister, firstApplicant);

    await expect(createApplication(firstApplicant, listingId)).rejects.toMatchObject({
      code: 'blocked',
    });
  });

  test('rejects an application to a pending listing', async () => {
    await createApplication(firstApplicant, listingId);
    await acceptApplication(lister, listingId, firstApplicant);

    await expect(createApplication(secondApplicant, listingId)).rejects.toMatchObject({
      code: 'listing-closed',
    });
  });

  test('rejects a forged status', async () => {
    const input = { ...buildApplicationInput(listingId), status: 'accepted' };

    await expect(firstApplicant.call(submitApplicationContract, input)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});

describe('answerApplication', () => {
  function answerFirstApplication(caller: TestOwner, status: 'accepted' | 'declined') {
    return caller.call(answerApplicationContract, {
      listingId,
      applicantId: firstApplicant.uid,
      status,
    });
  }

  beforeEach(createBothApplications);

  test('leaves exactly one of two simultaneous accepts', async () => {
    const results = await Promise.allSettled(
      [firstApplicant, secondApplicant].map((applicant) =>
        acceptApplication(lister, listingId, applicant),
      ),
    );

    const { first, second } = await readStatuses();
    expect([first, second].sort()).toEqual(['accepted', 'submitted']);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'listing-closed' } },
    ]);
  });

  test('sets the listing to pending, also on a retry', async () => {
    await answerFirstApplication(lister, 'accepted');
    await answerFirstApplication(lister, 'accepted');

    expect(await readStatuses()).toEqual({
      listing: 'pending',
      first: 'accepted',
      second: 'submitted',
    });
  });

  test('opens a chat with the accepted applicant', async () => {
    await answerFirstApplication(lister, 'accepted');

    expect(
      await readDocument(conversationCollection, getPairId(lister.uid, firstApplicant.uid)),
    ).toBeDefined();
  });

  test.each(['accepted', 'declined'] as const)(
    'notifies an applicant who is %s',
    async (status) => {
      await answerFirstApplication(lister, status);

      expect(await listNotifiedUids(listingId, `application-${status}`)).toEqual([
        firstApplicant.uid,
      ]);
    },
  );

  test('reopens the listing when the accepted application is declined', async () => {
    await answerFirstApplication(lister, 'accepted');

    await answerFirstApplication(lister, 'declined');

    expect(await readStatuses()).toMatchObject({ listing: 'available' });
  });

  test('rejects a decline that was confirmed before the acceptance', async () => {
    await answerFirstApplication(lister, 'accepted');

    const decline = lister.call(answerApplicationContract, {
      listingId,
      applicantId: firstApplicant.uid,
      status: 'declined',
      expectedStatus: 'submitted',
    });

    await expect(decline).rejects.toMatchObject({ code: 'changed-meanwhile' });
  });

  test('rejects an applicant who accepts their own application', async () => {
    await expect(answerFirstApplication(firstApplicant, 'accepted')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('setListingStatus', () => {
  function setStatus(caller: TestOwner, status: 'available' | 'adopted') {
    return caller.call(setListingStatusContract, { listingId, status });
  }

  beforeEach(async () => {
    await createBothApplications();
    await acceptApplication(lister, listingId, firstApplicant);
  });

  test('declines the remaining applications on adoption', async () => {
    await setStatus(lister, 'adopted');

    expect(await readStatuses()).toEqual({
      listing: 'adopted',
      first: 'accepted',
      second: 'declined',
    });
  });

  test('notifies the remaining applicants of the adoption', async () => {
    await setStatus(lister, 'adopted');

    expect(await listNotifiedUids(listingId, 'dog-adopted')).toEqual([secondApplicant.uid]);
  });

  test('notifies the adopter of the confirmation', async () => {
    await setStatus(lister, 'adopted');

    expect(await listNotifiedUids(listingId, 'adoption-confirmed')).toEqual([firstApplicant.uid]);
  });

  test('declines only the accepted application on reopening', async () => {
    await setStatus(lister, 'available');

    expect(await readStatuses()).toEqual({
      listing: 'available',
      first: 'declined',
      second: 'submitted',
    });
  });

  test('rejects a reopening that was meant for another applicant', async () => {
    const reopening = lister.call(setListingStatusContract, {
      listingId,
      status: 'available',
      expectedApplicantId: secondApplicant.uid,
    });

    await expect(reopening).rejects.toMatchObject({ code: 'changed-meanwhile' });
  });

  test('rejects an adoption without an accepted application', async () => {
    await setStatus(lister, 'available');

    await expect(setStatus(lister, 'adopted')).rejects.toMatchObject({
      code: 'no-accepted-application',
    });
  });

  test('rejects reopening an adopted listing', async () => {
    await setStatus(lister, 'adopted');

    await expect(setStatus(lister, 'available')).rejects.toMatchObject({ code: 'listing-closed' });
  });

  test('rejects a caller who is not the lister', async () => {
    await expect(setStatus(firstApplicant, 'adopted')).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('withdrawApplication', () => {
  function withdrawFirstApplication(expectedStatus: 'submitted' | 'accepted') {
    return firstApplicant.call(withdrawApplicationContract, { listingId, expectedStatus });
  }

  beforeEach(createBothApplications);

  test("deletes only the caller's application", async () => {
    await withdrawFirstApplication('submitted');

    expect(await readStatuses()).toEqual({ listing: 'available', second: 'submitted' });
  });

  test("removes the application from the lister's inbox", async () => {
    await withdrawFirstApplication('submitted');

    expect(await listNotifications(listingId)).toMatchObject([{ actorId: secondApplicant.uid }]);
  });

  test('keeps a declined application', async () => {
    await lister.call(answerApplicationContract, {
      listingId,
      applicantId: firstApplicant.uid,
      status: 'declined',
    });

    await expect(withdrawFirstApplication('submitted')).rejects.toMatchObject({
      code: 'changed-meanwhile',
    });
  });

  describe('after an acceptance', () => {
    beforeEach(() => acceptApplication(lister, listingId, firstApplicant));

    test('reopens the listing', async () => {
      await withdrawFirstApplication('accepted');

      expect(await readStatuses()).toEqual({ listing: 'available', second: 'submitted' });
    });

    test('notifies the lister', async () => {
      await withdrawFirstApplication('accepted');

      expect(await listNotifiedUids(listingId, 'application-withdrawn')).toEqual([lister.uid]);
    });

    test('rejects the adopter', async () => {
      await lister.call(setListingStatusContract, { listingId, status: 'adopted' });

      await expect(withdrawFirstApplication('accepted')).rejects.toMatchObject({
        code: 'listing-closed',
      });
    });
  });
});
