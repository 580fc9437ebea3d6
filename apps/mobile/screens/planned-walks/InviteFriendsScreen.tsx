import { getOtherMemberId } from '@crosspaws/domain/friends/friendship';
import { useTranslation } from 'react-i18next';
import { OwnerRow } from '../../components/friends/OwnerRow';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { UnsentWritesNotice } from '../../components/offline/UnsentWritesNotice';
import { InvitationButton } from '../../components/planned-walks/InvitationButton';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useSession } from '../../hooks/core/use-session';
import { useAcceptedFriendships } from '../../hooks/friends/use-friendships';
import { useInviteeIds } from '../../hooks/planned-walks/use-invitations';
import { usePlannedWalk } from '../../hooks/planned-walks/use-planned-walk';
import type { ScreenProps } from '../../navigation/route-params';

export function InviteFriendsScreen({ route, navigation }: ScreenProps<'InviteFriends'>) {
  const { t } = useTranslation('planned-walks');
  const { uid } = useSession();
  const friendships = useAcceptedFriendships();
  const liveWalk = usePlannedWalk(route.params.walkId);
  const walk = liveWalk.document;
  const inviteeIds = useInviteeIds(walk);

  if (!walk) return <LoadStateScreen title={t('invitations.title')} state={liveWalk} />;

  const friends = friendships.items.map((friendship) => ({
    id: getOtherMemberId(friendship, uid),
  }));
  return (
    <Screen title={t('invitations.title')}>
      <UnsentWritesNotice />
      <LiveFlatList
        isGrouped
        list={{ ...friendships, items: friends }}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={friends.length}>
            <OwnerRow
              ownerId={item.id}
              trailing={
                <InvitationButton
                  walk={walk}
                  friendId={item.id}
                  isInvited={inviteeIds.includes(item.id)}
                />
              }
            />
          </ListGroupItem>
        )}
        emptyState={
          <StateMessage
            icon="account-heart"
            title={t('invitations.emptyTitle')}
            message={t('invitations.emptyMessage')}
            action={{
              label: t('invitations.openFriends'),
              onPress: () => navigation.navigate('Friends'),
            }}
          />
        }
      />
    </Screen>
  );
}
