import type { exportAccountDataContract } from '@crosspaws/domain/account/account-data';
import type { OutputOf } from '@crosspaws/domain/core/contract';
import { flattenObject, isString, uniq } from 'es-toolkit';
import type { CallerContext } from '../core/context';
import { USER_DATA_HANDLERS } from './user-data-handlers';

/** The caller's own files, and the private ones that others sent to them. */
function listFileUrls({ uid, mediaStorage }: CallerContext, records: object): string[] {
  const strings = Object.values<unknown>(flattenObject(records)).filter(isString);
  return uniq(strings).filter((value) => {
    const file = mediaStorage.parseUrl(value);
    return file !== null && (file.ownerId === uid || file.isPrivate);
  });
}

export async function exportAccountData(
  context: CallerContext,
): Promise<OutputOf<typeof exportAccountDataContract>> {
  const { auth, uid, now } = context;
  const { email } = await auth.getUser(uid);
  const sections = await Promise.all(
    USER_DATA_HANDLERS.map((handler) => handler.exportData(context, uid)),
  );
  const records = Object.fromEntries(sections.flatMap((section) => Object.entries(section)));
  const fileUrls = listFileUrls(context, records);
  return { formatVersion: 2, exportedAt: now, email: email ?? null, records, fileUrls };
}
