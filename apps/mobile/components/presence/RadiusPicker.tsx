import { useTranslation } from 'react-i18next';
import { useSearchRadius } from '../../hooks/map/use-search-radius';
import { SegmentedPicker } from '../ui/SegmentedPicker';

export function RadiusPicker() {
  const { t } = useTranslation('presence');
  const { radiusKm, options, setRadiusKm } = useSearchRadius();

  return (
    <SegmentedPicker
      isFloating
      label={t('map.radius')}
      options={options}
      value={radiusKm}
      onChange={setRadiusKm}
    />
  );
}
