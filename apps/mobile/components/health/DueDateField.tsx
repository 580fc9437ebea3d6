import { parseCalendarDate, toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { REMINDER_LEAD_DAYS } from '@crosspaws/domain/health/dose-status';
import type { VaccinationDetails } from '@crosspaws/domain/health/vaccination';
import { addMonths } from 'date-fns/addMonths';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAgeMonths } from '../../lib/i18n/format';
import { spacing } from '../../theme/tokens';
import { DateField } from '../form/DateField';
import { FilterChips } from '../ui/FilterChips';

const COMMON_INTERVALS_MONTHS = [1, 12, 36];

interface DueDateFieldProps {
  control: Control<VaccinationDetails>;
}

export function DueDateField({ control }: DueDateFieldProps) {
  const { t } = useTranslation('health');
  const { value, onChange } = useController({ control, name: 'dueAt' }).field;
  const givenAt = useWatch({ control, name: 'givenAt' });
  const options = COMMON_INTERVALS_MONTHS.map((monthCount) => ({
    value: toCalendarDate(addMonths(parseCalendarDate(givenAt), monthCount)),
    label: formatAgeMonths(monthCount),
  }));

  return (
    <View style={styles.field}>
      <DateField
        control={control}
        name="dueAt"
        label={t('vaccinationEditor.dueAt')}
        hint={t('vaccinationEditor.dueAtHint', { dayCount: REMINDER_LEAD_DAYS })}
        minimumDate={givenAt}
        isClearable
      />
      <FilterChips
        label={t('vaccinationEditor.interval')}
        options={options}
        value={value ?? ''}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
