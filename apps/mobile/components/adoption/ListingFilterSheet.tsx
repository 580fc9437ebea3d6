import { COMPATIBILITY_FIELDS } from '@crosspaws/domain/adoption/listing';
import { xor } from 'es-toolkit/array/xor';
import { useTranslation } from 'react-i18next';
import type { AdoptionViewModel } from '../../hooks/adoption/use-adoption-view-model';
import { useDogOptions } from '../../hooks/dogs/use-dog-options';
import {
  AGE_GROUPS,
  LISTING_RADIUS_OPTIONS_M,
  type ListingFilters,
} from '../../lib/adoption/listing-filters';
import { formatLength } from '../../lib/i18n/format';
import { getCountOptions } from '../../lib/i18n/list-count';
import { ChipGroup } from '../form/ChipGroup';
import { Button } from '../ui/Button';
import { ChoiceChip } from '../ui/ChoiceChip';
import { FilterChips } from '../ui/FilterChips';
import { ModalSheet } from '../ui/ModalSheet';
import { SectionLabel } from '../ui/SectionLabel';
import { SegmentedPicker } from '../ui/SegmentedPicker';

interface ListingFilterSheetProps {
  adoption: AdoptionViewModel;
  onClose: () => void;
}

export function ListingFilterSheet({ adoption, onClose }: ListingFilterSheetProps) {
  const { t } = useTranslation(['adoption', 'dogs']);
  const { sizeOptions, sexOptions } = useDogOptions();
  const { listings, filters, setFilters, activeFilterCount, clearFilters } = adoption;
  const clearAction = { label: t('filters.clear'), onPress: clearFilters };

  return (
    <ModalSheet onClose={onClose}>
      <SectionLabel
        title={t('filters.title')}
        action={activeFilterCount > 0 ? clearAction : undefined}
      />
      <SegmentedPicker
        label={t('filters.distance')}
        options={LISTING_RADIUS_OPTIONS_M.map((value) => ({ value, label: formatLength(value) }))}
        value={filters.radiusM}
        onChange={(radiusM) => setFilters({ ...filters, radiusM })}
      />
      <FilterChips<ListingFilters['size']>
        label={t('filters.size')}
        options={[{ value: 'any', label: t('filters.anySize') }, ...sizeOptions]}
        value={filters.size}
        onChange={(size) => setFilters({ ...filters, size })}
      />
      <FilterChips
        label={t('filters.age')}
        options={AGE_GROUPS.map((value) => ({ value, label: t(`filters.ageGroups.${value}`) }))}
        value={filters.ageGroup}
        onChange={(ageGroup) => setFilters({ ...filters, ageGroup })}
      />
      <FilterChips<ListingFilters['sex']>
        label={t('dogs:fields.sex')}
        options={[{ value: 'any', label: t('filters.anySex') }, ...sexOptions]}
        value={filters.sex}
        onChange={(sex) => setFilters({ ...filters, sex })}
      />
      <ChipGroup role="group" label={t('filters.goodWith')}>
        {COMPATIBILITY_FIELDS.map((field) => (
          <ChoiceChip
            key={field}
            role="checkbox"
            label={t(`attributes.${field}`)}
            isSelected={filters.goodWith.includes(field)}
            onPress={() => setFilters({ ...filters, goodWith: xor(filters.goodWith, [field]) })}
          />
        ))}
      </ChipGroup>
      <Button label={t('filters.show', getCountOptions(listings))} onPress={onClose} />
    </ModalSheet>
  );
}
