import type { exportAccountDataContract } from '@crosspaws/domain/account/account-data';
import type { OutputOf } from '@crosspaws/domain/core/contract';
import type { CallerContext } from '../core/context';
import { USER_DATA_HANDLERS } from './user-data-handlers';

export async function exportAccountData(
  context: CallerContext,
): Promise<OutputOf<typeof exportAccountDataContract>> {
  const { auth, uid, now } = context;
  const { email } = await auth.getUser(uid);
  const sections = await Promise.all(
    USER_DATA_HANDLERS.map((handler) => handler.exportData(context, uid)),
  );
  const records = Object.fromEntries(sections.flatMap((section) => Object.entries(section)));
  return { formatVersion: 1, exportedAt: now, email: email ?? null, records };
}
