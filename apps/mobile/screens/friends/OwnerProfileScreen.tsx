import type { Profile } from '@crosspaws/domain/account/profile';
import type { Block } from '@crosspaws/domain/moderation/block';
import { useTranslation } from 'react-i18next';
import { FriendshipControls } from '../../components/friends/FriendshipControls';
import { OwnerDogs } from '../../components/friends/OwnerDogs';
import { OwnerHeader } from '../../components/friends/OwnerHeader';
import { BlockedOwnerMessage } from '../../components/moderation/BlockedOwnerMessage';
import { LoadStateView } from '../../components/offline/LoadStateView';
import { Button } from '../../components/ui/Button';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useOwnerProfileViewModel } from '../../hooks/friends/use-owner-profile-view-model';
import { useShareOwnProfile } from '../../hooks/friends/use-share-own-profile';
import type { Synced } from '../../lib/offline/pending-changes';
import type { ScreenProps } from '../../navigation/route-params';

interface OwnerDetailsProps {
  profile: Profile;
  isOwnProfile: boolean;
  ownBlock: Synced<Block> | undefined;
}

function OwnerDetails({ profile, isOwnProfile, ownBlock }: OwnerDetailsProps) {
  const { t } = useTranslation('friends');
  const shareOwnProfile = useShareOwnProfile();
  if (ownBlock) return <BlockedOwnerMessage profile={profile} writeStatus={ownBlock.writeStatus} />;

  return (
    <>
      <OwnerHeader profile={profile} />
      {isOwnProfile ? (
        <Button icon="link-variant" label={t('share.action')} onPress={shareOwnProfile} />
      ) : (
        <FriendshipControls profile={profile} />
      )}
      <SectionLabel title={t('profile.dogs')} />
      <OwnerDogs ownerId={profile.id} />
    </>
  );
}

export function OwnerProfileScreen({ route }: ScreenProps<'OwnerProfile'>) {
  const { t } = useTranslation('friends');
  const { profile, loadState, isOwnProfile, ownBlock, menuItems } = useOwnerProfileViewModel(
    route.params.ownerId,
  );

  return (
    <Screen title={t('profile.title')} headerAction={<OverflowMenu items={menuItems} />}>
      <ScrollContent>
        {profile ? (
          <OwnerDetails profile={profile} isOwnProfile={isOwnProfile} ownBlock={ownBlock} />
        ) : (
          <LoadStateView state={loadState} />
        )}
      </ScrollContent>
    </Screen>
  );
}
