import { toPoint } from '@crosspaws/domain/geo/point';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { getPlaceKey } from '../../lib/gatherings/gathering-place';
import { formatNameList } from '../../lib/i18n/format';
import { useAppNavigation } from '../core/use-app-navigation';
import { useNearbyLostReports } from './use-nearby-lost-reports';

/** Leaves most of the map's budget of about 100 markers to dogs that are out. */
const MAX_PIN_COUNT = 15;

/** One pin per last-seen area, because dogs that ran off together have the same snapped point. */
export function useLostDogPins() {
  const { t } = useTranslation('lost-dogs');
  const navigation = useAppNavigation();
  const reportsByArea = groupBy(useNearbyLostReports().items, getPlaceKey);
  const pinGroups = Object.values(reportsByArea).slice(0, MAX_PIN_COUNT);

  function openReports(reports: LostReport[]) {
    if (reports.length > 1) navigation.navigate('LostDogs');
    else navigation.navigate('LostReport', { reportId: reports[0].id });
  }

  return pinGroups.map((reports) => ({
    id: reports[0].id,
    point: toPoint(reports[0]),
    report: reports[0],
    caption: t('map.pin', { name: formatNameList(reports.map(({ dog }) => dog.name)) }),
    onPress: () => openReports(reports),
  }));
}
