import { profileCollection } from '@crosspaws/domain/account/profile';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import type { Contract } from '@crosspaws/domain/core/contract';
import { dogCollection, type Dog } from '@crosspaws/domain/dogs/dog';
import { buildFriendRequest, friendshipCollection } from '@crosspaws/domain/friends/friendship';
import type { Point } from '@crosspaws/domain/geo/point';
import { blockCollection, buildBlock } from '@crosspaws/domain/moderation/block';
import { setHomeArea } from '@crosspaws/functions/account/set-home-area';
import { signInWithEmailAndPassword } from 'firebase/auth';
import type { z } from 'zod';
import { callFunction } from '../../apps/mobile/lib/firebase/call-function';
import type { FirebaseClient } from '../../apps/mobile/lib/firebase/client';
import { createVerifiedUser } from '../../dev/seed/verified-user';
import { getAdminAuth, writeDocument } from './admin';
import { buildDog, buildProfile, buildSettings } from './documents';
import { createSignedOutClient } from './firebase-client';
import { createId } from './ids';
import { getIsolatedPoint } from './points';
import { createCallerContext } from './server-context';

const PASSWORD = 'test-password';

export interface TestOwner {
  uid: string;
  email: string;
  password: string;
  displayName: string;
  /** The exact point that onboarding selected. */
  home: Point;
  firebase: FirebaseClient;
  call<Input extends z.ZodType, Output extends z.ZodType>(
    contract: Contract<Input, Output>,
    input: z.input<Input>,
  ): Promise<z.output<Output>>;
}

type OwnerOptions = Partial<Pick<TestOwner, 'displayName' | 'home'>>;
type OwnerIdentity = Pick<TestOwner, 'uid'>;

/** A signed-in user who has finished onboarding. */
export async function createOwner({
  displayName = 'Ana',
  home = getIsolatedPoint(),
}: OwnerOptions = {}): Promise<TestOwner> {
  const uid = createId();
  const email = `${createId()}@example.com`;
  const firebase = createSignedOutClient();
  // In sequence: the first Firestore call loads gRPC synchronously, which on a loaded machine can
  // stall a parallel Auth request until the emulator closes its socket.
  await writeDocument(profileCollection, buildProfile(uid, { displayName }));
  await writeDocument(settingsCollection, buildSettings(uid));
  await setHomeArea(createCallerContext(uid), { selectedPoint: home });
  await createVerifiedUser({ uid, email, password: PASSWORD });
  await signInWithEmailAndPassword(firebase.auth, email, PASSWORD);
  return {
    uid,
    email,
    password: PASSWORD,
    displayName,
    home,
    firebase,
    call: (contract, input) => callFunction(firebase, contract, input),
  };
}

export async function createDog(owner: OwnerIdentity, overrides?: Partial<Dog>): Promise<Dog> {
  const dog = buildDog(owner.uid, overrides);
  await writeDocument(dogCollection, dog);
  return dog;
}

export function createFriendship(requester: OwnerIdentity, addressee: OwnerIdentity) {
  const request = buildFriendRequest(requester.uid, addressee.uid, Date.now());
  return writeDocument(friendshipCollection, { ...request, status: 'accepted' });
}

export function createBlock(blocker: OwnerIdentity, blocked: OwnerIdentity) {
  return writeDocument(blockCollection, buildBlock(blocker.uid, blocked.uid, Date.now()));
}

/** Onboarded, with Firebase's `emailVerified` flag, as an account of format version 1. */
export async function createOwnerWithoutProof(): Promise<TestOwner> {
  const owner = await createOwner();
  await getAdminAuth().setCustomUserClaims(owner.uid, null);
  return owner;
}
