import { profileCollection } from '@crosspaws/domain/account/profile';
import { useAccount } from '../account/use-account';
import { useProfile } from '../account/use-profile';
import { useBlockedUids } from '../moderation/use-blocked-uids';
import { useOwnBlock } from '../moderation/use-own-blocks';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';

export function useOwnerProfileViewModel(ownerId: string) {
  const account = useAccount();
  const liveProfile = useProfile(ownerId);
  const isOwnProfile = ownerId === account.profile.id;
  const profile = isOwnProfile ? account.profile : liveProfile.document;
  const ownBlock = useOwnBlock(ownerId);
  const isBlockedByOwner = useBlockedUids().has(ownerId) && !ownBlock;
  // The menu needs no profile, so that neither a block nor an invalid profile prevents a report.
  const menuItems = useSafetyMenuItems({
    ownerId,
    collectionPath: profileCollection.path,
    documentId: ownerId,
  });

  return {
    profile: isBlockedByOwner ? null : profile,
    loadState: liveProfile,
    isOwnProfile,
    ownBlock,
    menuItems,
  };
}
