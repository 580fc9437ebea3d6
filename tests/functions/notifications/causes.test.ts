import { profileCollection } from '@crosspaws/domain/account/profile';
import { removeCircle } from '@crosspaws/functions/circles/remove-circle';
import { updateCircle } from '@crosspaws/functions/circles/save-circle';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { removeEvent } from '@crosspaws/functions/events/close-event';
import { setEventAttendance } from '@crosspaws/functions/events/event-attendance';
import { updateEvent } from '@crosspaws/functions/events/save-event';
import { MAX_DAILY_REPEAT_COUNT } from '@crosspaws/functions/notifications/repeatable-notification';
import {
  cancelPlannedWalk,
  removePlannedWalk,
} from '@crosspaws/functions/planned-walks/close-walk';
import { updatePlannedWalk } from '@crosspaws/functions/planned-walks/save-planned-walk';
import { declineWalkInvitation } from '@crosspaws/functions/planned-walks/walk-participation';
import { MAX_NOTIFIED_REPLY_COUNT } from '@crosspaws/functions/posts/comment-notification';
import { removeComment } from '@crosspaws/functions/posts/remove-comment';
import { removePost } from '@crosspaws/functions/posts/remove-post';
import { updateComment } from '@crosspaws/functions/posts/save-comment';
import { getAdminDb } from '../../support/admin';
import { changeMembership, createCircle } from '../../support/fixtures/circles';
import { createEvent, joinEvent } from '../../support/fixtures/events';
import { changeFriendship } from '../../support/fixtures/friends';
import {
  listNotifications,
  listNotifiedUids,
  waitForFanOuts,
} from '../../support/fixtures/notifications';
import {
  createPlannedWalk,
  inviteFriend,
  joinPlannedWalk,
} from '../../support/fixtures/planned-walks';
import { createComment, createPost } from '../../support/fixtures/posts';
import { createFriendship, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';
import { waitUntil } from '../../support/wait-until';

let owner: TestOwner;
let neighbour: TestOwner;

beforeEach(async () => {
  owner = await createOwner();
  neighbour = await createOwner({ home: owner.home });
});

describe('a comment', () => {
  let postId: string;
  let commentId: string;

  beforeEach(async () => {
    postId = (await createPost(owner)).id;
    commentId = (await createComment(neighbour, postId)).id;
    await waitForFanOuts(postId);
  });

  test('is quoted with its edited text', async () => {
    await updateComment(createCallerContext(neighbour.uid), {
      id: commentId,
      changes: { text: 'Sorry' },
    });

    expect(await listNotifications(postId)).toMatchObject([{ params: { text: 'Sorry' } }]);
  });

  test("is shown under its author's new name", async () => {
    await getDocumentRef(getAdminDb(), profileCollection, neighbour.uid).update({
      displayName: 'Sol',
    });

    await waitUntil(async () =>
      expect(await listNotifications(postId)).toMatchObject([{ actorName: 'Sol' }]),
    );
  });

  test('leaves the inbox with its post', async () => {
    await removePost(createTestContext(), postId);

    expect(await listNotifications(postId)).toEqual([]);
  });

  test("leaves the inbox without its author's other comment", async () => {
    await createComment(neighbour, postId);

    await removeComment(createTestContext(), commentId);

    expect(await listNotifications(postId)).toHaveLength(1);
  });

  test("subscribes its author to a limited number of the post author's replies", async () => {
    for (let count = 0; count <= MAX_NOTIFIED_REPLY_COUNT; count += 1)
      await createComment(owner, postId);

    expect(await listNotifiedUids(postId, 'comment-reply')).toEqual(
      Array(MAX_NOTIFIED_REPLY_COUNT).fill(neighbour.uid),
    );
  });
});

describe('a former member of a circle', () => {
  test.each(['before', 'after'])('holds no reply written %s they left', async (order) => {
    const circleId = await createCircle(owner, [neighbour]);
    const { id: postId } = await createPost(owner, { circleId });
    await createComment(neighbour, postId);
    if (order === 'before') await createComment(owner, postId);
    await waitForFanOuts(postId);

    await changeMembership(neighbour, circleId, neighbour, 'none');
    if (order === 'after') await createComment(owner, postId);

    expect(await listNotifiedUids(postId, 'comment-reply')).toEqual([]);
  });
});

describe('a join request', () => {
  /** Keeps every request in one daily window. */
  const requestedAt = Date.now();
  let circleId: string;

  async function renewRequest() {
    await changeMembership(neighbour, circleId, neighbour, 'none');
    await changeMembership(neighbour, circleId, neighbour, 'pending', requestedAt);
  }

  beforeEach(async () => {
    circleId = await createCircle(owner);
    await changeMembership(neighbour, circleId, neighbour, 'pending', requestedAt);
    await waitForFanOuts(circleId);
  });

  test('notifies the admin again when it is renewed', async () => {
    const [firstRecord] = await listNotifications(circleId);

    await renewRequest();

    const records = await listNotifications(circleId);
    expect(records).toMatchObject([{ type: 'circle-request', recipientId: owner.uid }]);
    expect(records[0].id).not.toBe(firstRecord.id);
  });

  test('notifies nobody past the daily repeat limit', async () => {
    for (let count = 0; count < MAX_DAILY_REPEAT_COUNT; count += 1) await renewRequest();

    expect(await listNotifications(circleId)).toEqual([]);
  });

  test("is shown under the circle's new name", async () => {
    await updateCircle(createCallerContext(owner.uid), {
      id: circleId,
      changes: { name: 'Rambla' },
    });

    expect(await listNotifications(circleId)).toMatchObject([{ params: { circleName: 'Rambla' } }]);
  });

  test("is answered by the circle's deletion", async () => {
    await changeMembership(owner, circleId, owner, 'none');

    expect(await listNotifications(circleId)).toMatchObject([
      {
        type: 'circle-deleted',
        recipientId: neighbour.uid,
        params: { name: 'Early walkers' },
        target: { type: 'circle-list' },
      },
    ]);
  });

  test('is answered without the name of a circle that the operator removed', async () => {
    await removeCircle(createTestContext(), circleId);

    expect(await listNotifications(circleId)).toMatchObject([{ params: { name: null } }]);
  });
});

test('a cancelled friend request leaves the inbox', async () => {
  await changeFriendship(owner, 'request', neighbour);
  await waitForFanOuts(owner.uid);

  await changeFriendship(owner, 'cancel', neighbour);

  expect(await listNotifications(owner.uid)).toEqual([]);
});

describe('an event', () => {
  let eventId: string;

  beforeEach(async () => {
    eventId = (await createEvent(owner)).id;
    await joinEvent(neighbour, eventId);
    await waitForFanOuts(eventId);
  });

  test('is quoted with its edited title', async () => {
    const params = { title: 'Picnic' };

    await updateEvent(createCallerContext(owner.uid), { id: eventId, changes: params });

    expect(await listNotifications(eventId)).toMatchObject([{ params }, { params }]);
  });

  test('no longer announces an attendee who left', async () => {
    await setEventAttendance(createCallerContext(neighbour.uid), { eventId, isGoing: false });

    expect(await listNotifications(eventId)).toEqual([]);
  });

  test('leaves only an untitled notice when it is removed', async () => {
    await removeEvent(createTestContext(), eventId);

    expect(await listNotifications(eventId)).toMatchObject([
      { params: { title: null }, target: { type: 'event-list' } },
    ]);
  });
});

describe('a walk', () => {
  let walkId: string;

  beforeEach(async () => {
    await createFriendship(owner, neighbour);
    walkId = (await createPlannedWalk(owner, { visibility: 'friends' })).id;
    expect(await listNotifiedUids(walkId, 'walk-nearby')).toEqual([neighbour.uid]);
  });

  test.each([
    ['it is cancelled', () => cancelPlannedWalk(createCallerContext(owner.uid), { walkId })],
    [
      'it becomes private',
      () =>
        updatePlannedWalk(createCallerContext(owner.uid), {
          id: walkId,
          changes: { visibility: 'private' },
        }),
    ],
    ['the friendship ends', () => changeFriendship(owner, 'remove', neighbour)],
  ])("leaves a friend's inbox when %s", async (_cause, changeWalk) => {
    await changeWalk();

    expect(await listNotifications(walkId)).toEqual([]);
  });

  test('leaves the inbox of a friend who declines it', async () => {
    await inviteFriend(owner, neighbour, walkId);

    await declineWalkInvitation(createCallerContext(neighbour.uid), { walkId });

    expect(await listNotifications(walkId)).toEqual([]);
  });

  test('leaves only a notice that opens the list when it is removed', async () => {
    await joinPlannedWalk(neighbour, walkId);

    await removePlannedWalk(createTestContext(), walkId);

    expect(await listNotifications(walkId)).toMatchObject([
      { type: 'walk-cancelled', target: { type: 'event-list' } },
    ]);
  });
});
