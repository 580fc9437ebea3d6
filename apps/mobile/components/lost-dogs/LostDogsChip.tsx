import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useMissingDogCount } from '../../hooks/lost-dogs/use-nearby-lost-reports';
import { Chip } from '../ui/Chip';

export function LostDogsChip() {
  const { t } = useTranslation('lost-dogs');
  const navigation = useAppNavigation();
  const count = useMissingDogCount();

  if (count === 0) return null;
  return (
    <Chip
      icon="alert"
      color="danger"
      label={t('map.chip', { count })}
      onPress={() => navigation.navigate('LostDogs')}
    />
  );
}
