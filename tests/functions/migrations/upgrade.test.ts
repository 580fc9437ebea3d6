import { readStoredFile } from '@crosspaws/functions/media/stored-files';
import { difference, isString } from 'es-toolkit';
import {
  listDefinedCollectionPaths,
  listExportedCollections,
} from '../../support/defined-collections';
import {
  migrateVersion1Server,
  readVersion1Fixture,
  restoreVersion1Server,
} from '../../support/format-versions/version-1';
import {
  dumpDatabase,
  findFileUrls,
  findMentions,
  isolateDatabase,
  type DumpedDocument,
} from '../../support/isolated-database';
import { runOperatorCommand } from '../../support/operator';
import { createTestContext } from '../../support/server-context';

/** Their documents last minutes and hold nothing that an owner wrote. */
const TRANSIENT_PATH_PATTERN = /^(presence|sharingPeriods|signInCodes|rateLimits)\//;
const TEXT_FIELDS = [
  'bio',
  'breed',
  'description',
  'displayName',
  'message',
  'name',
  'note',
  'text',
  'title',
  'vaccine',
];

isolateDatabase();

const fixture = readVersion1Fixture();
let documents: DumpedDocument[];

/** The operator's command, on a bucket that lists only the fixture's files. */
function runMigrateCommand(): Promise<string> {
  const { mediaStorage } = createTestContext();
  const listPublicUrls = async () => ({ urls: Object.keys(fixture.mediaFiles), nextCursor: null });
  return runOperatorCommand(
    ['migrate'],
    createTestContext({ mediaStorage: { ...mediaStorage, listPublicUrls } }),
  );
}

beforeAll(async () => {
  await restoreVersion1Server(fixture);
  await runMigrateCommand();
  documents = await dumpDatabase();
});

describe('migrating version 1', () => {
  test('keeps every lasting document', () => {
    const lastingPaths = Object.keys(fixture.documents).filter(
      (path) => !TRANSIENT_PATH_PATTERN.test(path),
    );

    expect(
      difference(
        lastingPaths,
        documents.map(({ path }) => path),
      ),
    ).toEqual([]);
  });

  test('keeps every text', () => {
    const texts = Object.values(fixture.documents)
      .flatMap((document) => TEXT_FIELDS.map((field) => document[field]))
      .filter(isString);

    expect(texts.filter((text) => findMentions(documents, text).length === 0)).toEqual([]);
  });

  test('leaves no collection that the code does not define', () => {
    const storedPaths = documents.map(({ collectionPath }) => collectionPath);

    expect(difference(storedPaths, listDefinedCollectionPaths())).toEqual([]);
  });

  test.each(listExportedCollections())(
    'leaves only valid documents in $path',
    ({ path, schema }) => {
      const issues = documents
        .filter(({ collectionPath }) => collectionPath === path)
        .flatMap(({ data }) => schema.safeParse(data).error?.issues ?? []);

      expect(issues).toEqual([]);
    },
  );

  test("keeps each of the owner's files readable where its document points", async () => {
    const { mediaStorage } = createTestContext();
    const urls = findFileUrls(documents, fixture.ownerId);

    const contents = await Promise.all(urls.map((url) => readStoredFile(mediaStorage, url)));

    expect(contents.length).toBeGreaterThan(0);
    expect(contents).not.toContain(null);
  });

  test('changes nothing when every migration runs again', async () => {
    await migrateVersion1Server(fixture);

    expect(await dumpDatabase()).toEqual(documents);
  });
});
