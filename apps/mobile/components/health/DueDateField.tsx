import { parseCalendarDate, toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { REMINDER_LEAD_DAYS } from '@crosspaws/domain/health/dose-status';
import type { VaccinationDetails } from '@crosspaws/domain/health/vaccination';
import { addMonths } from 'date-fns/addMonths';
import { useEffect, useRef } from 'react';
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

function getDueDate(givenAt: string, monthCount: number): string {
  return toCalendarDate(addMonths(parseCalendarDate(givenAt), monthCount));
}

export function DueDateField({ control }: DueDateFieldProps) {
  const { t } = useTranslation('health');
  const { value, onChange } = useController({ control, name: 'dueAt' }).field;
  const givenAt = useWatch({ control, name: 'givenAt' });
  const options = COMMON_INTERVALS_MONTHS.map((monthCount) => ({
    value: getDueDate(givenAt, monthCount),
    label: formatAgeMonths(monthCount),
  }));
  const previousGivenAtRef = useRef(givenAt);

  // A selected interval stays selected when `givenAt` changes.
  useEffect(() => {
    const previousGivenAt = previousGivenAtRef.current;
    if (previousGivenAt === givenAt) return;
    previousGivenAtRef.current = givenAt;
    const selectedMonthCount = COMMON_INTERVALS_MONTHS.find(
      (monthCount) => getDueDate(previousGivenAt, monthCount) === value,
    );
    if (selectedMonthCount) onChange(getDueDate(givenAt, selectedMonthCount));
  }, [givenAt, value, onChange]);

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
