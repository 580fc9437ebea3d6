import { foundDogCollection } from '@crosspaws/domain/found-dogs/found-dog';
import { forEachMatch, queryByField } from '../core/firestore';
import { exportMatches, type UserDataHandler } from '../core/user-data';
import { removeFoundDog } from './close-found-dog';

export const foundDogsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return {
      foundDogs: await exportMatches(queryByField(db, foundDogCollection, 'finderId', uid)),
    };
  },

  deleteData(context, uid) {
    const foundDogs = queryByField(context.db, foundDogCollection, 'finderId', uid);
    return forEachMatch(foundDogs, ({ id }) => removeFoundDog(context, id));
  },
};
