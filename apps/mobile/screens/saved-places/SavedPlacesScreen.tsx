import { getDistanceM } from '@crosspaws/domain/geo/point';
import type { SavedPlace } from '@crosspaws/domain/saved-places/saved-place';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useTranslation } from 'react-i18next';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { SavedPlaceRow } from '../../components/saved-places/SavedPlaceRow';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useUserPosition } from '../../hooks/map/use-user-position';
import { useSavedPlaces } from '../../hooks/saved-places/use-saved-places';
import { toPlaceDestination } from '../../lib/walking/destinations';

export function SavedPlacesScreen() {
  const { t } = useTranslation('saved-places');
  const navigation = useAppNavigation();
  const position = useUserPosition();
  const places = useSavedPlaces();
  const items = sortBy(places.items, [(place) => getDistanceM(position, place)]);
  const addAction = { label: t('add'), onPress: () => navigation.navigate('SavedPlaceEditor', {}) };

  function previewRoute(place: SavedPlace) {
    navigation.popTo('Tabs', { screen: 'Map', params: { destination: toPlaceDestination(place) } });
  }

  return (
    <Screen title={t('title')} headerAction={<IconButton icon="plus" {...addAction} />}>
      <LiveFlatList
        list={{ ...places, items }}
        ListHeaderComponent={
          items.length > 0 ? <AppText variant="secondary">{t('hint')}</AppText> : null
        }
        emptyState={
          <StateMessage
            icon="star"
            tone="amber"
            title={t('emptyTitle')}
            message={t('hint')}
            action={addAction}
          />
        }
        renderItem={({ item }) => (
          <SavedPlaceRow
            place={item}
            distanceM={getDistanceM(position, item)}
            onEdit={() => navigation.navigate('SavedPlaceEditor', { placeId: item.id })}
            onWalk={() => previewRoute(item)}
          />
        )}
      />
    </Screen>
  );
}
