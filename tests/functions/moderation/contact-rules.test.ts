import { profileCollection } from '@crosspaws/domain/account/profile';
import { getPairId } from '@crosspaws/domain/core/fields';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { getAdminDb } from '../../support/admin';
import { createApplication, createListing } from '../../support/fixtures/adoption';
import { sendText } from '../../support/fixtures/chat';
import { changeMembership, createCircle } from '../../support/fixtures/circles';
import { createEvent, joinEvent } from '../../support/fixtures/events';
import { changeFriendship } from '../../support/fixtures/friends';
import { createLostReport, createSighting } from '../../support/fixtures/lost-dogs';
import { createPlannedWalk, joinPlannedWalk } from '../../support/fixtures/planned-walks';
import { createComment, createPost } from '../../support/fixtures/posts';
import { offerSitting, requestSitter } from '../../support/fixtures/sit-requests';
import { createOwner, type TestOwner } from '../../support/owners';

let owner: TestOwner;
let caller: TestOwner;

beforeAll(async () => {
  [owner, caller] = await Promise.all([createOwner(), createOwner()]);
  await getDocumentRef(getAdminDb(), profileCollection, caller.uid).delete();
});

test.each<[string, () => Promise<unknown>]>([
  ['a friend request', () => changeFriendship(caller, 'request', owner)],
  ['a message', () => sendText(caller, getPairId(caller.uid, owner.uid), 'Hello')],
  ['a walk join', async () => joinPlannedWalk(caller, (await createPlannedWalk(owner)).id)],
  ['an event join', async () => joinEvent(caller, (await createEvent(owner)).id)],
  ['a lost report', () => createLostReport(caller)],
  ['a sighting', async () => createSighting(caller, await createLostReport(owner))],
  [
    'a circle request',
    async () => changeMembership(caller, await createCircle(owner), caller, 'pending'),
  ],
  ['a comment', async () => createComment(caller, (await createPost(owner)).id)],
  ['a sitting offer', async () => offerSitting(caller, (await requestSitter(owner)).id)],
  ['an application', async () => createApplication(caller, (await createListing(owner)).id)],
])('rejects %s by a caller who has no profile', async (_description, contactOwner) => {
  await expect(contactOwner()).rejects.toMatchObject({ code: 'onboarding-required' });
});
