import type { Medication, MedicationDetails } from '@crosspaws/domain/care/medication';
import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { useTranslation } from 'react-i18next';
import { buildMedicationDeletion, buildMedicationSave } from '../../lib/care/care-writes';
import { medicationFormSchema, toMedicationFormValues } from '../../lib/care/medication-form';
import type { DogKey } from '../../lib/dogs/dog-records';
import { promptForNotifications } from '../../lib/notifications/notification-permission';
import { useAppNavigation } from '../core/use-app-navigation';
import { useEditorDeletion } from '../core/use-editor-deletion';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function useMedicationEditorViewModel(dog: DogKey, medication: Medication | null) {
  const { t } = useTranslation('care');
  const { outbox, services } = useSession();
  const navigation = useAppNavigation();
  const today = toCalendarDate(useNow());

  async function saveMedication(details: MedicationDetails) {
    await outbox.submitWrite(buildMedicationSave(dog, medication, details));
    navigation.goBack();
    if (details.schedule) promptForNotifications(services).catch(services.errorReporter.report);
  }

  const { form, control, submitForm } = useZodForm({
    schema: medicationFormSchema,
    defaultValues: toMedicationFormValues(medication, today),
    onSubmit: saveMedication,
  });
  const { confirmDeletion, isDeleting } = useEditorDeletion(form.reset, navigation.goBack);

  function deleteMedication(deletedMedication: Medication) {
    return confirmDeletion(
      buildMedicationDeletion(deletedMedication),
      t('medicationEditor.deleteTitle', { name: deletedMedication.name }),
      t('medicationEditor.deleteMessage'),
    );
  }

  return { control, submitForm, deleteMedication, isDeleting };
}
