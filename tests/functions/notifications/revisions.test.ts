import { HOUR_MS } from '@crosspaws/domain/core/time';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { movePoint } from '@crosspaws/domain/geo/point';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { notificationCollection } from '@crosspaws/domain/notifications/notification';
import { withdrawApplication } from '@crosspaws/functions/adoption/remove-application';
import { updateListing } from '@crosspaws/functions/adoption/save-listing';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { updateLostReport } from '@crosspaws/functions/lost-dogs/save-lost-report';
import { updatePlannedWalk } from '@crosspaws/functions/planned-walks/save-planned-walk';
import { updateSitRequest } from '@crosspaws/functions/sit-requests/update-sit-request';
import { getAdminDb, readDocument } from '../../support/admin';
import {
  acceptApplication,
  createApplication,
  createListing,
} from '../../support/fixtures/adoption';
import { createLostReport } from '../../support/fixtures/lost-dogs';
import {
  listNotifications,
  listNotifiedUids,
  waitForFanOuts,
} from '../../support/fixtures/notifications';
import { createPlannedWalk } from '../../support/fixtures/planned-walks';
import { offerSitting, requestSitter } from '../../support/fixtures/sit-requests';
import { createDog, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';
import { waitUntil } from '../../support/wait-until';

let owner: TestOwner;
let neighbour: TestOwner;

beforeEach(async () => {
  owner = await createOwner();
  neighbour = await createOwner({ home: owner.home });
});

async function listParams(targetId: string) {
  return (await listNotifications(targetId)).map(({ params }) => params);
}

test("a lost-dog alert quotes its dog's new name", async () => {
  const { id, dogId } = await createLostReport(owner);
  await waitForFanOuts(id);

  await getDocumentRef(getAdminDb(), dogCollection, dogId).update({ name: 'Sol' });

  await waitUntil(async () => expect(await listParams(id)).toMatchObject([{ dogName: 'Sol' }]));
});

test('a lost-dog alert quotes the district of its moved report', async () => {
  const { id } = await createLostReport(owner);
  const [record] = await listNotifications(id);
  const recordRef = getDocumentRef(getAdminDb(), notificationCollection, record.id);
  await recordRef.update('params.areaName', 'Previous district');
  const changes = { lastSeenPoint: movePoint(owner.home, 1000, 0) };

  await updateLostReport(createCallerContext(owner.uid), { id, changes });

  const report = await readDocument(lostReportCollection, id);
  expect(await listParams(id)).toMatchObject([{ areaName: report?.districtName }]);
});

test("a walk's announcement quotes its new start", async () => {
  const { id, startAt } = await createPlannedWalk(owner);
  await waitForFanOuts(id);
  const changes = { startAt: startAt + HOUR_MS };

  await updatePlannedWalk(createCallerContext(owner.uid), { id, changes });

  expect(await listParams(id)).toMatchObject([changes]);
});

test("a sitting offer quotes the request's edited dogs", async () => {
  const { id, dogIds } = await requestSitter(owner);
  await offerSitting(neighbour, id);
  await waitForFanOuts(id);
  const dog = await createDog(owner, { name: 'Sol' });
  const changes = { dogIds: { added: [dog.id], removed: dogIds } };

  await updateSitRequest(createCallerContext(owner.uid), { id, changes });

  const offerRecords = (await listNotifications(id)).filter(({ type }) => type === 'sit-offer');
  expect(offerRecords).toMatchObject([{ params: { dogName: 'Sol' } }]);
});

describe('a listing', () => {
  let listingId: string;

  beforeEach(async () => {
    listingId = (await createListing(owner)).id;
    await createApplication(neighbour, listingId);
    await waitForFanOuts(listingId);
  });

  test('is quoted with its new name', async () => {
    await updateListing(createCallerContext(owner.uid), {
      id: listingId,
      changes: { name: 'Sol' },
    });

    expect(await listParams(listingId)).toEqual([{ dogName: 'Sol' }]);
  });

  test('is no longer announced as reopened after another acceptance', async () => {
    await acceptApplication(owner, listingId, neighbour);
    await withdrawApplication(createCallerContext(neighbour.uid), {
      listingId,
      expectedStatus: 'accepted',
    });
    await createApplication(neighbour, listingId);

    await acceptApplication(owner, listingId, neighbour);

    expect(await listNotifiedUids(listingId, 'application-withdrawn')).toEqual([]);
  });
});
