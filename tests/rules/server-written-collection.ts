import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { fetchPage, type setUpRulesEnvironment } from '../support/rules';

const UIDS = ['ana', 'bruno', 'carla'];

interface ServerWrittenCollection {
  path: string;
  /** Involves ana and bruno; carla is an unrelated owner to it. */
  document: Record<string, unknown> & { id: string };
  forgeries: Record<string, string | number | string[]>[];
  /** The fields that name the only readers. Without them, every signed-in user reads. */
  readerFields?: string[];
  /** The field that a list by any signed-in user must fix. Null when only its author lists it. */
  listField?: string | null;
}

/** Declares the tests of a collection that clients read but never write. */
export function describeServerWrittenCollection(
  rules: ReturnType<typeof setUpRulesEnvironment>,
  { path, document, forgeries, readerFields, listField = 'id' }: ServerWrittenCollection,
): void {
  function getDocumentRef(uid: string, id = document.id) {
    return doc(rules.getDb(uid), path, id);
  }

  function listByField(uid: string, field: string) {
    return fetchPage(
      query(collection(rules.getDb(uid), path), where(field, '==', document[field])),
    );
  }

  describe(path, () => {
    beforeAll(() => rules.seedDocument(`${path}/${document.id}`, document));

    if (readerFields) {
      test.each(readerFields)('allows the user in %s to list it', async (field) => {
        expect((await listByField(String(document[field]), field)).size).toBe(1);
      });

      test.each(readerFields)('denies another user a list by %s', async (field) => {
        await assertFails(listByField('carla', field));
      });

      test('denies a read by another user', async () => {
        await assertFails(getDoc(getDocumentRef('carla')));
      });
    } else {
      test.each(UIDS)('allows a read by %s', async (uid) => {
        expect((await getDoc(getDocumentRef(uid))).data()).toEqual(document);
      });

      if (listField === null) {
        test.each(Object.keys(document))('denies another user a list by %s', async (field) => {
          await assertFails(listByField('carla', field));
        });
      } else {
        test('allows any signed-in user to list it', async () => {
          expect((await listByField('carla', listField)).size).toBe(1);
        });
      }
    }

    test('denies a read when signed out', async () => {
      await assertFails(getDoc(doc(rules.getSignedOutDb(), path, document.id)));
    });

    describe.each(UIDS)('written by %s', (uid) => {
      test('denies a create', async () => {
        const id = `other_${uid}`;

        await assertFails(setDoc(getDocumentRef(uid, id), { ...document, id }));
      });

      test.each(forgeries)('denies the update %o', async (forgery) => {
        await assertFails(updateDoc(getDocumentRef(uid), forgery));
      });

      test('denies a delete', async () => {
        await assertFails(deleteDoc(getDocumentRef(uid)));
      });
    });
  });
}
