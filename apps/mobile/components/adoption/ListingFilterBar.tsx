import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDogOptions } from '../../hooks/dogs/use-dog-options';
import {
  AGE_GROUPS,
  LISTING_RADIUS_OPTIONS_M,
  type ListingFilters,
} from '../../lib/adoption/listing-filters';
import { formatLength } from '../../lib/i18n/format';
import { spacing } from '../../theme/tokens';
import { FilterChips } from '../ui/FilterChips';
import { SegmentedPicker } from '../ui/SegmentedPicker';

interface ListingFilterBarProps {
  filters: ListingFilters;
  onChange: (filters: ListingFilters) => void;
}

export function ListingFilterBar({ filters, onChange }: ListingFilterBarProps) {
  const { t } = useTranslation('adoption');
  const { sizeOptions } = useDogOptions();

  return (
    <View style={styles.bar}>
      <SegmentedPicker
        label={t('filters.distance')}
        options={LISTING_RADIUS_OPTIONS_M.map((value) => ({ value, label: formatLength(value) }))}
        value={filters.radiusM}
        onChange={(radiusM) => onChange({ ...filters, radiusM })}
      />
      <FilterChips<ListingFilters['size']>
        label={t('filters.size')}
        options={[{ value: 'any', label: t('filters.anySize') }, ...sizeOptions]}
        value={filters.size}
        onChange={(size) => onChange({ ...filters, size })}
      />
      <FilterChips
        label={t('filters.age')}
        options={AGE_GROUPS.map((value) => ({ value, label: t(`filters.ageGroups.${value}`) }))}
        value={filters.ageGroup}
        onChange={(ageGroup) => onChange({ ...filters, ageGroup })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xxs },
});
