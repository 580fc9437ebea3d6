import * as listing from '@crosspaws/domain/adoption/listing';
import * as circle from '@crosspaws/domain/circles/circle';
import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import type { Contract } from '@crosspaws/domain/core/contract';
import * as event from '@crosspaws/domain/events/event';
import * as lostReport from '@crosspaws/domain/lost-dogs/lost-report';
import * as plannedWalk from '@crosspaws/domain/planned-walks/planned-walk';
import * as comment from '@crosspaws/domain/posts/comment';
import * as post from '@crosspaws/domain/posts/post';
import { getAdminDb, readDocument } from '../../support/admin';
import { createListing } from '../../support/fixtures/adoption';
import { createEvent } from '../../support/fixtures/events';
import { createLostReport } from '../../support/fixtures/lost-dogs';
import { createPlannedWalk } from '../../support/fixtures/planned-walks';
import { createComment, createPost } from '../../support/fixtures/posts';
import { createId } from '../../support/ids';
import { createOwner, type TestOwner } from '../../support/owners';

interface EditableRecord {
  collection: Collection<StoredDocument>;
  createContract: Contract;
  updateContract: Contract;
  /** Returns the input of the creation. */
  createRecord: (owner: TestOwner) => Promise<StoredDocument>;
  /** Changes of distinct fields. */
  edits: object[];
}

const RECORDS: EditableRecord[] = [
  {
    collection: plannedWalk.plannedWalkCollection,
    createContract: plannedWalk.createPlannedWalkContract,
    updateContract: plannedWalk.updatePlannedWalkContract,
    createRecord: createPlannedWalk,
    edits: [{ visibility: 'private' }, { note: 'Bring water' }],
  },
  {
    collection: event.eventCollection,
    createContract: event.createEventContract,
    updateContract: event.updateEventContract,
    createRecord: createEvent,
    edits: [{ title: 'Beach day' }, { capacity: 5 }],
  },
  {
    collection: lostReport.lostReportCollection,
    createContract: lostReport.createLostReportContract,
    updateContract: lostReport.updateLostReportContract,
    createRecord: createLostReport,
    edits: [{ isChatEnabled: false }, { description: 'No collar' }],
  },
  {
    collection: post.postCollection,
    createContract: post.createPostContract,
    updateContract: post.updatePostContract,
    createRecord: createPost,
    edits: [{ kind: 'meetup' }, { text: 'Open again' }],
  },
  {
    collection: comment.commentCollection,
    createContract: comment.createCommentContract,
    updateContract: comment.updateCommentContract,
    createRecord: async (author) => createComment(author, (await createPost(author)).id),
    edits: [{ text: 'Noted' }],
  },
  {
    collection: listing.listingCollection,
    createContract: listing.createListingContract,
    updateContract: listing.updateListingContract,
    createRecord: createListing,
    edits: [{ name: 'Sol' }, { description: 'Loves cats' }],
  },
  {
    collection: circle.circleCollection,
    createContract: circle.createCircleContract,
    updateContract: circle.updateCircleContract,
    async createRecord(admin) {
      const input = { id: createId(), name: 'Beagles', description: '' };
      await admin.call(circle.createCircleContract, input);
      return input;
    },
    edits: [{ name: 'Hounds' }, { description: 'Sundays' }],
  },
];

let owner: TestOwner;
let otherOwner: TestOwner;

beforeAll(async () => {
  [owner, otherOwner] = await Promise.all([createOwner(), createOwner()]);
});

describe.each(RECORDS)('$collection.path', (record) => {
  const { collection, createContract, updateContract, edits } = record;
  let creation: StoredDocument;

  function sendEdit(caller: TestOwner, changes: object) {
    return caller.call(updateContract, { id: creation.id, changes });
  }

  function deleteRecord() {
    return getAdminDb().collection(collection.path).doc(creation.id).delete();
  }

  beforeEach(async () => {
    creation = await record.createRecord(owner);
  });

  test('keeps every edit of a distinct field', async () => {
    for (const changes of edits) await sendEdit(owner, changes);

    expect(await readDocument(collection, creation.id)).toMatchObject(Object.assign({}, ...edits));
  });

  test('refuses an edit by another owner', async () => {
    await expect(sendEdit(otherOwner, edits[0])).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses an edit of a deleted record', async () => {
    await deleteRecord();

    await expect(sendEdit(owner, edits[0])).rejects.toMatchObject({ code: 'not-found' });
  });

  test('keeps an edit when the creation is retried', async () => {
    await sendEdit(owner, edits[0]);

    await owner.call(createContract, creation);

    expect(await readDocument(collection, creation.id)).toMatchObject(edits[0]);
  });

  test('stays deleted when the creation is retried', async () => {
    await deleteRecord();

    await owner.call(createContract, creation);

    expect(await readDocument(collection, creation.id)).toBeUndefined();
  });
});
