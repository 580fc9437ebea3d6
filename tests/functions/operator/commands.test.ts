import { exportAccountDataContract } from '@crosspaws/domain/account/account-data';
import { profileCollection } from '@crosspaws/domain/account/profile';
import { registerPushTokenContract } from '@crosspaws/domain/notifications/push-token';
import { postCollection } from '@crosspaws/domain/posts/post';
import { readEvidence } from '@crosspaws/functions/moderation/read-evidence';
import { listPushTokens } from '@crosspaws/functions/notifications/push-tokens';
import { without } from 'es-toolkit';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { getAdminDb, readDocument } from '../../support/admin';
import { listDefinedCollectionPaths } from '../../support/defined-collections';
import { listMessages, sendText } from '../../support/fixtures/chat';
import { fileReport } from '../../support/fixtures/moderation';
import { createPlannedWalk } from '../../support/fixtures/planned-walks';
import { createId } from '../../support/ids';
import { createDog, createOwner, type TestOwner } from '../../support/owners';
import { getIsolatedPoint } from '../../support/points';
import { readPresence, startSharing } from '../../support/presence';
import { runOperatorCommand } from '../../support/operator';
import { createCallerContext } from '../../support/server-context';
import { createStorageOutageContext } from '../../support/storage-outage';
import { waitUntil } from '../../support/wait-until';
import { CONTENT_FACTORY_BY_PATH } from './reportable-content';

const REPORTABLE_PATHS = Object.keys(CONTENT_FACTORY_BY_PATH);
const PATHS_WITH_FILES = [
  'adoptionListings',
  'circles',
  'conversations',
  'dogs',
  'messages',
  'photos',
  'posts',
  'profiles',
  'sightings',
];

let author: TestOwner;
let reporter: TestOwner;

beforeAll(async () => {
  author = await createOwner();
  reporter = await createOwner();
});

async function runOperator(...commandArguments: string[]): Promise<string> {
  return runOperatorCommand(commandArguments);
}

async function reportContent(collectionPath: string) {
  const { id: documentId, photoUrl } = await CONTENT_FACTORY_BY_PATH[collectionPath](
    author,
    reporter,
  );
  const target = { collectionPath, documentId };
  return { target, documentId, photoUrl, reportId: await fileReport(reporter, author, target) };
}

function signIn({ firebase, email, password }: TestOwner) {
  return signInWithEmailAndPassword(firebase.auth, email, password);
}

describe('reports', () => {
  test('lists an open report with its evidence', async () => {
    const { reportId, photoUrl } = await reportContent('posts');

    const output = await runOperator('reports');

    expect(output).toContain(`Report ${reportId}`);
    expect(output).toContain(`Photo:    "${photoUrl}?`);
  });

  test('omits a photo URL outside the media store', async () => {
    const dog = await createDog(author, { photoUrl: 'https://tracker.invalid/pixel.jpg' });
    await fileReport(reporter, author, { collectionPath: 'dogs', documentId: dog.id });

    expect(await runOperator('reports')).not.toContain('tracker.invalid');
  });
});

