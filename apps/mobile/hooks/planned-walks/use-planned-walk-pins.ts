import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { isInArea, type Area } from '@crosspaws/domain/geo/tiles';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useTranslation } from 'react-i18next';
import { formatPlaceName } from '../../lib/gatherings/gathering-place';
import { formatDayAndTime } from '../../lib/i18n/format';
import { selectWalkPlaces } from '../../lib/planned-walks/walk-places';
import { useAppNavigation } from '../core/use-app-navigation';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useUpcomingWalks } from './use-upcoming-walks';

/**
 * One pin per place around `viewportCenter`. It opens the earliest walk there, whose screen lists
 * the others. One more pin stands for the walks that have none, and opens their list.
 */
export function usePlannedWalkPins(area: Area, viewportCenter: Point, isVisible: boolean) {
  const { t } = useTranslation('planned-walks');
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const now = useNow();
  const { items, hasMore } = useUpcomingWalks(area, 'map');
  if (!isVisible) return [];

  const walks = items.filter((walk) => walk.status === 'planned' && isInArea(walk, area));
  const { places, remainingWalks } = selectWalkPlaces(walks, viewportCenter, uid);
  // The native map removes and re-adds a child whose index changes.
  const pins = sortBy(places, [([walk]) => walk.startAt]).map(([walk, ...laterWalks]) => {
    const time = formatDayAndTime(walk.startAt, now);
    return {
      id: walk.id,
      point: toPoint(walk),
      label: t('pinLabel', { place: formatPlaceName(walk), time }),
      caption: laterWalks.length > 0 ? `${time} +${laterWalks.length}` : time,
      onPress: () => navigation.navigate('PlannedWalk', { walkId: walk.id }),
    };
  });
  if (remainingWalks.length === 0 && !hasMore) return pins;

  const label = hasMore
    ? t('uncountedWalks')
    : t('remainingWalks', { count: remainingWalks.length });
  const remainderPin = {
    id: 'remaining-walks',
    point: toPoint(remainingWalks.at(0) ?? area.center),
    label,
    caption: label,
    onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
  };
  // Captions are placed in this order, and this pin means nothing without its own.
  return [remainderPin, ...pins];
}
