import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNearbyLostReports } from '../../hooks/lost-dogs/use-nearby-lost-reports';
import { getCountOptions } from '../../lib/i18n/list-count';
import { Chip } from '../ui/Chip';

export function LostDogsChip() {
  const { t } = useTranslation('lost-dogs');
  const navigation = useAppNavigation();
  const reports = useNearbyLostReports();

  if (reports.items.length === 0) return null;
  return (
    <Chip
      icon="alert"
      color="danger"
      label={t('map.chip', getCountOptions(reports))}
      onPress={() => navigation.navigate('LostDogs')}
    />
  );
}
