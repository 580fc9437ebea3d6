import { eventTypeSchema } from '@crosspaws/domain/events/event';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AGENDA_SCOPES, type AgendaFilter } from '../../lib/events/agenda';
import { spacing } from '../../theme/tokens';
import { FilterChips } from '../ui/FilterChips';
import { SegmentedPicker } from '../ui/SegmentedPicker';

const TYPE_FILTERS = ['all', ...eventTypeSchema.options] as const;

interface AgendaFiltersProps {
  filter: AgendaFilter;
  onChange: (filter: AgendaFilter) => void;
}

export function AgendaFilters({ filter, onChange }: AgendaFiltersProps) {
  const { t } = useTranslation('events');

  return (
    <View style={styles.filters}>
      <SegmentedPicker
        label={t('agenda.scopeLabel')}
        options={AGENDA_SCOPES.map((value) => ({ value, label: t(`agenda.scopes.${value}`) }))}
        value={filter.scope}
        onChange={(scope) => onChange({ ...filter, scope })}
      />
      <FilterChips
        label={t('agenda.typeLabel')}
        options={TYPE_FILTERS.map((value) => ({ value, label: t(`agenda.types.${value}`) }))}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
});
