import { profileCollection, type Profile } from '@crosspaws/domain/account/profile';
import { useTranslation } from 'react-i18next';
import { getProfileQuery } from '../../lib/account/account-queries';
import { isHidden } from '../../lib/moderation/hidden-content';
import { useHiddenContentStore } from '../../stores/hidden-content-store';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';

/** A profile that the user reported loses its name and avatar, but its owner can still be blocked. */
export function useProfile(uid: string | null): LiveDocument<Profile> {
  const { t } = useTranslation('moderation');
  const hiddenContent = useHiddenContentStore();
  const liveProfile = useLiveDocument(
    uid === null ? null : { ...getProfileQuery(uid), includesHidden: true },
  );
  const profile = liveProfile.document;
  if (!profile || !isHidden(hiddenContent, profileCollection.path, profile)) return liveProfile;
  return {
    ...liveProfile,
    document: { ...profile, displayName: t('reportedOwner'), avatarUrl: null },
  };
}
