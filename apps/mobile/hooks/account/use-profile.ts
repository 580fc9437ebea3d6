import type { Profile } from '@crosspaws/domain/account/profile';
import { getProfileQuery } from '../../lib/account/account-queries';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';

export function useProfile(uid: string | null): LiveDocument<Profile> {
  return useLiveDocument(uid === null ? null : getProfileQuery(uid));
}
