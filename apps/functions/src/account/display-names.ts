import { profileCollection } from '@crosspaws/domain/account/profile';
import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { fetchByIds } from '../core/firestore';

/** By uid. A deleted account has no entry. */
export async function fetchDisplayNames(
  db: Firestore,
  uids: string[],
): Promise<Map<string, string>> {
  const profiles = await fetchByIds(db, profileCollection, uniq(uids));
  return new Map(profiles.map(({ id, displayName }) => [id, displayName]));
}
