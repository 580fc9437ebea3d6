import { toPoint } from '@crosspaws/domain/geo/point';
import { isInArea, type Area } from '@crosspaws/domain/geo/tiles';
import { groupBy, sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { formatPlaceName, getPlaceKey } from '../../lib/gatherings/gathering-place';
import { formatDayAndTime } from '../../lib/i18n/format';
import { useAppNavigation } from '../core/use-app-navigation';
import { useNow } from '../core/use-now';
import { useUpcomingWalks } from './use-upcoming-walks';

/** Leaves most of the map's budget of about 100 markers to dogs. */
const MAX_PIN_COUNT = 20;

/** One pin per place. It opens the earliest walk there, whose screen lists the others. */
export function usePlannedWalkPins(area: Area) {
  const { t } = useTranslation('planned-walks');
  const navigation = useAppNavigation();
  const now = useNow();
  const { items } = useUpcomingWalks(area, 'map');

  const walks = items.filter((walk) => walk.status === 'planned' && isInArea(walk, area));
  const walksByPlace = groupBy(sortBy(walks, ['startAt']), getPlaceKey);
  const pinGroups = Object.values(walksByPlace).slice(0, MAX_PIN_COUNT);

  return pinGroups.map(([walk, ...laterWalks]) => {
    const time = formatDayAndTime(walk.startAt, now);
    return {
      id: walk.id,
      point: toPoint(walk),
      label: t('pinLabel', { place: formatPlaceName(walk), time }),
      caption: laterWalks.length > 0 ? `${time} +${laterWalks.length}` : time,
      onPress: () => navigation.navigate('PlannedWalk', { walkId: walk.id }),
    };
  });
}
