import { useTranslation } from 'react-i18next';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { CommunityTiles } from '../../components/posts/CommunityTiles';
import { PostCard } from '../../components/posts/PostCard';
import { IconButton } from '../../components/ui/IconButton';
import { ListHeader } from '../../components/ui/ListHeader';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAccount } from '../../hooks/account/use-account';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNeighbourhoodFeed } from '../../hooks/posts/use-posts';

export function CommunityScreen() {
  const { t } = useTranslation(['posts', 'navigation']);
  const navigation = useAppNavigation();
  const { districtName } = useAccount().profile;
  const posts = useNeighbourhoodFeed();

  function openPostEditor() {
    navigation.navigate('PostEditor', {});
  }

  return (
    <Screen
      title={t('navigation:tabs.Community')}
      variant="tab"
      headerAction={<IconButton icon="plus" label={t('post.create')} onPress={openPostEditor} />}
    >
      <LiveFlatList
        list={posts}
        renderItem={({ item }) => <PostCard post={item} />}
        ListHeaderComponent={
          <ListHeader>
            <CommunityTiles />
            <SectionLabel
              title={
                districtName ? t('feed.aroundDistrict', { districtName }) : t('feed.aroundYou')
              }
            />
          </ListHeader>
        }
        emptyState={
          <StateMessage
            icon="post-outline"
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            action={{ label: t('feed.emptyAction'), onPress: openPostEditor }}
          />
        }
      />
    </Screen>
  );
}
