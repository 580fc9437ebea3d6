import { randomBytes, randomUUID } from 'node:crypto';
import { profileCollection } from '@crosspaws/domain/account/profile';
import { mailboxProofSchema } from '@crosspaws/domain/auth/mailbox-proof';
import { CallableError } from '@crosspaws/domain/core/errors';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { Auth, DecodedIdToken, UserRecord } from 'firebase-admin/auth';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import {
  isReplacementPending,
  recordMailboxProof,
  replaceCredentials,
} from './replace-credentials';

interface SignInRequest {
  /** The address whose code the caller has entered. */
  email: string;
  newPassword?: string;
  /** The session that the caller already has, if any. */
  idToken?: DecodedIdToken;
}

interface SignInPlan {
  uid: string;
  /** Absent when the account needs no change. */
  changeAccount?: () => Promise<void>;
}

async function findUser(auth: Auth, email: string): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([{ email }]);
  return users.at(0);
}

/** A password change revokes earlier sessions, so a valid password session used the current one. */
function knowsPassword(user: UserRecord, idToken?: DecodedIdToken): boolean {
  if (idToken?.uid !== user.uid || idToken.firebase.sign_in_provider !== 'password') return false;
  const revokedAt = user.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) : 0;
  return idToken.auth_time * SECOND_MS >= revokedAt;
}

/** Undoes an address change made through the Auth API, which the app does not offer. */
async function restoreProvedEmail(auth: Auth, uid: string, provedEmail: string): Promise<void> {
  const isTaken = (await findUser(auth, provedEmail)) !== undefined;
  await auth.updateUser(uid, { email: isTaken ? `${randomUUID()}@released.invalid` : provedEmail });
}

function planNewAccount(
  auth: Auth,
  { email, newPassword }: SignInRequest,
  releaseEmail?: () => Promise<void>,
): SignInPlan {
  const uid = randomUUID();
  return {
    uid,
    async changeAccount() {
      await releaseEmail?.();
      await auth.createUser({ uid, email, emailVerified: true, password: newPassword });
      await recordMailboxProof(auth, uid, email);
    },
  };
}

/** Anyone may have registered `user`, so only a password that the caller knows is kept. */
async function planFirstProof(
  context: ServerContext,
  user: UserRecord,
  request: SignInRequest,
): Promise<SignInPlan> {
  const { auth, db } = context;
  const { uid } = user;
  const { email, newPassword, idToken } = request;
  if (knowsPassword(user, idToken)) {
    const credentials = { email, password: newPassword };
    return { uid, changeAccount: () => replaceCredentials(context, user, credentials) };
  }

  const hasPassword = user.providerData.some(({ providerId }) => providerId === 'password');
  if (hasPassword && newPassword === undefined) throw new CallableError('password-required');

  // The account has no data, so a new uid denies all access to whoever registered the address.
  const profile = await getDocumentRef(db, profileCollection, uid).get();
  if (!profile.exists) return planNewAccount(auth, request, () => auth.deleteUser(uid));

  // The random password overwrites one that is set before the account has been disabled.
  const credentials = { email, password: newPassword ?? randomBytes(32).toString('base64') };
  return { uid, changeAccount: () => replaceCredentials(context, user, credentials) };
}

/** Decides which account the owner of `request.email` gets and how it changes. Writes nothing. */
export async function planSignIn(
  context: ServerContext,
  request: SignInRequest,
): Promise<SignInPlan> {
  const { auth } = context;
  const { email, newPassword } = request;
  const user = await findUser(auth, email);
  if (!user) return planNewAccount(auth, request);

  const { uid } = user;
  const proof = mailboxProofSchema.safeParse(user.customClaims).data;
  if (proof && proof.provedEmail !== email) {
    return planNewAccount(auth, request, () => restoreProvedEmail(auth, uid, proof.provedEmail));
  }
  if (isReplacementPending(user)) return planFirstProof(context, user, request);
  if (user.disabled) throw new CallableError('account-disabled');
  if (!proof) return planFirstProof(context, user, request);
  if (newPassword === undefined) return { uid };

  const credentials = { email, password: newPassword };
  return { uid, changeAccount: () => replaceCredentials(context, user, credentials) };
}
