import { readFileSync } from 'node:fs';
import { USER_CONTENT } from '@crosspaws/domain/moderation/user-content';
import { DOG_CASCADE } from '@crosspaws/functions/dogs/dog-cascade';
import { BLOCK_CASCADE } from '@crosspaws/functions/moderation/block-cascade';
import { EVIDENCE_READERS } from '@crosspaws/functions/moderation/read-evidence';
import { REMOVER_BY_COLLECTION_PATH } from '@crosspaws/functions/operator/remove-content';
import { compact, difference, uniq } from 'es-toolkit';
import { z } from 'zod';
import { RULES_PATH } from '../../../scripts/paths';
import { listExportedCollections } from '../../support/defined-collections';

/** Matches `dog`, `dogs`, `dogId`, `dogIds` and names that end in the last two, at any depth. */
const DOG_FIELD_PATTERN = /"(dogs?|\w*dogIds?)":/i;

/** Readable collections that show nothing of another owner. */
const PRIVATE_PATHS = [
  'agendaRevisions',
  'blocks',
  'healthRecords',
  'reportReceipts',
  'savedPlaces',
  'settings',
  'vaccinations',
  'walkRecords',
  'writeReceipts',
];

/** Shared collections outside `USER_CONTENT`, with the reason. */
const FILTER_EXEMPTIONS = {
  friendships: 'A block deletes the friendship.',
  presence: 'findPresence omits blocked owners.',
  sightingReporters: 'Shown only as part of its sighting.',
};

/** Shared collections outside `BLOCK_CASCADE`, with the reason. */
const BLOCK_EXEMPTIONS = {
  adoptionListings: 'Names one owner.',
  applications: 'Grants no access, and both apps hide it.',
  careCards: 'Read through a grant, which the block ends.',
  circleMemberships: "The circle's admin decides who stays.",
  circles: 'Names one owner.',
  comments: 'Kept for a report.',
  conversations: 'Kept for a report.',
  dogs: 'Names one owner.',
  eventSummaries: 'Written with its event.',
  foundDogs: 'Names one owner.',
  friendships: "Deleted in the block's transaction.",
  lostReports: 'Names one owner.',
  medications: 'Read through a grant, which the block ends.',
  messages: 'Kept for a report.',
  notifications: "Hidden by the recipient's app.",
  photos: 'Names one owner.',
  posts: 'Names one owner.',
  profiles: 'Names one owner.',
  walkSummaries: 'Written with its walk.',
};

function listSharedPaths(): string[] {
  const matches = readFileSync(RULES_PATH, 'utf8').matchAll(/match \/(\w+)\/\{\w+\} \{/g);
  return difference(
    [...matches].map(([, path]) => path),
    PRIVATE_PATHS,
  );
}

function listCascadePaths(steps: { collections: { path: string }[] }[]): string[] {
  return steps.flatMap(({ collections }) => collections.map(({ path }) => path));
}

test('DOG_CASCADE covers every collection that refers to a dog', () => {
  const dogPaths = listExportedCollections()
    .filter(({ schema }) =>
      DOG_FIELD_PATTERN.test(JSON.stringify(z.toJSONSchema(schema, { unrepresentable: 'any' }))),
    )
    .map(({ path }) => path);

  expect(dogPaths).toContain('healthRecords');
  expect(difference(dogPaths, listCascadePaths(DOG_CASCADE))).toEqual([]);
});

test('BLOCK_CASCADE covers every shared collection', () => {
  const coveredPaths = [...listCascadePaths(BLOCK_CASCADE), ...Object.keys(BLOCK_EXEMPTIONS)];

  expect(difference(listSharedPaths(), coveredPaths)).toEqual([]);
});

test('USER_CONTENT covers every shared collection', () => {
  const coveredPaths = [...USER_CONTENT.map(({ path }) => path), ...Object.keys(FILTER_EXEMPTIONS)];

  expect(coveredPaths.sort()).toEqual(listSharedPaths().sort());
});

test.each([
  ['EVIDENCE_READERS', EVIDENCE_READERS.map(({ path }) => path)],
  ['REMOVER_BY_COLLECTION_PATH', Object.keys(REMOVER_BY_COLLECTION_PATH)],
])('%s covers every reportable collection', (_name, paths) => {
  const reportPaths = uniq(compact(USER_CONTENT.map(({ reportPath }) => reportPath)));

  expect(paths.sort()).toEqual(reportPaths.sort());
});
