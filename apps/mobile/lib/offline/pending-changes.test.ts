import { defineCollection } from '@crosspaws/domain/core/collection';
import { z } from 'zod';
import { findBlockers } from './entry-order';
import { applyPendingChanges } from './pending-changes';
import { buildCreation, buildEntries, markFailed } from './test-writes';
import {
  buildDocumentWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Change,
  type Write,
} from './write';

const collection = defineCollection('dogs', z.object({ id: z.string(), name: z.string() }));
const biscuit = { id: 'biscuit', name: 'Biscuit' };

function buildWrite(change: Change): Write {
  return buildDocumentWrite(change, { title: 'Save' });
}

function applyWrites(documents: (typeof biscuit)[], ...writes: Write[]) {
  const entries = buildEntries(writes);
  const blockers = findBlockers(entries, 'ana', 0);
  return applyPendingChanges(collection, documents, { entries, blockers, sentEntries: [] });
}

function applyChange(documents: (typeof biscuit)[], change: Change) {
  return applyWrites(documents, buildWrite(change));
}

test('an unsent creation appears as pending', () => {
  expect(applyChange([], describeCreation(collection, biscuit))).toEqual([
    { ...biscuit, writeStatus: 'pending' },
  ]);
});

test('a creation that the listener already has appears once', () => {
  expect(applyChange([biscuit], describeCreation(collection, biscuit))).toEqual([biscuit]);
});

test('an unsent update replaces the changed fields', () => {
  const change = describeUpdate(collection, biscuit.id, { name: 'Cookie' });

  expect(applyChange([biscuit], change)).toMatchObject([{ name: 'Cookie' }]);
});

test('an unsent deletion hides the document', () => {
  expect(applyChange([biscuit], describeDeletion(collection, biscuit.id))).toEqual([]);
});

test('a failed deletion leaves the document visible', () => {
  const deletion = markFailed(buildWrite(describeDeletion(collection, biscuit.id)));

  expect(applyWrites([biscuit], deletion)).toEqual([biscuit]);
});

test('a creation that waits for a failed one appears as failed', () => {
  const failedProfile = markFailed(buildCreation('profiles', 'ana'));

  expect(applyWrites([], failedProfile, buildWrite(describeCreation(collection, biscuit)))).toEqual(
    [{ ...biscuit, writeStatus: 'failed' }],
  );
});

test('a silent update sets no writeStatus', () => {
  const write = { ...buildWrite(describeUpdate(collection, biscuit.id, {})), isSilent: true };

  expect(applyWrites([biscuit], write)).toEqual([biscuit]);
});
