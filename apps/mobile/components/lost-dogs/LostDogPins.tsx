import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNearbyLostReports } from '../../hooks/lost-dogs/use-nearby-lost-reports';
import { getPlaceKey } from '../../lib/gatherings/gathering-place';
import { formatNameList } from '../../lib/i18n/format';
import { LastSeenArea } from './LastSeenArea';

/** Leaves most of the map's budget of about 100 markers to dogs that are out. */
const MAX_PIN_COUNT = 15;

/** One pin per last-seen area, because dogs that ran off together have the same snapped point. */
export function LostDogPins() {
  const { t } = useTranslation('lost-dogs');
  const navigation = useAppNavigation();
  const reportsByArea = groupBy(useNearbyLostReports().items, getPlaceKey);
  const pinGroups = Object.values(reportsByArea).slice(0, MAX_PIN_COUNT);

  function openReports(reports: LostReport[]) {
    if (reports.length > 1) navigation.navigate('LostDogs');
    else navigation.navigate('LostReport', { reportId: reports[0].id });
  }

  return pinGroups.map((reports) => (
    <LastSeenArea
      key={reports[0].id}
      report={reports[0]}
      caption={t('map.pin', { name: formatNameList(reports.map(({ dog }) => dog.name)) })}
      onPress={() => openReports(reports)}
    />
  ));
}
