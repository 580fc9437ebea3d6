import type { Profile } from '@crosspaws/domain/account/profile';
import type { Block } from '@crosspaws/domain/moderation/block';
import { useTranslation } from 'react-i18next';
import { FriendshipControls } from '../../components/friends/FriendshipControls';
import { OwnerDogs } from '../../components/friends/OwnerDogs';
import { OwnerHeader } from '../../components/friends/OwnerHeader';
import { LoadStateView } from '../../components/offline/LoadStateView';
import { WriteStatusLabel } from '../../components/offline/WriteStatusLabel';
import { Button } from '../../components/ui/Button';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StateMessage } from '../../components/ui/StateMessage';
import { useOwnerProfileViewModel } from '../../hooks/friends/use-owner-profile-view-model';
import { useShareOwnProfile } from '../../hooks/friends/use-share-own-profile';
import { useBlockActions } from '../../hooks/moderation/use-block-actions';
import type { Synced, WriteStatus } from '../../lib/offline/pending-changes';
import type { ScreenProps } from '../../navigation/route-params';

interface BlockedOwnerMessageProps {
  profile: Profile;
  /** Undefined once the server has confirmed the block. */
  writeStatus: WriteStatus | undefined;
}

function BlockedOwnerMessage({ profile, writeStatus }: BlockedOwnerMessageProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const { confirmBlock, confirmUnblock } = useBlockActions();
  const { id, displayName: name } = profile;
  const isFailed = writeStatus === 'failed';
  const action = isFailed
    ? { label: t('common:actions.retry'), onPress: () => confirmBlock(id, name) }
    : { label: t('unblock.confirm'), onPress: () => confirmUnblock(id, name) };

  return (
    <StateMessage
      icon={isFailed ? 'account-alert' : 'account-cancel'}
      tone={isFailed ? 'red' : 'neutral'}
      title={t(`blocked.${writeStatus ?? 'profile'}Title`, { name })}
      message={t(`blocked.${writeStatus ?? 'profile'}Message`)}
      action={action}
    >
      <WriteStatusLabel status={writeStatus} />
    </StateMessage>
  );
}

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
