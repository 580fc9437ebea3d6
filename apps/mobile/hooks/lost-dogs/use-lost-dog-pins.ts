import { getDistanceM, toPoint, type Point } from '@crosspaws/domain/geo/point';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useTranslation } from 'react-i18next';
import { getPlaceKey } from '../../lib/gatherings/gathering-place';
import { formatNameList } from '../../lib/i18n/format';
import { LOST_PIN_SIZE } from '../../lib/lost-dogs/search-trail';
import { useOwnOpenReports } from './use-lost-report';
import { useNearbyLostReports } from './use-nearby-lost-reports';
import { useReportNavigation } from './use-report-navigation';

/** Leaves most of the map's budget of about 100 markers to dogs that are out. */
const MAX_PIN_COUNT = 15;

/**
 * The user's own reports and those nearest to `center`. One pin per last-seen area, because dogs
 * that ran off together have the same snapped point.
 */
export function useLostDogPins(center: Point) {
  const { t } = useTranslation('lost-dogs');
  const openReports = useReportNavigation();
  const ownReports = useOwnOpenReports().filter(({ writeStatus }) => writeStatus !== 'failed');
  const nearbyReports = sortBy(useNearbyLostReports().items, [
    (report) => getDistanceM(center, report),
  ]);
  const allReports = uniqBy([...ownReports, ...nearbyReports], ({ id }) => id);
  const reportsByArea = groupBy(allReports, getPlaceKey);
  const pinGroups = Object.values(reportsByArea).slice(0, MAX_PIN_COUNT);

  const pins = pinGroups.map((reports) => ({
    id: reports[0].id,
    point: toPoint(reports[0]),
    size: LOST_PIN_SIZE,
    report: reports[0],
    caption: t('map.pin', { name: formatNameList(reports.map(({ dog }) => dog.name)) }),
    onPress: () => openReports(reports),
  }));
  // The native map removes and re-adds a child whose index changes.
  return sortBy(pins, ['id']);
}
