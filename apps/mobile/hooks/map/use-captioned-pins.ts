import type { Area } from '@crosspaws/domain/geo/tiles';
import type { Pin } from '../../lib/map/marker-layout';
import { useNearbyLostReports } from '../lost-dogs/use-nearby-lost-reports';
import { useUpcomingWalks } from '../planned-walks/use-upcoming-walks';

/** The pins of lost dogs and, if `hasWalkPins`, of the walks planned in `area`. */
export function useCaptionedPins(area: Area, hasWalkPins: boolean): Pin[] {
  const reports = useNearbyLostReports().items;
  const walks = useUpcomingWalks(area, 'map').items.filter(({ status }) => status === 'planned');
  const points = hasWalkPins ? [...reports, ...walks] : reports;
  return points.map((point) => ({ point, hasCaption: true }));
}
