import type { Vaccination } from '@crosspaws/domain/health/vaccination';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { DueDateField } from '../../components/health/DueDateField';
import { VaccineField } from '../../components/health/VaccineField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { Button } from '../../components/ui/Button';
import { useVaccinations } from '../../hooks/health/use-health-data';
import { useVaccinationEditorViewModel } from '../../hooks/health/use-vaccination-editor-view-model';
import type { ScreenProps } from '../../navigation/route-params';

interface VaccinationEditorProps {
  title: string;
  dogId: string;
  dose: Vaccination | null;
}

function VaccinationEditor({ title, dogId, dose }: VaccinationEditorProps) {
  const { t } = useTranslation('health');
  const { control, today, submitForm, deleteDose, isDeleting } = useVaccinationEditorViewModel(
    dogId,
    dose,
  );

  return (
    <FormScreen title={title} control={control} onSubmit={submitForm}>
      <VaccineField control={control} dogId={dogId} />
      <DateField
        control={control}
        name="givenAt"
        label={t('vaccinationEditor.givenAt')}
        maximumDate={today}
      />
      <DueDateField control={control} />
      {dose && (
        <Button
          variant="danger"
          label={t('vaccinationEditor.delete')}
          isLoading={isDeleting}
          onPress={() => deleteDose(dose)}
        />
      )}
    </FormScreen>
  );
}

export function VaccinationEditorScreen({ route }: ScreenProps<'VaccinationEditor'>) {
  const { t } = useTranslation('health');
  const { dogId, vaccinationId } = route.params;
  const doses = useVaccinations(dogId);
  if (!vaccinationId) {
    return <VaccinationEditor title={t('vaccinationEditor.newTitle')} dogId={dogId} dose={null} />;
  }

  const title = t('vaccinationEditor.editTitle');
  const document = doses.items.find(({ id }) => id === vaccinationId) ?? null;
  return (
    <EditorLoader title={title} source={{ ...doses, document }}>
      {(dose) => <VaccinationEditor title={title} dogId={dogId} dose={dose} />}
    </EditorLoader>
  );
}
