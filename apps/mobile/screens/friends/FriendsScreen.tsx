import { useTranslation } from 'react-i18next';
import { FriendshipRow } from '../../components/friends/FriendshipRow';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { UnsentWritesNotice } from '../../components/offline/UnsentWritesNotice';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useFriendshipRows } from '../../hooks/friends/use-friendship-rows';
import { useShareOwnProfile } from '../../hooks/friends/use-share-own-profile';

export function FriendsScreen() {
  const { t } = useTranslation('friends');
  const rows = useFriendshipRows();
  const shareOwnProfile = useShareOwnProfile();

  const shareRow = (
    <ListGroup>
      <ListRow
        title={t('share.action')}
        subtitle={t('share.hint')}
        leading={<IconTile icon="link-variant" tone="blue" />}
        onPress={shareOwnProfile}
      />
    </ListGroup>
  );

  return (
    <Screen title={t('title')}>
      <UnsentWritesNotice />
      <LiveFlatList
        isGrouped
        list={rows}
        renderItem={({ item }) => <FriendshipRow item={item} />}
        ListHeaderComponent={rows.items.length > 0 ? shareRow : null}
        emptyState={
          <StateMessage
            icon="account-multiple-plus"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('share.action'), onPress: shareOwnProfile }}
          />
        }
      />
    </Screen>
  );
}
