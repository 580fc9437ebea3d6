import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useIncomingRequests } from '../../hooks/friends/use-friendships';
import { getCountOptions } from '../../lib/i18n/list-count';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

export function NeighbourhoodLinks() {
  const { t } = useTranslation(['account', 'walk-history']);
  const navigation = useAppNavigation();
  const requests = useIncomingRequests();

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="account-heart" tone="blue" />}
        title={t('links.friends')}
        titleAccessory={
          requests.items.length > 0 && (
            <Tag tone="blue" label={t('links.requestCount', getCountOptions(requests))} />
          )
        }
        onPress={() => navigation.navigate('Friends')}
      />
      <ListRow
        leading={<IconTile icon="walk" tone="teal" />}
        title={t('walk-history:ownTitle')}
        onPress={() => navigation.navigate('WalkHistory', {})}
      />
      <ListRow
        leading={<IconTile icon="star" tone="amber" />}
        title={t('links.savedPlaces')}
        onPress={() => navigation.navigate('SavedPlaces')}
      />
      <ListRow
        leading={<IconTile icon="home" tone="green" />}
        title={t('links.homeArea')}
        onPress={() => navigation.navigate('HomeArea')}
      />
    </ListGroup>
  );
}
