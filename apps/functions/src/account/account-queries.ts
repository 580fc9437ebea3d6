import { profileCollection, type Profile } from '@crosspaws/domain/account/profile';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, requireData } from '../core/firestore';
import { homeCollection, type Home } from './privacy-zone';

export async function requireProfile(db: Firestore, uid: string): Promise<Profile> {
  return requireData(await getCollection(db, profileCollection).doc(uid).get());
}

export async function requireHome(db: Firestore, uid: string): Promise<Home> {
  const snapshot = await getCollection(db, homeCollection).doc(uid).get();
  const home = snapshot.data();
  if (!home) throw new CallableError('onboarding-required');
  return home;
}

export async function hasAuthUser(auth: Auth, uid: string): Promise<boolean> {
  const { users } = await auth.getUsers([{ uid }]);
  return users.length > 0;
}
