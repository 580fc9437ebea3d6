import { profileCollection, type Profile } from '@crosspaws/domain/account/profile';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { DistrictLocation } from '@crosspaws/domain/geo/district-location';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { homeCollection, type Home } from './privacy-zone';

export async function requireProfile(db: Firestore, uid: string): Promise<Profile> {
  return requireData(await getDocumentRef(db, profileCollection, uid).get());
}

export async function requireHome(db: Firestore, uid: string): Promise<Home> {
  const snapshot = await getDocumentRef(db, homeCollection, uid).get();
  const home = snapshot.data();
  if (!home) throw new CallableError('onboarding-required');
  return home;
}

export async function hasAuthUser(auth: Auth, uid: string): Promise<boolean> {
  const { users } = await auth.getUsers([{ uid }]);
  return users.length > 0;
}

export function getDistrictLocation({ district }: Home): DistrictLocation {
  return { ...toLocated(district.center), districtName: district.name };
}

export async function fetchDistrictLocation({ db, uid }: CallerContext): Promise<DistrictLocation> {
  return getDistrictLocation(await requireHome(db, uid));
}
