import { getVaccineKey } from '@crosspaws/domain/health/dose-status';
import type { VaccinationDetails } from '@crosspaws/domain/health/vaccination';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVaccinations } from '../../hooks/health/use-health-data';
import { spacing } from '../../theme/tokens';
import { TextField } from '../form/TextField';
import { FilterChips } from '../ui/FilterChips';

const COMMON_VACCINES = ['rabies', 'combination', 'leptospirosis', 'kennelCough'] as const;

interface VaccineFieldProps {
  control: Control<VaccinationDetails>;
  dogId: string;
}

/** Suggests the dog's own vaccines first, because a dose supersedes another by name. */
export function VaccineField({ control, dogId }: VaccineFieldProps) {
  const { t } = useTranslation('health');
  const { value, onChange } = useController({ control, name: 'vaccine' }).field;
  const recordedNames = useVaccinations(dogId).items.map(({ vaccine }) => vaccine);
  const commonNames = COMMON_VACCINES.map((key) => t(`vaccines.${key}`));
  const names = uniqBy([...recordedNames, ...commonNames], getVaccineKey);

  return (
    <View style={styles.field}>
      <TextField control={control} name="vaccine" label={t('vaccinationEditor.vaccine')} />
      <FilterChips
        label={t('vaccinationEditor.suggestions')}
        options={names.map((name) => ({ value: name, label: name }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