describe('remove', () => {
  test('is tested for every collection that can be reported', async () => {
    const paths = listDefinedCollectionPaths();
    const context = createCallerContext(reporter.uid);

    const results = await Promise.allSettled(
      paths.map((collectionPath) =>
        readEvidence(context, { collectionPath, documentId: createId(), ownerId: author.uid }),
      ),
    );

    expect(paths.filter((_path, index) => results[index].status === 'fulfilled')).toEqual(
      REPORTABLE_PATHS,
    );
  });

  test.each(without(REPORTABLE_PATHS, 'conversations', 'profiles'))(
    'deletes a document of %s',
    async (path) => {
      const { reportId, documentId } = await reportContent(path);

      await runOperator('remove', reportId);

      expect((await getAdminDb().collection(path).doc(documentId).get()).exists).toBe(false);
    },
  );

  test.each(PATHS_WITH_FILES)('deletes the file of a document of %s', async (path) => {
    const { reportId, photoUrl } = await reportContent(path);

    await runOperator('remove', reportId);

    await waitUntil(async () => {
      expect((await fetch(String(photoUrl), { method: 'HEAD' })).status).toBe(404);
    });
  });

  test('resets a profile instead of deleting it', async () => {
    const { reportId } = await reportContent('profiles');

    await runOperator('remove', reportId);

    expect(await readDocument(profileCollection, author.uid)).toMatchObject({
      displayName: 'Dog owner',
      avatarUrl: null,
    });
  });

  test("keeps only the reporter's messages of a conversation", async () => {
    const { reportId, documentId } = await reportContent('conversations');
    await sendText(reporter, documentId, 'Please stop.');

    await runOperator('remove', reportId);

    expect(await listMessages(documentId)).toMatchObject([{ text: 'Please stop.' }]);
  });

  test('resolves every report of the same content', async () => {
    const { reportId, target } = await reportContent('posts');
    await fileReport(await createOwner(), author, target);

    await runOperator('remove', reportId);

    expect(await runOperator('reports')).not.toContain(target.documentId);
  });

  test("leaves the other member's report of a conversation open", async () => {
    const { reportId, target } = await reportContent('conversations');
    const counterReportId = await fileReport(author, reporter, target);

    await runOperator('remove', reportId);

    expect(await runOperator('reports')).toContain(counterReportId);
  });

  test('leaves the report open when a file cannot be removed', async () => {
    const { reportId } = await reportContent('sightings');
    const context = createStorageOutageContext(createId());

    await expect(runOperatorCommand(['remove', reportId], context)).rejects.toThrow(
      'The storage server is unreachable',
    );

    expect(await runOperator('reports')).toContain(reportId);
  });

  test('refuses a report of content that the reporter could not read', async () => {
    const walk = await createPlannedWalk(author, { visibility: 'private' });
    const reportId = await fileReport(reporter, author, {
      collectionPath: 'plannedWalks',
      documentId: walk.id,
    });

    await expect(runOperator('remove', reportId)).rejects.toThrow('has no evidence');
  });
});

describe('dismiss', () => {
  test('resolves the report', async () => {
    const { reportId } = await reportContent('posts');

    await runOperator('dismiss', reportId);

    expect(await runOperator('reports')).not.toContain(reportId);
  });

  test('keeps the content', async () => {
    const { reportId, documentId } = await reportContent('posts');

    await runOperator('dismiss', reportId);

    expect(await readDocument(postCollection, documentId)).toBeDefined();
  });
});

describe('disable', () => {
  let owner: TestOwner;

  beforeAll(async () => {
    owner = await createOwner();
    await startSharing(owner, [await createDog(owner)], getIsolatedPoint());
    await owner.call(registerPushTokenContract, { value: createId(), platform: 'ios' });
    await runOperator('disable', owner.uid);
  });

  test('ends the current session', async () => {
    await expect(owner.call(exportAccountDataContract, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('prevents sign-in', async () => {
    await expect(signIn(owner)).rejects.toMatchObject({ code: 'auth/user-disabled' });
  });

  test('unregisters the devices', async () => {
    expect(await listPushTokens(getAdminDb(), [owner.uid])).toEqual([]);
  });

  test('deletes the Presence', async () => {
    expect(await readPresence(owner)).toBeUndefined();
  });
});

test('enable lets a disabled user work again', async () => {
  const owner = await createOwner();
  const dog = await createDog(owner);
  await runOperator('disable', owner.uid);

  await runOperator('enable', owner.uid);

  // The revocation also covers a sign-in within the same second.
  await waitUntil(async () => {
    await signIn(owner);
    await startSharing(owner, [dog], getIsolatedPoint());
  });
  expect(await readPresence(owner)).toBeDefined();
});

test.each([
  [[], 'Usage:'],
  [['constructor', 'id'], 'Usage:'],
  [['remove'], 'Usage:'],
  [['disable', 'first', 'second'], 'Usage:'],
  [['remove', 'posts/post-1'], 'must be 1 to 64 letters'],
  [['remove', 'absent'], 'No abuse report has the id absent'],
  [['dismiss', 'absent'], 'No abuse report has the id absent'],
  [['disable', 'absent'], 'No account has the uid absent'],
  [['enable', 'absent'], 'No account has the uid absent'],
])('the arguments %j are refused with "%s"', async (commandArguments, expectedMessage) => {
  await expect(runOperator(...commandArguments)).rejects.toThrow(expectedMessage);
});
