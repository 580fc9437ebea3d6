import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteMatches, getCollection, iteratePages, queryByField } from '../core/firestore';
import { exportMatches, type UserDataHandler } from '../core/user-data';
import { readRecord, sharingPeriodCollection } from './sharing-record';

const RELATION_FIELDS = ['relations.friendIds', 'relations.subscriberIds', 'relations.blockedUids'];

export const presenceUserData: UserDataHandler = {
  // The period stays on the server: its offset would turn the shared point into the true one.
  async exportData({ db }, uid) {
    const { record } = await readRecord(db, uid);
    return {
      presence: await exportMatches(queryByField(db, presenceCollection, 'ownerId', uid)),
      sharingPreferences: [{ id: uid, defaultVisibility: record.defaultVisibility }],
    };
  },

  async deleteData({ db }, uid) {
    const records = getCollection(db, sharingPeriodCollection);
    await records.doc(uid).delete();
    await deleteMatches(queryByField(db, presenceCollection, 'ownerId', uid));
    for (const field of RELATION_FIELDS) {
      for await (const page of iteratePages(records.where(field, 'array-contains', uid))) {
        await Promise.all(page.map(({ ref }) => ref.update(field, FieldValue.arrayRemove(uid))));
      }
    }
  },
};
