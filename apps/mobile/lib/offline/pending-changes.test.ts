import { defineCollection } from '@crosspaws/domain/core/collection';
import type { ErrorCode } from '@crosspaws/domain/core/errors';
import { z } from 'zod';
import { applyPendingChanges } from './pending-changes';
import {
  buildDocumentWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Change,
} from './write';

const collection = defineCollection('dogs', z.object({ id: z.string(), name: z.string() }));
const biscuit = { id: 'biscuit', name: 'Biscuit' };

function applyChange(
  documents: (typeof biscuit)[],
  change: Change,
  errorCode: ErrorCode | null = null,
) {
  const write = buildDocumentWrite(change, { title: 'Save' });
  return applyPendingChanges(collection, documents, {
    entries: [
      {
        version: 1,
        sequence: 1,
        writeId: 'a',
        write,
        uploadedUrls: [],
        failureCount: 0,
        errorCode,
      },
    ],
    sentEntries: [],
    unreadableCount: 0,
  });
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
  expect(applyChange([biscuit], describeDeletion(collection, biscuit.id), 'forbidden')).toEqual([
    biscuit,
  ]);
});
