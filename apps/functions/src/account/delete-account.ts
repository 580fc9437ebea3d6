import { profileCollection } from '@crosspaws/domain/account/profile';
import { defineCollection } from '@crosspaws/domain/core/collection';
import { CallableError } from '@crosspaws/domain/core/errors';
import { idSchema, timestampSchema } from '@crosspaws/domain/core/fields';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { z } from 'zod';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, getDocumentRef, listData } from '../core/firestore';
import { queryUserReports } from '../moderation/report-queries';
import { deleteUserReports } from '../moderation/user-data';
import { hasAuthUser } from './account-queries';
import { disableAccount } from './disable-account';
import { USER_DATA_HANDLERS } from './user-data-handlers';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;
/** Longer than any request, trigger or signed upload that began before the deletion can last. */
const SECOND_PASS_DELAY_MS = HOUR_MS;
/** Longer than a function can run, so that two invocations never process one deletion at once. */
const LEASE_DURATION_MS = 10 * MINUTE_MS;
/** One day less than the 30 that users are promised, which leaves time to retry a failed pass. */
const REPORT_RETENTION_MS = 29 * DAY_MS;
const MAX_DELETIONS_PER_RUN = 20;

/** `id` is the uid. The record exists until the last pass has succeeded. */
const accountDeletionSchema = z.object({
  id: idSchema,
  requestedAt: timestampSchema,
  nextPassAt: timestampSchema,
});

type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const accountDeletionCollection = defineCollection(
  'accountDeletions',
  accountDeletionSchema,
);

export async function deleteAccount(context: CallerContext): Promise<void> {
  const { db, uid, now, signedInAt } = context;
  if (now - signedInAt > MAX_SIGN_IN_AGE_MS) throw new CallableError('recent-sign-in-required');

  // Recorded first, because the caller cannot retry once their session has ended.
  const deletionRef = getDocumentRef(db, accountDeletionCollection, uid);
  await db
    .batch()
    .set(deletionRef, { id: uid, requestedAt: now, nextPassAt: now + LEASE_DURATION_MS })
    .delete(getDocumentRef(db, profileCollection, uid))
    .commit();
  await disableAccount(context, uid);
  await deletionRef.update({ nextPassAt: now });
}

export async function checkAccountDeletion(
  { db, auth }: ServerContext,
  { uid }: { uid: string },
): Promise<{ isDeleted: boolean }> {
  const deletion = await getDocumentRef(db, accountDeletionCollection, uid).get();
  return { isDeleted: deletion.exists || !(await hasAuthUser(auth, uid)) };
}

async function deleteAuthUser(context: ServerContext, uid: string): Promise<void> {
  if (!(await hasAuthUser(context.auth, uid))) return;
  // The callable may have stopped before it disabled the account.
  await disableAccount(context, uid);
  await context.auth.deleteUser(uid);
}

/**
 * The first pass removes everything except open abuse reports, and the second what was still in
 * flight. While a report remains, a pass runs daily until `REPORT_RETENTION_MS` has passed.
 */
async function runDeletionPass(
  context: ServerContext,
  { id: uid, requestedAt }: AccountDeletion,
): Promise<void> {
  const deletionRef = getDocumentRef(context.db, accountDeletionCollection, uid);
  await deletionRef.update({ nextPassAt: context.now + LEASE_DURATION_MS });

  await deleteAuthUser(context, uid);
  const retentionEndAt = requestedAt + REPORT_RETENTION_MS;
  if (context.now >= retentionEndAt) await deleteUserReports(context.db, uid, { keepsOpen: false });
  for (const handler of USER_DATA_HANDLERS) await handler.deleteData(context, uid);

  const secondPassAt = requestedAt + SECOND_PASS_DELAY_MS;
  const keptReports = await queryUserReports(context.db, uid).limit(1).get();
  if (context.now < secondPassAt) await deletionRef.update({ nextPassAt: secondPassAt });
  else if (keptReports.empty) await deletionRef.delete();
  else await deletionRef.update({ nextPassAt: Math.min(context.now + DAY_MS, retentionEndAt) });
}

/** A failed or interrupted pass is repeated when its lease expires. */
export async function runAccountDeletions(context: ServerContext): Promise<void> {
  const dueDeletions = await getCollection(context.db, accountDeletionCollection)
    .where('nextPassAt', '<=', context.now)
    .limit(MAX_DELETIONS_PER_RUN)
    .get();
  const results = await Promise.allSettled(
    listData(dueDeletions).map((deletion) => runDeletionPass(context, deletion)),
  );
  const errors = results
    .filter((result) => result.status === 'rejected')
    .map(({ reason }): unknown => reason);
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} account deletion passes failed`);
}
