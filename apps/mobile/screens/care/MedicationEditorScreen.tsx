import type { Medication } from '@crosspaws/domain/care/medication';
import { useTranslation } from 'react-i18next';
import { ScheduleFields } from '../../components/care/ScheduleFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { Button } from '../../components/ui/Button';
import { useMedications } from '../../hooks/care/use-care-data';
import { useMedicationEditorViewModel } from '../../hooks/care/use-medication-editor-view-model';
import { useSession } from '../../hooks/core/use-session';
import type { DogKey } from '../../lib/dogs/dog-records';
import type { ScreenProps } from '../../navigation/route-params';

interface MedicationEditorProps {
  title: string;
  dog: DogKey;
  medication: Medication | null;
}

function MedicationEditor({ title, dog, medication }: MedicationEditorProps) {
  const { t } = useTranslation('care');
  const { control, submitForm, deleteMedication, isDeleting } = useMedicationEditorViewModel(
    dog,
    medication,
  );

  return (
    <FormScreen title={title} control={control} onSubmit={submitForm}>
      <TextField
        control={control}
        name="name"
        label={t('medicationEditor.name')}
        placeholder={t('medicationEditor.namePlaceholder')}
      />
      <TextField
        control={control}
        name="dose"
        label={t('medicationEditor.dose')}
        placeholder={t('medicationEditor.dosePlaceholder')}
      />
      <ScheduleFields control={control} />
      {medication && (
        <Button
          variant="danger"
          label={t('medicationEditor.delete')}
          isLoading={isDeleting}
          onPress={() => deleteMedication(medication)}
        />
      )}
    </FormScreen>
  );
}

export function MedicationEditorScreen({ route }: ScreenProps<'MedicationEditor'>) {
  const { t } = useTranslation('care');
  const { dogId, medicationId } = route.params;
  const dog = { id: dogId, ownerId: useSession().uid };
  const medications = useMedications(dog);
  if (!medicationId) {
    return <MedicationEditor title={t('medicationEditor.newTitle')} dog={dog} medication={null} />;
  }

  const title = t('medicationEditor.editTitle');
  const document = medications.items.find(({ id }) => id === medicationId) ?? null;
  return (
    <EditorLoader title={title} source={{ ...medications, document }}>
      {(medication) => <MedicationEditor title={title} dog={dog} medication={medication} />}
    </EditorLoader>
  );
}
