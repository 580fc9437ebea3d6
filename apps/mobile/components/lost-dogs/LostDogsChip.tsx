import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNearbyLostReports } from '../../hooks/lost-dogs/use-nearby-lost-reports';
import { Chip } from '../ui/Chip';

export function LostDogsChip() {
  const { t } = useTranslation('lost-dogs');
  const navigation = useAppNavigation();
  const { items, hasMore } = useNearbyLostReports();

  if (items.length === 0) return null;
  return (
    <Chip
      icon="alert"
      color="danger"
      label={t(hasMore ? 'map.cappedChip' : 'map.chip', { count: items.length })}
      onPress={() => navigation.navigate('LostDogs')}
    />
  );
}
