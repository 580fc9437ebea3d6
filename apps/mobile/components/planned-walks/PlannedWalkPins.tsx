import { isInArea, type Area } from '@crosspaws/domain/geo/tiles';
import { groupBy, sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { useTheme } from '../../hooks/core/use-theme';
import { useUpcomingWalks } from '../../hooks/planned-walks/use-upcoming-walks';
import { formatPlaceName, getPlaceKey } from '../../lib/gatherings/gathering-place';
import { formatDayAndTime } from '../../lib/i18n/format';
import { MapPin } from '../map/MapPin';

/** Leaves most of the map's budget of about 100 markers to dogs. */
const MAX_PIN_COUNT = 20;

interface PlannedWalkPinsProps {
  area: Area;
}

/** One pin per place. It opens the earliest walk there, whose screen lists the others. */
export function PlannedWalkPins({ area }: PlannedWalkPinsProps) {
  const { t } = useTranslation('planned-walks');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const now = useNow();
  const { items } = useUpcomingWalks(area, 'map');

  const walks = items.filter((walk) => walk.status === 'planned' && isInArea(walk, area));
  const walksByPlace = groupBy(sortBy(walks, ['startAt']), getPlaceKey);
  const pinGroups = Object.values(walksByPlace).slice(0, MAX_PIN_COUNT);

  return pinGroups.map(([walk, ...laterWalks]) => {
    const time = formatDayAndTime(walk.startAt, now);
    return (
      <MapPin
        key={walk.id}
        point={walk}
        symbol="walk"
        color={colors.accent}
        label={t('pinLabel', { place: formatPlaceName(walk), time })}
        caption={laterWalks.length > 0 ? `${time} +${laterWalks.length}` : time}
        onPress={() => navigation.navigate('PlannedWalk', { walkId: walk.id })}
      />
    );
  });
}
